import { expect, type Page } from '@playwright/test';

import { type Client, ok } from '../../backend/test/support/client';
import { editGala, galaFields, promoterFields } from '../../backend/test/support/galas';
import { newAddress, type Site } from './site';

/** A new, approved promoter with one published gala: 100 Standing at €30 and 10 Ringside at €75. */
export async function openShop(site: Site, changes: object = {}) {
  const promoter = await site.makeAccount({ role: 'promoter' });
  const { id, approved } = await ok(promoter.put('/promoter', promoterFields));
  if (!approved) await ok((await site.operator()).post(`/operator/promoters/${id}/approve`));
  return { promoter, gala: await ok(promoter.post('/galas', galaFields(new Date(), changes))) };
}

/** No call puts a start in the past, so this sets it a moment ahead and waits for it. */
export async function letGalaBegin(promoter: Client, { id }: { id: string }) {
  await expect(() =>
    ok(editGala(promoter, id, { startsAt: new Date(Date.now() + 1500).toISOString() })),
  ).toPass();
  await expect.poll(async () => (await ok(promoter.get(`/galas/${id}`))).past).toBe(true);
}

/** Fills in the open checkout and sends it. Answers the buyer's address. */
export async function checkOut(page: Page, { type = 'Standing', qty = 2, email = newAddress() } = {}) {
  await page.getByRole('button', { name: `More: ${type}` }).click({ clickCount: qty });
  await page.getByRole('textbox', { name: 'Full name' }).fill('Sanne Bakker');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Order and pay' }).click();
  return email;
}

export const ticketCodes = (page: Page) => page.getByRole('img', { name: /^QR code of ticket/ });
