import type { ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '@/components/theme';

import type { Refresh } from './page-frame';
import { useRefreshing } from './use-refreshing';

export interface PullProps extends ViewProps {
  onRefresh: Refresh;
}

export interface RefreshButtonProps {
  onRefresh: Refresh;
  variant?: 'card' | 'banner';
}

/** A scroll view's `refreshControl`. */
export function PullToRefresh({ onRefresh, ...rest }: PullProps): ReactNode {
  const { tones, colors } = useTheme();
  const [refreshing, start] = useRefreshing(onRefresh);
  return (
    <RefreshControl
      {...rest}
      refreshing={refreshing}
      onRefresh={start}
      tintColor={tones.accent.text}
      colors={[tones.accent.text]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** Only a browser needs the button, since a mouse cannot pull. */
export const RefreshButton: (props: RefreshButtonProps) => ReactNode = () => null;
