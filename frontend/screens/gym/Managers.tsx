import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Toggle } from '@/components/common';
import { GymGate, GymPage } from '@/components/gym/GymGate';
import { TeamCards } from '@/components/invitations/TeamCards';
import { useEmailPrefs, useSaveEmailPrefs } from '@/hooks/invitations';
import { useOnline } from '@/api/use-online';

function MailSwitches({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const saved = useEmailPrefs(gymId).data;
  const save = useSaveEmailPrefs(gymId);
  if (!saved) return null;
  const prefs = { ...saved, ...(save.isPending && save.variables) };
  return (
    <Card icon="mail-outline" title={t('account.team.mail.title')} subtitle={t('account.team.mail.subtitle')}>
      {(['newGala', 'fightersWanted'] as const).map((mail) => (
        <Toggle
          key={mail}
          label={t(`account.team.mail.${mail}`)}
          value={prefs[mail]}
          disabled={!online}
          onChange={(on) => save.mutate({ [mail]: on })}
        />
      ))}
    </Card>
  );
}

export function Managers(): ReactNode {
  const title = useTranslation().t('common.nav.managers');
  return (
    <GymGate title={title}>
      {({ id }) => (
        <GymPage title={title}>
          <TeamCards place="gym" placeId={id} />
          <MailSwitches gymId={id} />
        </GymPage>
      )}
    </GymGate>
  );
}
