import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, SlideIn, Row, Touchable } from '@/components/common';
import { subjectStyles } from '@/components/notifications/subject-styles';
import { radius, space, themed, useTheme } from '@/components/theme';

import { Notice } from './Notice';
import { useShownToast } from '@/store/toast';
import { useAnnouncement } from './use-announcement';
import { useTopHost } from './use-top-host';

const dismiss = (): void => useShownToast.setState({ shown: undefined });

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onTop = useTopHost('toast');
  const shown = useShownToast((state) => (onTop ? state.shown : undefined));
  const top = insets.top + useShownToast((state) => state.barsHeight) + space.sm;
  useAnnouncement(shown?.message);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismiss, shown.onPress || shown.tone === 'danger' ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);

  const look = shown?.subject && subjectStyles[shown.subject];
  const tone = look?.tone ?? shown?.tone ?? 'accent';
  const notice = shown && (
    <Notice title={shown.title} message={shown.message} icon={look?.icon} tone={tone} />
  );
  const open = (): void => {
    dismiss();
    shown?.onPress?.();
  };
  return (
    <View role="status" aria-live="polite" style={[styles.layer, { top }]}>
      {shown && (
        <SlideIn
          key={shown.message}
          style={[
            styles.toast,
            { backgroundColor: tones[tone].wash, borderColor: tones[tone].text },
            !shown.onPress && styles.untouchable,
          ]}
        >
          {shown.onPress ? (
            <Row gap="none">
              <Touchable
                aria-label={[shown.title, shown.message].join(' ').trim()}
                onPress={open}
                style={styles.opener}
              >
                {notice}
              </Touchable>
              <IconButton icon="close" tone={tone} label={t('common.dismiss')} onPress={dismiss} />
            </Row>
          ) : (
            notice
          )}
        </SlideIn>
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
  toast: {
    width: '100%',
    maxWidth: 440,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: shadow.raised,
  },
  opener: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
}));
