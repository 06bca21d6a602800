import type { ReactNode } from 'react';

import { Icon, SlideIn } from '@/components/common';
import { radius, space, themed, useTheme } from '@/components/theme';

export function SuccessTick(): ReactNode {
  const { colors } = useTheme();
  return (
    <SlideIn spring style={useStyles().tick}>
      <Icon name="check" size="huge" color={colors.onAccent} />
    </SlideIn>
  );
}

const useStyles = themed(({ colors, tones }) => ({
  tick: {
    alignSelf: 'center',
    margin: space.sm,
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 8px ${tones.accent.wash}`,
  },
}));
