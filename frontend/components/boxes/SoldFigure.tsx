import type { Stock } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FigureProps } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { LiveFigure } from './LiveFigure';

export function SoldFigure({ stock, size }: { stock: Stock; size: FigureProps['size'] }): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <LiveFigure size={size} caption={t('boxes.sold')} value={stock.sold} outOf={number(stock.capacity)} />
  );
}
