import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared';
import { askPermission, usePermission } from '@/hooks/notification-permission';

/** Says what the permission is for, and only then lets the system ask. */
export function AlertsInvitation(): ReactNode {
  const { t } = useTranslation();
  if (usePermission() !== 'undecided') return null;
  return (
    <Notice
      icon="notifications-active"
      title={t('inbox.invitation.title')}
      message={t('inbox.invitation.message')}
      action={{ label: t('inbox.invitation.allow'), onPress: askPermission }}
    />
  );
}
