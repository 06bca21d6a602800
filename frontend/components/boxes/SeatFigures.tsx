import type { Stock } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FillBar, Row, Stack } from '@/components/common';
import type { FigureProps } from '@/components/shared';

import { LiveFigure } from './LiveFigure';
import { useFigureScale } from './use-figure-scale';

function SeatBar({ stock: { sold, held, capacity } }: { stock: Stock }): ReactNode {
  const { t } = useTranslation();
  return (
    <FillBar
      label={t('boxes.soldOf', { sold, capacity })}
      value={sold}
      pending={held}
      max={capacity}
      height={useFigureScale().bar}
    />
  );
}

/** The fill bar, and under it where the unsold seats are and how many guests came in. */
export function SeatFigures({ stock, size }: { stock: Stock; size: FigureProps['size'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <SeatBar stock={stock} />
      <Row wrap justify="between" align="start">
        <LiveFigure
          size={size}
          caption={t('boxes.held')}
          value={stock.held}
          tone={stock.held > 0 ? 'warning' : undefined}
        />
        <LiveFigure size={size} caption={t('boxes.remaining')} value={stock.remaining} />
        <LiveFigure size={size} caption={t('boxes.scanned')} value={stock.scanned} />
      </Row>
    </Stack>
  );
}
