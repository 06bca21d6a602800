import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themed } from '@/components/theme';

interface FillBarProps {
  label: string;
  value: number;
  /** Drawn in amber after the value, such as held seats after sold ones. */
  pending?: number;
  max: number;
  height?: number;
}

export function FillBar({ label, value, pending = 0, max, height = 8 }: FillBarProps): ReactNode {
  const styles = useStyles();
  const share = (part: number) => ({ width: `${max > 0 ? (100 * part) / max : 0}%` }) as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { height }]}
    >
      <View style={[styles.filled, share(value)]} />
      <View style={[styles.pending, share(pending)]} />
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  filled: { backgroundColor: colors.accent },
  pending: { backgroundColor: colors.amber },
}));
