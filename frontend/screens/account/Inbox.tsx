import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Text } from '@/components/common';
import { AlertsInvitation } from '@/components/notifications/AlertsInvitation';
import { InboxRow } from '@/components/notifications/InboxRow';
import { SwipeToRead } from '@/components/notifications/SwipeToRead';
import { Page, PagedList } from '@/components/shared';
import { useInbox, useMarkAllRead, useMarkRead } from '@/hooks/inbox';
import { useCurrentTime } from '@/components/shared/use-current-time';
import type { ScreenProps } from '@/routing/types';

export function Inbox({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const unread = inbox.data?.pages[0]?.unread ?? 0;
  const [newest] = inbox.items;
  const now = useCurrentTime(60_000);
  return (
    <Page
      title={t('common.shell.inbox')}
      width="narrow"
      scroll={false}
      actions={[
        {
          icon: 'tune',
          label: t('inbox.settings'),
          onPress: () => navigation.navigate('NotificationSettings'),
        },
      ]}
    >
      <PagedList
        query={inbox}
        gap="sm"
        keyOf={({ seq }) => String(seq)}
        renderItem={(message) => (
          <SwipeToRead message={message} onRead={markRead.mutate}>
            <InboxRow message={message} now={now} />
          </SwipeToRead>
        )}
        empty={{
          icon: 'notifications-none',
          title: t('inbox.empty.title'),
          message: t('inbox.empty.message'),
        }}
        header={
          <>
            <AlertsInvitation />
            {newest && unread > 0 && (
              <Row wrap justify="between">
                <Text variant="label" tone="muted">
                  {t('inbox.unreadCount', { count: unread })}
                </Text>
                <Button
                  small
                  writes
                  variant="quiet"
                  icon="done-all"
                  label={t('inbox.markAll')}
                  busy={markAllRead.isPending}
                  onPress={() => markAllRead.mutate(newest.seq)}
                />
              </Row>
            )}
          </>
        }
      />
    </Page>
  );
}
