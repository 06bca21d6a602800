import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type BadgeLook, IconTile, Row, Stack, Text } from '@/components/common';
import { space, useTheme } from '@/components/theme';

interface TimelineStep extends BadgeLook {
  title: string;
  /** When it happened, and anything else worth a line. */
  detail?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="list">
      {steps.map(({ title, detail, icon, tone }, place) => {
        const more = place < steps.length - 1;
        return (
          <Row key={place} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <IconTile icon={icon} tone={tone} />
              {more && (
                <View
                  style={{ flexGrow: 1, width: 2, minHeight: space.lg, backgroundColor: colors.hairline }}
                />
              )}
            </Stack>
            <Stack gap="none" grow style={more && { paddingBottom: space.lg }}>
              <Text variant="card">{title}</Text>
              {!!detail && (
                <Text variant="small" tone="muted">
                  {detail}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}
