import type { BoutWarning, CornerName } from '@csm/contract/rules/pairing';
import type { Bout } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

interface BoardLabels {
  name: (entrant: Entrant) => string;
  /** `Kickboxing · B class` */
  division: (terms: Pick<Entrant, 'category' | 'class'>) => string;
  /** `70.2 kg · Male · 24 years` */
  build: (person: Pick<Entrant, 'gender' | 'age'> & { weightKg?: number | null }) => string;
  /** `Max. 76 kg · 5 rounds` */
  terms: (bout: Bout) => string;
  /** A sentence a line. */
  warnings: (warnings: BoutWarning[], bout: Record<CornerName, Entrant>) => string;
}

export function useBoardLabels(): BoardLabels {
  const { t } = useTranslation();
  const { weight } = useFormat();
  const name: BoardLabels['name'] = (entrant) => entrant.name ?? t('board.formerFighter');
  return {
    name,
    division: (terms) => `${t(`codes.category.${terms.category}`)} · ${t(`codes.class.${terms.class}`)}`,
    build: ({ weightKg, gender, age }) =>
      [
        weightKg && weight(weightKg),
        gender && t(`codes.gender.${gender}`),
        age !== null && t('board.years', { count: age }),
      ]
        .filter(Boolean)
        .join(' · '),
    terms: (bout) =>
      [
        t(bout.maxWeightOn ? 'board.maxWeight' : 'board.agreedWeight', {
          weight: weight(bout.matchWeightKg),
        }),
        t('board.roundCount', { count: bout.rounds }),
      ].join(' · '),
    warnings: (warnings, { red, blue }) =>
      warnings
        .map((warning) => t(`board.warning.${warning}`, { red: name(red), blue: name(blue) }))
        .join('\n'),
  };
}
