import type { ReactNode } from 'react';

import { Figure, type FigureProps } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';

import { useGlide } from './use-glide';

interface LiveFigureProps extends Omit<FigureProps, 'value'> {
  value: number;
  /** Makes it an amount of money. */
  currency?: string;
}

export function LiveFigure({ value, currency, ...figure }: LiveFigureProps): ReactNode {
  const { money, number } = useFormat();
  const shown = useGlide(value);
  return <Figure {...figure} value={currency ? money(shown, currency) : number(shown)} />;
}
