import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { radius, useTheme } from '@/components/theme';

import { Card } from './Card';
import { Row, Stack } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A block that stands where content is about to appear. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: colors.hairline }} />;
}

/** The shape of most cards: a tile, two lines and a panel. */
export function CardSkeleton(): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={40} height={40} />
        <Stack gap="sm" grow>
          <Skeleton width="60%" />
          <Skeleton width="35%" />
        </Stack>
      </Row>
      <Skeleton height={56} />
    </Card>
  );
}
