import type { ReactNode } from 'react';

import { Figure, type FigureProps } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { ChangeMark } from './ChangeMark';
import { useFigureScale } from './use-figure-scale';

interface LiveFigureProps extends Omit<FigureProps, 'value'> {
  value: number;
  /** Makes it an amount of money. */
  currency?: string;
}

export function LiveFigure({ value, currency, ...figure }: LiveFigureProps): ReactNode {
  const { money, number } = useFormat();
  const { far } = useFigureScale();
  return (
    <ChangeMark value={value}>
      <Figure {...figure} far={far} value={currency ? money(value, currency) : number(value)} />
    </ChangeMark>
  );
}
