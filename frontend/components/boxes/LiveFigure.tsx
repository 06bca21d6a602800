import type { ReactNode } from 'react';

import { Figure, type FigureProps } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { useFigureScale } from './use-figure-scale';
import { useAnimatedNumber } from './use-animated-number';

interface LiveFigureProps extends Omit<FigureProps, 'value'> {
  value: number;
  /** Makes it an amount of money. */
  currency?: string;
}

export function LiveFigure({ value, currency, ...figure }: LiveFigureProps): ReactNode {
  const { money, number } = useFormat();
  const { far } = useFigureScale();
  const shown = useAnimatedNumber(value);
  return <Figure {...figure} far={far} value={currency ? money(shown, currency) : number(shown)} />;
}
