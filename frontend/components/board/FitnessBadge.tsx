import { banCovers } from '@csm/contract/rules/eligibility';
import type { EventFacts } from '@csm/contract/schemas/events';
import type { RosterFighter } from '@csm/contract/schemas/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common';
import { BlockBadge } from '@/components/fighter/Standing';
import { useFormat } from '@/i18n/use-format';

/** What keeps a roster's fighter from this gala, or else their next ban. */
export function FitnessBadge({ fighter, event }: { fighter: RosterFighter; event: EventFacts }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  if (fighter.blockedBy) return <BlockBadge reason={fighter.blockedBy} />;
  const bans = fighter.passport?.bans ?? [];
  if (bans.some((ban) => banCovers(ban, event.startsAtLocal.slice(0, 10))))
    return <Badge tone="danger" icon="block" label={t('board.entries.bannedThen')} />;
  return (
    bans[0] && (
      <Badge tone="warning" icon="block" label={`${t('fighter.ban.coming')} · ${day(bans[0].from)}`} />
    )
  );
}
