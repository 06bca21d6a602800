import type { MatchStatus, RegistrationState } from '@csm/contract/schemas/codes';
import type { Entrant } from '@csm/contract/schemas/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';

export const stateLooks: Record<RegistrationState, BadgeLook> = {
  entered: { tone: 'info', icon: 'how-to-reg' },
  matched: { tone: 'warning', icon: 'handshake' },
  confirmed: { tone: 'accent', icon: 'check-circle' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  cancelled: { tone: 'danger', icon: 'block' },
};

export function StateBadge({ state }: { state: RegistrationState }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...stateLooks[state]} label={t(`codes.registrationState.${state}`)} />;
}

export function BoutBadge({ status }: { status: MatchStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      {...stateLooks[status === 'proposed' ? 'matched' : status]}
      label={t(`codes.matchStatus.${status}`)}
    />
  );
}

/** Draws nothing for a fighter whose papers are in order. */
export function FitnessBadge({ entrant }: { entrant: Entrant }): ReactNode {
  const { t } = useTranslation();
  if (!entrant.eligible) return <Badge tone="danger" icon="block" label={t('board.notEligible')} />;
  return (
    entrant.licenceRunsOut && <Badge tone="warning" icon="timelapse" label={t('board.licenceRunsOut')} />
  );
}
