import { sumOf } from '@csm/contract/rules/split';
import {
  MAX_HEADING,
  type BankLayout,
  type PreviewedColumn,
  type StatementPreview,
} from '@csm/contract/schemas/bank-layouts';
import type { Language } from '@csm/contract/schemas/codes';

import type { Context } from '../../../context';
import { Refusal } from '../../../support/refusal';
import { refusalText } from '../../../support/texts';
import { columnNamed, type BankTable } from './bank-table';
import { meansBooked, meansCredit } from './bank-words';
import { openUpload } from './open-upload';
import { claimAccounts, ibansOf } from './own-accounts';
import { proposeLayout } from './propose-layout';
import { readRows } from './read-rows';
import { knownLayout } from './remembered-layouts';
import type { Statement } from './statement';

const SHOWN_CREDITS = 100;
const SHOWN_EXAMPLES = 3;
const SHOWN_MARKS = 12;

function summaryOf(statements: Statement[], ibans: string[]) {
  for (const statement of statements) claimAccounts(statement, ibans);
  const all = statements.flatMap(({ credits }) => credits);
  const credits = all.filter(({ doubt }) => doubt !== 'taken_back');
  return {
    credits: credits.slice(0, SHOWN_CREDITS),
    creditCount: credits.length,
    takenBack: all.length - credits.length,
    debits: sumOf(statements, 'debits'),
    unbooked: sumOf(statements, 'unbooked'),
    problem: null,
  };
}

function columnsOf(table: BankTable, layout: BankLayout): PreviewedColumn[] {
  const meanings = new Map([
    [columnNamed(table, layout.direction), meansCredit],
    [columnNamed(table, layout.status), meansBooked],
  ]);
  return table.columns.map((column) => {
    const means = meanings.get(column);
    const values = [
      ...new Set((means ? column.cells : column.values).map((value) => value.slice(0, MAX_HEADING))),
    ];
    return {
      column: column.name,
      examples: values.filter(Boolean).slice(0, SHOWN_EXAMPLES),
      unknownMarks: means ? values.filter((value) => means(value) === undefined).slice(0, SHOWN_MARKS) : [],
    };
  });
}

async function latestCurrency(ctx: Context, promoterId: string): Promise<string> {
  const gala = await ctx.db
    .selectFrom('events')
    .select('currency')
    .where('promoterId', '=', promoterId)
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return gala?.currency ?? 'EUR';
}

/** What an import would read, without storing anything. A table that its layout cannot read is shown with the cause. */
export async function previewStatement(
  ctx: Context,
  promoterId: string,
  file: Buffer,
  { given, language }: { given?: BankLayout; language: Language },
): Promise<StatementPreview> {
  const opened = await openUpload(file);
  const ibans = await ibansOf(ctx, promoterId);
  if (Array.isArray(opened)) return { known: true, layout: null, columns: [], ...summaryOf(opened, ibans) };

  const known = await knownLayout(ctx, promoterId, opened);
  const layout =
    given ?? known ?? proposeLayout(opened, { ibans, currency: await latestCurrency(ctx, promoterId) });
  const reading = { known: !!known, layout, columns: columnsOf(opened, layout) };
  try {
    return { ...reading, ...summaryOf([await readRows(opened, layout)], ibans) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      ...reading,
      ...summaryOf([], ibans),
      problem: { code: error.code, message: refusalText(error, language) },
    };
  }
}
