import { isOpen } from '@csm/contract/rules/registration-states';
import type { Registration } from '@csm/contract/schemas/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonProps, Card } from '@/components/common';
import { Loaded, Page, Timeline } from '@/components/shared';
import { useRegistration } from '@/hooks/registrations';
import { useFormat } from '@/i18n/use-format';

import { stateLooks } from './badges';
import { GalaCard } from './GalaCard';
import { LinkCard } from './LinkCard';
import { RegistrationCard } from './RegistrationCard';
import { SongCard } from './SongCard';

interface RegistrationPageProps {
  registrationId: string;
  banner?: boolean;
  onOpenBout: (matchId: string) => void;
  actionsFor?: (entry: Registration) => (ButtonProps | false)[];
}

/** A registration as its fighter or their coach sees it. */
export function RegistrationPage({
  registrationId,
  banner,
  onOpenBout,
  actionsFor,
}: RegistrationPageProps): ReactNode {
  const { t } = useTranslation();
  const { deviceTime } = useFormat();
  const query = useRegistration(registrationId);
  const boutButton = ({ matchId }: Registration): ButtonProps | false =>
    !!matchId && {
      label: t('board.openBout'),
      icon: 'sports-mma',
      variant: 'outline',
      onPress: () => onOpenBout(matchId),
    };

  return (
    <Page title={t('board.registration.title')} banner={banner} width="narrow" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(entry) => (
          <>
            <RegistrationCard entry={entry} actions={[boutButton(entry), ...(actionsFor?.(entry) ?? [])]} />
            <Card title={t('board.registration.timeline')}>
              <Timeline
                steps={entry.history.map(({ state, at }) => ({
                  ...stateLooks[state],
                  title: t(`codes.registrationState.${state}`),
                  detail: deviceTime(at),
                }))}
              />
            </Card>
            {isOpen(entry.state) && entry.event.status === 'published' && <SongCard entry={entry} />}
            <LinkCard entry={entry} />
            <GalaCard event={entry.event} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
