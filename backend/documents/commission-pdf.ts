import { formatMoney, inMajorUnits } from '@csm/contract/rules/money';
import { formatAtVenue } from '@csm/contract/rules/venue-time';
import type { Language } from '@csm/contract/schemas/codes';
import type { CommissionBalance, GalaReport } from '@csm/contract/schemas/reports';

import type { GalaRow } from '../database/tables/galas';
import { textsIn } from '../support/texts';
import { galaLine } from './list-pdf';
import { closePdf, fits, openPdf, startUnderBanner, turnPage, type Bytes } from './pdf';
import { drawBlocks, drawTotals, linesOf } from './pdf-blocks';
import { drawTable } from './pdf-table';
import { minuteCell, moneyColumn } from './table';

export interface CommissionStatement extends CommissionBalance {
  gala: GalaRow;
  promoterName: string;
  gym: { name: string; address: string };
  fighters: GalaReport['fighters'];
  revenueCents: number;
  now: Date;
}

const TOTALS_WIDTH = 300;
/** A table's titles and its first row. */
const TABLE_START = 50;

export async function* writeCommissionStatement(statement: CommissionStatement, language: Language): Bytes {
  const t = textsIn(language);
  const { gala, gym, fighters, payouts, outstandingCents } = statement;
  const { currency, timeZone } = gala;
  const money = (cents: number): string => formatMoney(cents, currency, language);
  const title = t('documents.commission.title');
  const pdf = await openPdf(`${title} · ${gym.name}`, language, 'portrait');
  pdf.foot = `${t('documents.asOf', { time: formatAtVenue(statement.now, timeZone, language) })} · ${gym.name}`;
  yield* startUnderBanner(pdf, title, galaLine(gala, language));
  drawBlocks(
    pdf,
    [[t('documents.column.gym'), gym.name, ...linesOf(gym.address)]],
    statement.promoterName ? [[t('documents.commission.promoter'), statement.promoterName]] : [],
  );

  yield* drawTable(pdf, {
    columns: [
      { title: t('documents.commission.fighter'), share: 5 },
      { title: t('documents.column.tickets'), share: 1.5, digits: 0 },
      moneyColumn(t('documents.column.revenue'), 2, currency),
    ],
    batches: [
      fighters.map(({ name, tickets, revenueCents }) => [
        name ?? t('notifications.formerFighter'),
        tickets,
        inMajorUnits(revenueCents, currency),
      ]),
    ],
  });
  const percent = gala.commissionPercent.toLocaleString(language);
  yield* drawTotals(
    pdf,
    [
      ['body', t('documents.commission.revenue'), money(statement.revenueCents)],
      ['body', t('documents.commission.rate', { percent }), money(statement.commissionCents)],
      ['body', t('documents.commission.paid'), money(statement.paidCents)],
      [
        'strong',
        t(outstandingCents < 0 ? 'documents.commission.overpaid' : 'documents.commission.outstanding'),
        money(Math.abs(outstandingCents)),
      ],
    ],
    TOTALS_WIDTH,
  );

  const rows = payouts.flatMap(({ amountCents, createdAt, undoneAt }) => {
    const amount = inMajorUnits(amountCents, currency);
    const label = t(amountCents > 0 ? 'documents.commission.payout' : 'documents.commission.returned');
    return [
      [minuteCell(createdAt, timeZone), label, amount],
      ...(undoneAt ? [[minuteCell(undoneAt, timeZone), t('documents.commission.undone'), -amount]] : []),
    ];
  });
  if (rows.length > 0) {
    pdf.doc.y += 24;
    if (!fits(pdf, TABLE_START)) yield* turnPage(pdf);
    const columns = [
      { title: t('documents.column.date'), share: 2 },
      { title: t('documents.column.movement'), share: 4.5 },
      moneyColumn(t('documents.column.amount'), 2, currency),
    ];
    yield* drawTable(pdf, { columns, batches: [rows] });
  }
  yield* closePdf(pdf);
}
