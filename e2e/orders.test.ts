import type { Page } from '@playwright/test';

import { paidOrder, placeOrder } from '../backend/test/support/orders';
import { camt, uploadStatement } from '../backend/test/support/statements';
import {
  button,
  pickFile,
  expect,
  expectAccessible,
  newAddress,
  ok,
  shown,
  signIn,
  test,
  wide,
  type Site,
} from './support';
import { group, press, topDialog } from './support/locators';
import { letGalaBegin, openShop } from './support/shop';

test.use({ mode: 'serve' });

async function openPaidOrder(page: Page, site: Site) {
  const { promoter, gala } = await openShop(site);
  const order = await paidOrder(site, promoter, gala);
  await signIn(page, promoter, `/promoter/orders/${order.id}`);
  await expect(group(page, order.number)).toContainText('Paid');
  return {
    promoter,
    gala,
    order,
    card: group(page, order.number),
    read: () => ok(promoter.get(`/orders/${order.id}`)),
  };
}

async function refundPart(page: Page, amount: string) {
  await press(page, 'Refund');
  await page.getByRole('tab', { name: 'In part' }).click();
  await page.getByRole('textbox', { name: 'Amount to refund' }).fill(amount);
  await press(topDialog(page), /^Refund €/);
}

test('an order whose mail was refused is found from the list, and correcting the address clears it', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  site.mail.state.unknown.add('typo@example.org');
  const other = await paidOrder(site, promoter, gala);
  const order = await paidOrder(site, promoter, gala, { buyerEmail: 'typo@example.org' });
  await expect.poll(async () => (await ok(promoter.get('/orders?mail=refused'))).items.length).toBe(1);
  await signIn(page, promoter, '/promoter/orders');
  await expect(group(page, other.number)).toBeVisible();

  await press(page, 'Show these orders');
  await expect(group(page, other.number)).toHaveCount(0);
  await expect(group(page, order.number)).toContainText('Mail refused');
  await expectAccessible(page);

  await press(page, `Open: ${order.number}`);
  await expect(shown(page, /mail server refused our last e-mail/)).toBeVisible();
  await press(page, 'Edit e-mail');
  const buyerEmail = newAddress();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(buyerEmail);
  await press(topDialog(page), 'Save and send');
  await site.mail.waitFor(buyerEmail, /Your tickets/);
  await expect(shown(page, /mail server refused our last e-mail/)).toHaveCount(0);
});

test('acceptance check 10: Resend asks for confirmation once the event has passed', async ({
  page,
  site,
}) => {
  const { promoter, gala, read } = await openPaidOrder(page, site);
  const resends = async () => (await read()).history.filter(({ step }: any) => step === 'resent').length;
  await press(page, 'Resend');
  await expect(shown(page, 'Mailed again')).toHaveCount(1);

  await letGalaBegin(promoter, gala);
  await press(page, 'Resend');
  await expect(topDialog(page)).toContainText('Resend after the event?');
  await press(topDialog(page), 'Cancel');
  expect(await resends()).toBe(1);
  await expect(page.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);

  await press(page, 'Resend');
  await press(topDialog(page), 'Resend');
  await expect.poll(resends).toBe(2);
});

test('acceptance check 11: €20 of a €60 order is refunded, and €50 more is rejected', async ({
  page,
  site,
}) => {
  const { card, read } = await openPaidOrder(page, site);
  await refundPart(page, '20,00');
  await expect(card).toContainText('Partly refunded');
  await expect(card).toContainText('Not yet paid back');
  await expectAccessible(page);

  await refundPart(page, '50');
  await expect(topDialog(page).getByRole('alert').last()).toContainText('€40.00');
  await expectAccessible(page);
  expect(await read()).toMatchObject({ status: 'partially_refunded', refundedCents: 2000 });
});

test('a refund in full shows one that was granted meanwhile, and voids every ticket', async ({
  page,
  site,
}) => {
  const { card, promoter, order, read } = await openPaidOrder(page, site);
  await press(page, 'Refund');
  await ok(promoter.post(`/orders/${order.id}/refund`, { amountCents: 2000 }));
  await press(topDialog(page), 'Refund €60.00');
  await expect(topDialog(page)).toContainText('Now owed back: €20.00');
  await press(topDialog(page), 'Continue');
  await press(topDialog(page), 'Refund €40.00');
  await expect(card).toContainText('Refund due');
  expect((await read()).refundedCents).toBe(6000);
  await expect(shown(page, 'No longer valid')).toHaveCount(2);
});

test('a refund whose answer was lost counts once, and the promoter is told so', async ({ page, site }) => {
  const { card, read } = await openPaidOrder(page, site);
  await page.route('**/refund', (route) => route.fetch().then(() => route.fulfill({ status: 500 })), {
    times: 1,
  });
  await refundPart(page, '20');
  await expect(card).toContainText('Not yet paid back');
  await press(topDialog(page), /^Refund €/);
  await expect(shown(page, 'This was already recorded')).toHaveCount(1);
  expect((await read()).refundedCents).toBe(2000);

  await refundPart(page, '20');
  await expect(shown(page, 'Refund recorded')).toHaveCount(1);
  expect((await read()).refundedCents).toBe(4000);
});

test('cancelling all unpaid orders of a gala frees their seats and leaves the paid ones', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openPaidOrder(page, site);
  await Promise.all([placeOrder(site, gala), placeOrder(site, gala)]);
  await page.goto(`/promoter/orders?eventId=${gala.id}`);
  await page.getByRole('radio', { name: 'Awaiting payment' }).click();
  await press(page, 'Cancel all unpaid');
  await press(topDialog(page), 'Cancel orders');
  await expect(shown(page, '2 orders updated')).toHaveCount(1);
  expect((await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals).toMatchObject({ sold: 2, held: 0 });
});

test('a refund voids the chosen ticket, and is owed until it is marked as sent', async ({ page, site }) => {
  const { order, read } = await openPaidOrder(page, site);
  await press(page, `Admit: ${order.tickets[0].shortCode}`);
  await press(topDialog(page), 'Admit');
  await expect(shown(page, /^Scanned: /)).toBeVisible();
  await press(page, 'Refund');
  await page.getByRole('tab', { name: 'In part' }).click();
  await page.getByRole('checkbox', { name: order.tickets[1].shortCode }).click();
  await press(page, 'Refund €30.00');
  await expect(shown(page, 'No longer valid')).toHaveCount(1);

  await page.goto('/promoter/owed');
  await expect(group(page, order.number)).toContainText('€30.00');
  await expectAccessible(page);
  await press(page, `Mark as sent: ${order.number}`);
  await press(topDialog(page), 'Mark as sent');
  await expect(shown(page, 'You owe nothing')).toBeVisible();
  expect(await read()).toMatchObject({ owedCents: 0, tickets: [{ void: false }, { void: true }] });
});

test('a corrected address gets new tickets, and cancelling says what will be owed', async ({
  page,
  site,
}) => {
  const { order, card, read } = await openPaidOrder(page, site);
  const email = newAddress();
  await press(page, 'Edit e-mail');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await press(page, 'Save and send');
  await site.mail.waitFor(email, /Harbour Fight Night/);
  await expect(shown(page, order.tickets[0].shortCode)).toHaveCount(0);

  await press(page, 'Cancel order');
  await expect(topDialog(page)).toContainText('you owe the buyer €60.00');
  await press(topDialog(page), 'Cancel order');
  await expect(card).toContainText('Cancelled');
  expect((await read()).owedCents).toBe(6000);
});

test('orders are found whatever the case or accents, and paid or cancelled singly and in bulk', async ({
  page,
  site,
}) => {
  await page.setViewportSize({ ...wide, height: 1200 });
  const { promoter, gala } = await openShop(site);
  const orders = [];
  for (const buyerName of ['Çağrı Müller', 'Ada Veen', 'Bo Terp', 'Cas Riet'])
    orders.push(await placeOrder(site, gala, { buyerName }));
  const [found, second, third, fourth] = orders.map(({ number }) => number);
  const tick = (number: string) => page.getByRole('checkbox', { name: `Select order ${number}` }).click();
  await signIn(page, promoter, '/promoter/orders');

  await page.getByLabel('Number, name or e-mail').fill('CAGRI mull');
  await expect(group(page, second)).toBeHidden();
  await press(page, `Mark paid: ${found}`);
  await press(page, 'Record payment');
  await expect(group(page, found)).toContainText('Paid');

  await press(page, 'Clear');
  await page.getByRole('radio', { name: 'Awaiting payment' }).click();
  await expect(group(page, found)).toBeHidden();
  await tick(second);
  await tick(third);
  await expectAccessible(page);
  await press(page, 'Mark paid');
  await press(topDialog(page), 'Mark paid');
  await expect(shown(page, '2 orders updated')).toBeVisible();
  await expect(group(page, second)).toBeHidden();

  await tick(fourth);
  await press(page, 'Cancel orders');
  await press(topDialog(page), 'Cancel orders');
  await expect(shown(page, 'No orders found')).toBeVisible();
  expect((await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals).toMatchObject({ sold: 6, held: 0 });
});

test('a payment that is short, too much or made already is pointed out before it is recorded', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const order = await placeOrder(site, gala);
  await signIn(page, promoter, '/promoter/orders');
  await expect(group(page, order.number)).toBeVisible();
  await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 4500 }));

  await press(page, `Mark paid: ${order.number}`);
  await expect(topDialog(page)).toContainText('Received so far: €45.00 of €60.00');
  await press(topDialog(page), 'Continue');
  await expect(page.getByLabel('Amount received')).toHaveValue('15.00');
  await page.getByLabel('Amount received').fill('60');
  await expect(topDialog(page)).toContainText('€45.00 more than this order still needs');
  await page.getByLabel('Amount received').fill('10');
  await expect(topDialog(page)).toContainText('€5.00 too little');
  await page.getByLabel('Amount received').fill('15');
  await expect(topDialog(page)).not.toContainText('That is');
  await press(page, 'Record payment');
  await expect(group(page, order.number)).toContainText('Paid');

  await ok(uploadStatement(promoter, camt([{ amount: '45', reference: order.payment.reference }])));
  await page.goto('/promoter/statements');
  await press(page, 'Assign');
  await press(topDialog(page), new RegExp(order.number));
  await expect(topDialog(page)).toContainText('€45.00 more than this order still needs');
});

test('money that comes in while Mark paid, a selection or Cancel is open is named first', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const order = await placeOrder(site, gala);
  const payTen = () => ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 1000 }));
  await signIn(page, promoter, '/promoter/orders');

  await press(page, `Mark paid: ${order.number}`);
  await page.getByLabel('Amount received').fill('5');
  await payTen();
  await page.getByLabel('Amount received').press('Enter');
  await expect(topDialog(page)).toContainText('Received so far: €10.00 of €60.00');
  await expectAccessible(page);
  await press(topDialog(page), 'Continue');
  await expect(page.getByLabel('Amount received')).toHaveValue('5');
  await press(page, 'Record payment');
  await expect(group(page, order.number)).toContainText('Received€15.00Still to pay€45.00');

  await page.getByRole('checkbox', { name: `Select order ${order.number}` }).click();
  await press(page, 'Cancel orders');
  await expect(topDialog(page)).toContainText('€15.00 has already been paid');
  await payTen();
  await press(topDialog(page), 'Cancel orders');
  await expect(shown(page, `Received so far: €25.00 (${order.number})`)).toBeVisible();

  await page.goto(`/promoter/orders/${order.id}`);
  await expect(group(page, order.number)).toContainText('Received€25.00');
  await press(page, 'Cancel order');
  await expect(topDialog(page)).toContainText('you owe the buyer €25.00');
  await payTen();
  await press(topDialog(page), 'Cancel order');
  await expect(shown(page, `Received so far: €35.00 (${order.number})`)).toBeVisible();
  expect(await ok(promoter.get(`/orders/${order.id}`))).toMatchObject({
    status: 'pending',
    receivedCents: 3500,
  });
});

test('a statement pays what it names, and the rest is assigned or dismissed', async ({ page, site }) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  const { promoter, gala } = await openShop(site);
  const [named, forgotten] = [await placeOrder(site, gala), await placeOrder(site, gala)];
  const statement = camt([
    { amount: '60', reference: named.payment.reference },
    { amount: '60', text: 'my tickets' },
    { amount: '500', text: 'sponsor' },
  ]);
  const upload = (text: string) =>
    pickFile(page, button(page, 'Choose file'), 'march.xml', 'text/xml', Buffer.from(text));
  await signIn(page, promoter, '/promoter/statements');

  await upload('<Document>');
  await expect(page.getByRole('alert')).toContainText('not readable XML');
  await upload(statement);
  await expect(group(page, 'Orders paid: 1')).toBeVisible();
  await expect(group(page, /€500.00/)).toContainText('sponsor');
  await expectAccessible(page);

  await press(page, `Book €60.00: ${forgotten.number}`);
  await expect(group(page, /€60.00/)).toBeHidden();
  await page.getByRole('tab', { name: 'Dealt with' }).click();
  await press(group(page, /€60.00/).filter({ hasText: 'my tickets' }), 'Undo');
  await press(topDialog(page), 'Undo');
  await expect(shown(page, 'It is back under “To review”.')).toBeVisible();
  await page.getByRole('tab', { name: 'To review' }).click();
  await press(group(page, /€60.00/).filter({ hasText: 'Its booking was undone' }), 'Assign');
  await press(topDialog(page), new RegExp(forgotten.number));
  await press(topDialog(page), 'Assign');
  await expect(group(page, /€60.00/)).toBeHidden();
  await press(page, 'Dismiss');
  await press(topDialog(page), 'Dismiss');
  await expect(shown(page, 'Nothing to review')).toBeVisible();

  await upload(statement);
  await expect(group(page, 'Seen before: 3')).toBeVisible();
  expect((await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals).toMatchObject({
    sold: 4,
    revenueCents: 12_000,
  });
});
