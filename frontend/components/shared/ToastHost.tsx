import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Rise, Touchable } from '@/components/common';
import { radius, sizes, space, themed } from '@/components/theme';

import { Notice } from './Notice';
import { useShownToast } from './toast';
import { useTopHost } from './use-top-host';

const dismiss = (): void => useShownToast.setState({ shown: undefined });

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onTop = useTopHost('toast');
  const shown = useShownToast((state) => (onTop ? state.shown : undefined));

  useEffect(() => {
    if (!shown) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(dismiss, shown.onPress || shown.tone === 'danger' ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);

  const notice = shown && <Notice tone="accent" {...shown} />;
  const open = (): void => {
    dismiss();
    shown?.onPress?.();
  };
  return (
    <View role="status" aria-live="polite" style={[styles.layer, { top: insets.top + sizes.tabBar }]}>
      {shown && (
        <Rise key={shown.message} style={[styles.toast, !shown.onPress && styles.untouchable]}>
          {shown.onPress ? (
            <Touchable aria-label={[shown.title, shown.message].join(' ').trim()} onPress={open}>
              {notice}
            </Touchable>
          ) : (
            notice
          )}
        </Rise>
      )}
    </View>
  );
}

const useStyles = themed(({ shadow }) => ({
  layer: {
    position: 'absolute',
    left: space.page,
    right: space.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: 440, borderRadius: radius.control, boxShadow: shadow.raised },
  untouchable: { pointerEvents: 'none' },
}));
