import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { silentMp3 } from '../backend/test/support/board';
import { filesOf, rowsOf, textOf } from '../backend/test/support/documents';
import { blankPicture } from '../backend/test/support/fighters';
import { paidOrder } from '../backend/test/support/orders';
import { button, expect, expectAccessible, ok, shown, signIn, test } from './support';
import { stageGala } from './support/board';
import { openShop } from './support/shop';

/** Presses the button, and answers what the browser saved under this name. */
async function save(page: Page, label: string, fileName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  expect(download.suggestedFilename()).toBe(fileName);
  return buffer(await download.createReadStream());
}

test('a promoter downloads every list and archive of a gala', async ({ page, site }) => {
  const { promoter, gala, enter } = await stageGala(site, 'Quay Cup');
  const { id, fighter } = await enter('Ilse Marsman');
  await paidOrder(site, promoter, gala, { buyerName: 'Çağrı Müller', qty: 1 });
  await signIn(page, promoter, `/promoter/galas/${gala.id}/downloads`);
  await expect(shown(page, 'No songs yet')).toBeVisible();
  await expect(button(page, 'Walk-out songs as ZIP')).toBeDisabled();
  await expectAccessible(page);

  for (const [title, name] of [
    ['Gyms', 'Dockside Gym'],
    ['Fighters', 'Ilse Marsman'],
    ['Attendance list', 'Çağrı Müller'],
  ]) {
    const [row] = rowsOf(await save(page, `${title} as CSV`, `${title} - Quay Cup.csv`));
    expect(Object.values(row)[0]).toBe(name);
    expect(await textOf(await save(page, `${title} as PDF`, `${title} - Quay Cup.pdf`))).toContain(name);
  }

  const { url } = await ok(fighter.post('/fighter/photos', await blankPicture(40, 40).jpeg().toBuffer()));
  await ok(fighter.put('/fighter', { ...fighter.fields, photos: [url] }));
  await ok(fighter.post(`/registrations/${id}/song`, silentMp3()));
  await page.reload();
  for (const [title, extension] of [
    ['Photos', 'jpg'],
    ['Walk-out songs', 'mp3'],
  ]) {
    const files = filesOf(await save(page, `${title} as ZIP`, `${title} - Quay Cup.zip`));
    expect(Object.keys(files)).toEqual([`Ilse Marsman - Dockside Gym.${extension}`]);
  }
});

test.describe('an order’s documents', () => {
  test.use({ mode: 'serve' });

  for (const reader of ['promoter', 'guest buyer']) {
    test(`the ${reader} gets the invoice, and after a refund the credit note`, async ({ page, site }) => {
      const { promoter, gala } = await openShop(site);
      const { id, number, secret } = await paidOrder(site, promoter, gala);
      if (reader === 'promoter') await signIn(page, promoter, `/promoter/orders/${id}`);
      else await page.goto(`/orders/${id}#${secret}`);
      expect(await textOf(await save(page, 'Invoice PDF', `Invoice ${number}.pdf`))).toContain('€60.00');
      await expect(button(page, 'Credit note')).toBeHidden();

      await ok(promoter.post(`/orders/${id}/refund`, { amountCents: 2000 }));
      await page.reload();
      expect(await textOf(await save(page, 'Credit note', `Credit note ${number}.pdf`))).toContain('-€20.00');
      await expectAccessible(page);
    });
  }

  test('a refused download gives the server’s reason', async ({ page, site }) => {
    const { promoter, gala } = await openShop(site);
    const { id, secret } = await paidOrder(site, promoter, gala);
    await page.goto(`/orders/${id}#${secret}`);
    await expect(button(page, 'Invoice PDF')).toBeVisible();
    await ok(promoter.post(`/orders/${id}/resend`, { buyerEmail: 'corrected@example.org' }));
    const { message } = await (await page.request.get(`/api/orders/${id}/invoice`)).json();
    await button(page, 'Invoice PDF').click();
    await expect(shown(page, message).first()).toBeVisible();
  });
});
