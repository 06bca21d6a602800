import { readableForm } from '@csm/contract/rules/address-forms';
import { inMajorUnits } from '@csm/contract/rules/money';
import { isOpen, openStates } from '@csm/contract/rules/registration-states';
import type { Language } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { moneyColumn, type Column, type Table } from '../../documents/table';
import { textsIn, type Translate } from '../../support/texts';
import { readEntrants } from '../board/read-entrants';
import { readReport } from '../reports/gala-report';
import { summedTakings } from '../reports/summed-takings';
import { byName } from './by-name';

const NO_SALES = { tickets: 0, revenueCents: 0, commissionCents: 0 };

/** Whoever left the board stays listed while sales count for them, so that the columns add up to the report. */
const hasSales = ({ tickets, revenueCents }: { tickets: number; revenueCents: number } = NO_SALES): boolean =>
  tickets > 0 || revenueCents > 0;

const salesColumns = (t: Translate, currency: string): Column[] => [
  { title: t('documents.column.tickets'), share: 7, digits: 0 },
  moneyColumn(t('documents.column.revenue'), 9, currency),
];

export async function gymList(ctx: Context, { id, currency }: GalaRow, language: Language): Promise<Table> {
  const t = textsIn(language);
  const sales = new Map((await readReport(ctx, id)).gyms.map((gym) => [gym.gymId, gym]));
  const entries = ctx.db
    .selectFrom('registrations')
    .where('eventId', '=', id)
    .where('state', 'in', openStates);
  const gyms = await ctx.db
    .selectFrom('gyms')
    .select(['id', 'name', 'address', 'contactPhone', 'contactEmail'])
    .select(
      entries
        .select(sql<number>`count(*)`.as('count'))
        .where(sql<boolean>`gym_id = gyms.id`)
        .as('fighters'),
    )
    .where(
      'id',
      'in',
      entries
        .select('gymId')
        .union(ctx.db.selectFrom('salesByLink').select('gymId').where('eventId', '=', id)),
    )
    .execute();

  const rows = gyms
    .filter((gym) => gym.fighters || hasSales(sales.get(gym.id)))
    .sort(byName(language))
    .map((gym) => {
      const { tickets, revenueCents, commissionCents } = sales.get(gym.id) ?? NO_SALES;
      const amounts = [revenueCents, commissionCents].map((cents) => inMajorUnits(cents, currency));
      const email = readableForm(gym.contactEmail);
      return [gym.name, gym.address, gym.contactPhone, email, gym.fighters, tickets, ...amounts];
    });
  const columns = [
    { title: t('documents.column.gym'), share: 18 },
    { title: t('documents.column.address'), share: 21 },
    { title: t('documents.column.phone'), share: 14 },
    { title: t('documents.column.email'), share: 21 },
    { title: t('documents.list.fighters'), share: 10, digits: 0 },
    ...salesColumns(t, currency),
    moneyColumn(t('documents.column.commission'), 11, currency),
  ];
  return { columns, batches: [rows] };
}

/** Shows what the board shows: an age and whether the fighter is blocked, but no birth date and no reason. */
export async function fighterList(ctx: Context, gala: GalaRow, language: Language): Promise<Table> {
  const t = textsIn(language);
  const entrants = await readEntrants(ctx, [gala], sql`registrations.event_id = ${gala.id}`);
  const takings = await ctx.db
    .selectFrom('salesByLink')
    .select(['fighterLinkId', ...summedTakings])
    .where('eventId', '=', gala.id)
    .groupBy('fighterLinkId')
    .execute();
  const sales = new Map(takings.map((each) => [each.fighterLinkId, each]));

  const rows = entrants
    .filter(({ id, state }) => isOpen(state) || hasSales(sales.get(id)))
    .sort(byName(language))
    .map((entrant) => {
      const { tickets, revenueCents } = sales.get(entrant.id) ?? NO_SALES;
      return [
        entrant.name,
        entrant.gymName,
        entrant.gender && t(`codes.gender.${entrant.gender}`),
        entrant.age,
        t(`codes.category.${entrant.category}`),
        t(`codes.class.${entrant.class}`),
        entrant.weightKg,
        t(`codes.registrationState.${entrant.state}`),
        t(entrant.eligible ? 'documents.no' : 'documents.yes'),
        tickets,
        inMajorUnits(revenueCents, gala.currency),
      ];
    });
  const columns = [
    { title: t('documents.column.name'), share: 18 },
    { title: t('documents.column.gym'), share: 17 },
    { title: t('documents.column.gender'), share: 9 },
    { title: t('documents.column.age'), share: 7, digits: 0 },
    { title: t('documents.column.category'), share: 10 },
    { title: t('documents.column.class'), share: 9 },
    { title: t('documents.column.weight'), share: 7.5, digits: 1 },
    { title: t('documents.column.state'), share: 13 },
    { title: t('documents.column.blocked'), share: 10.5 },
    ...salesColumns(t, gala.currency),
  ];
  return { columns, batches: [rows] };
}
