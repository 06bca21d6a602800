import { isOpen } from '@csm/contract/rules/registration-states';
import type { Registration } from '@csm/contract/schemas/registrations';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { FitnessBadge, StateBadge } from './badges';
import { useBoardLabels } from './use-board-labels';

interface RegistrationCardProps extends ComponentProps<typeof RecordCard> {
  entry: Registration;
}

export function RegistrationCard({ entry, ...card }: RegistrationCardProps): ReactNode {
  const { t } = useTranslation();
  const { weight } = useFormat();
  const words = useBoardLabels();
  return (
    <RecordCard
      role={card.onPress ? 'button' : 'group'}
      aria-label={card.onPress ? undefined : words.name(entry)}
      title={words.name(entry)}
      subtitle={entry.event.name}
      trailing={<StateBadge state={entry.state} />}
      facts={[
        { caption: t(`codes.category.${entry.category}`), value: t(`codes.class.${entry.class}`) },
        { caption: t('board.weight'), value: weight(entry.weightKg) },
      ]}
      {...card}
    >
      {isOpen(entry.state) && <FitnessBadge entrant={entry} />}
    </RecordCard>
  );
}
