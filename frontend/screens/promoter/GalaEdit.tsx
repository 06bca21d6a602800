import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GalaEditor } from '@/components/galas/GalaEditor';
import { Empty, FormPage, Page } from '@/components/shared';
import { useGala } from '@/hooks/galas';
import type { ScreenProps } from '@/routing/types';

function SavedGala({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGala(eventId);
  return (
    <FormPage banner title={t('galas.edit')} query={query}>
      {(gala) =>
        gala.status === 'cancelled' ? (
          <Page banner title={t('galas.edit')} subtitle={gala.name}>
            <Empty
              icon="event-busy"
              tone="danger"
              title={t('events.cancelled')}
              message={t('galas.cancel.after')}
            />
          </Page>
        ) : (
          <GalaEditor gala={gala} refetch={query.refetch} />
        )
      }
    </FormPage>
  );
}

export function GalaEdit({ route }: ScreenProps<'GalaEdit'>): ReactNode {
  const eventId = route.params?.eventId;
  return eventId ? <SavedGala eventId={eventId} /> : <GalaEditor />;
}
