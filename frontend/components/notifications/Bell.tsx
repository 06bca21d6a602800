import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-none"
      label={t('common.shell.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
