import { button, expect, expectAccessible, ok, pickFile, signIn, test } from './support';
import { group, press, topDialog } from './support/locators';
import { openShop } from './support/shop';

test.use({ mode: 'serve' });

test('a new bank’s table is shown, corrected once and remembered', async ({ page, site }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { promoter } = await openShop(site);
  const upload = (...rows: string[]) => {
    const file = Buffer.from(['Datum;Naam;Bedrag;Netto;Richting;Omschrijving', ...rows].join('\n'), 'latin1');
    return pickFile(page, button(page, 'Choose file'), 'bank.csv', 'text/csv', file);
  };
  await signIn(page, promoter, '/promoter/statements');

  await upload('2-3-2027;Zoë Smit;50,00;45,50;ONT;Sponsor', '2-3-2027;Zaal;9,00;9,00;BET;Huur');
  const sheet = topDialog(page);
  await expect(group(page, 'Money in: 0')).toBeVisible();
  await sheet.getByRole('checkbox', { name: 'ONT' }).click();
  await sheet.getByLabel('Amount, or money in').selectOption({ label: 'Netto: 45,50' });
  await expect(sheet).toContainText('€45.50');
  await expectAccessible(page);
  expect((await ok(promoter.get('/promoter/credits'))).items).toEqual([]);
  await press(sheet, 'Import');
  await expect(group(page, 'Zoë Smit, €45.50')).toBeVisible();

  await upload('3-3-2027;Bakker;8,00;7,00;ONT;Gift');
  await expect(group(page, 'Bakker, €7.00')).toBeVisible();
});
