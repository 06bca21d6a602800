import { subjects, type Subject } from '@csm/contract/schemas/codes';
import { channels } from '@csm/contract/schemas/notifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components/common';
import { Select } from '@/components/forms';
import { AlertsInvitation } from '@/components/notifications/AlertsInvitation';
import { SwitchMatrix } from '@/components/notifications/SwitchMatrix';
import { Loaded, Notice, Page } from '@/components/shared';
import { openSystemSettings, usePermission } from '@/hooks/notification-permission';
import { usePrefs, useSendTest } from '@/hooks/notification-prefs';
import { useAccount } from '@/session';

function TestCard(): ReactNode {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<Subject>('new_match');
  const sendTest = useSendTest();
  return (
    <Card icon="send" title={t('inbox.test.title')} subtitle={t('inbox.test.hint')}>
      <Select
        label={t('inbox.test.subject')}
        value={subject}
        options={subjects.map((value) => ({ value, label: t(`codes.subject.${value}`) }))}
        onChange={(value) => value && setSubject(value)}
      />
      <Button
        writes
        variant="outline"
        label={t('inbox.test.send')}
        busy={sendTest.isPending}
        onPress={() => sendTest.mutate(subject)}
      />
    </Card>
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const prefs = usePrefs();
  const denied = usePermission() === 'denied';
  const verified = useAccount()?.emailVerified;
  return (
    <Page title={t('inbox.settings')} width="narrow">
      <AlertsInvitation />
      {denied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('inbox.denied.title')}
          message={openSystemSettings ? t('inbox.denied.phone') : t('inbox.denied.browser')}
          action={openSystemSettings && { label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      {!verified && <Notice icon="mail-outline" message={t('inbox.unverified')} />}
      <Loaded query={prefs}>
        {(items) => <SwitchMatrix prefs={items} columns={denied ? ['email'] : channels} />}
      </Loaded>
      <Card icon="schedule" tone="info" title={t('inbox.closed.title')}>
        <Text variant="small">{t('inbox.closed.phone')}</Text>
        <Text variant="small">{t('inbox.closed.browser')}</Text>
        <Text variant="small" tone="muted">
          {t('inbox.closed.always')}
        </Text>
      </Card>
      <TestCard />
    </Page>
  );
}
