import { formatsFor } from './format';
import { i18n, showLanguage } from './i18n';

test.each([
  ['en', 'Sun 28 Mar 2027 · 02:30', '70.2 kg', 'Netherlands', '5 minutes ago'],
  ['nl', 'zon 28 mrt. 2027 · 02:30', '70,2 kg', 'Nederland', '5 minuten geleden'],
  ['de', 'So. 28. März 2027 · 02:30', '70,2 kg', 'Niederlande', 'vor 5 Minuten'],
  ['fr', 'dim. 28 mars 2027 · 02:30', '70,2 kg', 'Pays-Bas', 'il y a 5 minutes'],
  ['it', 'dom 28 mar 2027 · 02:30', '70,2 kg', 'Paesi Bassi', '5 minuti fa'],
] as const)(
  "in %s, a venue's time is shown as it is, also in an hour that Europe skips",
  async (language, ...texts) => {
    await showLanguage(language);
    const format = formatsFor(language);
    expect([
      format.venueTime('2027-03-28T02:30:00'),
      format.weight(70.2),
      format.country('NL'),
      format.relative('2027-03-06T19:25:00Z', '2027-03-06T19:30:00Z'),
    ]).toEqual(texts);
  },
);

test.each([
  ['en', '0 tickets', '1 ticket', '2 tickets'],
  ['fr', '0 billet', '1 billet', '2 billets'],
] as const)('plurals follow the rules of %s', async (language, ...texts) => {
  await showLanguage(language);
  expect([0, 1, 2].map((count) => i18n.t('reports.tickets', { count }))).toEqual(texts);
});
