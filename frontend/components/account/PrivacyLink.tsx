import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/common';
import { webLink } from '@/components/shared/web-link';
import { space } from '@/components/theme';
import { usePrivacyUrl } from '@/hooks/server';

/** The operator's privacy policy, if the server names one. */
export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  const url = usePrivacyUrl();
  if (!url) return null;
  return (
    <Touchable
      {...webLink(url)}
      style={{ flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: space.xs }}
    >
      <Text variant="small" tone="accent">
        {t('account.privacy')}
      </Text>
      <Icon name="open-in-new" size="small" tone="accent" />
    </Touchable>
  );
}
