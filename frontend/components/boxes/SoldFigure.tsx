import type { Stock } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

import { LiveFigure } from './LiveFigure';
import { useFigureScale } from './use-figure-scale';

export function SoldFigure({ stock }: { stock: Stock }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <LiveFigure
      size={useFigureScale().lead}
      caption={t('boxes.sold')}
      value={stock.sold}
      outOf={number(stock.capacity)}
    />
  );
}
