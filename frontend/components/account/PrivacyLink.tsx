import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { space } from '@/components/theme';
import { usePrivacyUrl } from '@/hooks/server';

/** Opens the operator's privacy policy beside the app, so that a half-filled form stays. */
export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  const url = usePrivacyUrl();
  if (!url) return null;
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(url)}
      style={{ flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: space.xs }}
    >
      <Text variant="small" tone="accent">
        {t('account.privacy')}
      </Text>
      <Icon name="open-in-new" size="small" tone="accent" />
    </Touchable>
  );
}
