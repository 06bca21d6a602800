import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type GestureResponderEvent, View } from 'react-native';

import { Icon, IconButton, Stack } from '@/components/common';
import { sizes, useTheme } from '@/components/theme';

import type { PullProps, RefreshButtonProps } from './Refresh';
import { useRefreshing } from './use-refreshing';

/** How far the content must come down. It follows the finger at half speed. */
const TRIGGER = 56;

const fingerY = (event: GestureResponderEvent): number => event.nativeEvent.touches[0]?.pageY ?? 0;

function Spinner(): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useTheme().tones.accent.text} />;
}

/** The web's `RefreshControl` does nothing. The scroll view hands itself to this one as its child. */
export function PullToRefresh({ onRefresh, children }: PullProps): ReactNode {
  const [refreshing, start] = useRefreshing(onRefresh);
  const [pulled, setPulled] = useState(0);
  const from = useRef<number>(undefined);

  const begin = (event: GestureResponderEvent): void => {
    const scroller = (event.currentTarget as unknown as HTMLElement).lastElementChild;
    from.current = scroller?.scrollTop === 0 ? fingerY(event) : undefined;
  };
  const follow = (event: GestureResponderEvent): void => {
    if (from.current !== undefined) setPulled(Math.min((fingerY(event) - from.current) / 2, TRIGGER * 1.5));
  };
  const release = (): void => {
    if (pulled >= TRIGGER) start();
    setPulled(0);
  };

  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      <Stack
        align="center"
        justify="center"
        style={{ height: refreshing ? TRIGGER : Math.max(pulled, 0), overflow: 'hidden' }}
      >
        {refreshing && <Spinner />}
        {!refreshing && pulled > 0 && (
          <Icon name={pulled >= TRIGGER ? 'refresh' : 'arrow-downward'} tone="accent" size="large" />
        )}
      </Stack>
      {children}
    </View>
  );
}

export function RefreshButton({ onRefresh, variant = 'card' }: RefreshButtonProps): ReactNode {
  const { t } = useTranslation();
  const [refreshing, start] = useRefreshing(onRefresh);
  return (
    <View aria-busy={refreshing} style={{ width: sizes.target, opacity: refreshing ? 0.5 : 1 }}>
      <IconButton icon="refresh" label={t('common.refresh')} variant={variant} onPress={start} />
    </View>
  );
}
