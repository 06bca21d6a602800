import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RegistrationCard } from '@/components/board/RegistrationCard';
import { Page, PagedList } from '@/components/shared';
import { useOwnRegistrations } from '@/hooks/registrations';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

export function Registrations({ navigation }: ScreenProps<'Registrations'>): ReactNode {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  return (
    <Page title={t('common.nav.registrations')} scroll={false}>
      <PagedList
        query={useOwnRegistrations()}
        keyOf={({ id }) => id}
        empty={{
          icon: 'assignment',
          title: t('board.registration.empty'),
          message: t('board.registration.emptyHint'),
          action: {
            label: t('board.registration.toProfile'),
            onPress: () => navigation.navigate('FighterProfile'),
          },
        }}
        renderItem={(entry) => (
          <RegistrationCard
            entry={entry}
            title={entry.event.name}
            subtitle={venueTime(entry.event.startsAtLocal)}
            onPress={() => navigation.navigate('RegistrationDetail', { registrationId: entry.id })}
          />
        )}
      />
    </Page>
  );
}
