import { IBAN } from '../backend/test/support/galas';
import {
  button,
  expect,
  expectAccessible,
  menuLink,
  newAddress,
  ok,
  shown,
  smallPhone,
  test,
} from './support';
import { checkOut, openShop, ticketCodes } from './support/shop';
import { field, sendCredentials } from './support/sign-in';

test.use({ viewport: smallPhone });

test('tickets stay on the device and open without a network', async ({ page, site }) => {
  const { gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await checkOut(page);
  await expect(ticketCodes(page)).toHaveCount(2);
  await expectAccessible(page);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/tickets');
  await expect(shown(page, '2 tickets')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: gala.name }).click();
  await expect(shown(page, /^Offline — last updated/)).toBeVisible();
  await expect(ticketCodes(page)).toHaveCount(2);
});

test('a browser that has shown a ticket starts without the server and shows it again', async ({
  page,
  site,
}) => {
  const { gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await checkOut(page);
  await expect(ticketCodes(page)).toHaveCount(2);
  const kept = () =>
    page.evaluate(async () => {
      const lists = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return lists.flat().map(({ url }) => new URL(url).pathname);
    });
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  const needed = ['/', ...loaded.filter((path) => /\.(js|ttf)$/.test(path))];
  await expect.poll(kept).toEqual(expect.arrayContaining(needed));
  expect((await kept()).join()).not.toMatch(/\/api\/|\/orders/);

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await site.restart(async () => {
    await page.goto('/tickets');
    await page.getByRole('button', { name: gala.name }).click();
    await expect(ticketCodes(page)).toHaveCount(2);
  });
});

test('the checkout names what is missing, and cannot be sent offline', async ({ page, site, context }) => {
  const { gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await checkOut(page, { email: 'sanne@example' });
  await expect(shown(page, 'Enter an e-mail address such as name@example.com.')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: "Order and pay: You're offline" })).toBeDisabled();
});

test("Continue leads to the buyer's fields without an error, and the bars give way to the keyboard", async ({
  page,
  site,
}) => {
  const { gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'More: Standing').click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Full name')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.setViewportSize({ ...smallPhone, height: 340 });
  await expect(page.getByRole('navigation')).toBeHidden();
  await page.keyboard.type('Sanne Bakker\n');
  await expect(field(page, 'E-mail address')).toBeFocused();
  await expect(field(page, 'E-mail address')).toBeInViewport();
  await expect(button(page, 'Order and pay')).toBeInViewport({ ratio: 1 });
  await button(page, 'Order and pay').click();
  await expect(field(page, 'E-mail address')).toHaveAccessibleDescription('Fill this in.');
  await page.setViewportSize(smallPhone);
  await expect(page.getByRole('navigation')).toBeVisible();
});

test('a sign-in returns to a checkout with chosen tickets, and to the order that asked for it', async ({
  page,
  site,
  newWindow,
}) => {
  const { gala } = await openShop(site);
  const buyer = await site.makeAccount({ role: 'fighter' });
  await page.goto(`/events/${gala.id}/checkout`);
  await button(page, 'More: Standing').click();
  await field(page, 'Full name').fill('Sanne Bakker');
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/login');
  await sendCredentials(page, buyer);
  await expect(field(page, 'Full name')).toHaveValue('Sanne Bakker');
  await expect(field(page, 'E-mail address')).toHaveValue(buyer.email);
  await button(page, 'Order and pay').click();
  await expect(ticketCodes(page)).toHaveCount(1);

  const other = await newWindow();
  await other.goto(page.url());
  await button(other.getByRole('main'), 'Sign in').click();
  await sendCredentials(other, buyer);
  await expect(ticketCodes(other)).toHaveCount(1);
});

test('a payment that fails shows its reason, and leads to a new order', async ({ page, site }) => {
  const { gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await checkOut(page, { email: `fail-${newAddress()}` });
  await expect(shown(page, 'The payment was declined, so the seats were released.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Order again' }).click();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('an order whose answer was lost is not placed twice, also after a restart', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const failed = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/api/orders'));
  const email = await checkOut(page);
  await failed;

  await page.reload();
  await checkOut(page, { email });
  await expect(ticketCodes(page)).toHaveCount(2);
  expect((await ok(promoter.get(`/orders?eventId=${gala.id}`))).items).toHaveLength(1);
});

test.describe('on a real server', () => {
  test.use({ mode: 'serve', permissions: ['clipboard-read', 'clipboard-write'] });

  test('the buyer is shown how to transfer, and gets tickets when the promoter has the money', async ({
    page,
    site,
    newWindow,
  }) => {
    const { promoter, gala } = await openShop(site);
    await page.goto(`/events/${gala.id}/checkout`);
    const email = await checkOut(page);

    await expect(page.getByRole('heading', { name: 'Awaiting payment' })).toBeVisible();
    await expect(shown(page, 'NL91 ABNA 0417 1643 00')).toBeVisible();
    await expect(page.getByRole('img', { name: 'QR code for a banking app' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'QR code for the box office' })).toBeVisible();
    await expect(ticketCodes(page)).toHaveCount(0);
    await expectAccessible(page);

    const [order] = (await ok(promoter.get(`/orders?eventId=${gala.id}`))).items;
    for (const [label, text] of Object.entries({ IBAN, Amount: '60.00', Reference: order.paymentRef })) {
      await page.getByRole('button', { name: `Copy ${label}` }).click();
      await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
    }

    await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 6000 }));
    // By now the page may be asking only every half minute.
    await expect(ticketCodes(page)).toHaveCount(2, { timeout: 45_000 });

    const elsewhere = await newWindow();
    await elsewhere.goto(`/orders/${order.id}`);
    await expect(elsewhere.getByRole('heading', { name: 'This order is private' })).toBeVisible();
    await elsewhere.goto('about:blank');
    await elsewhere.goto(await site.mailedLink(email, '/orders'));
    await expect(ticketCodes(elsewhere)).toHaveCount(2);

    await elsewhere.getByRole('button', { name: 'Remove from this device' }).click();
    await elsewhere.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
    await menuLink(elsewhere, 'My tickets').click();
    await expect(elsewhere.getByRole('heading', { name: 'No tickets yet' })).toBeVisible();
  });

  test('close to the gala, the buyer is told to pay at once, and yen get no banking code', async ({
    page,
    site,
  }) => {
    const { gala } = await openShop(site, {
      currency: 'JPY',
      startsAt: new Date(Date.now() + 3_600_000).toISOString(),
    });
    await page.goto(`/events/${gala.id}/checkout`);
    await page.getByRole('button', { name: 'More: Ringside' }).click();
    await expect(shown(page, /Pay by instant transfer or at the door/)).toBeVisible();
    await checkOut(page, { qty: 1 });
    await expect(page.getByRole('img', { name: 'QR code for the box office' })).toBeVisible();
    await expect(shown(page, '¥10,500').first()).toBeVisible();
    await expect(shown(page, /Pay by instant transfer or at the door/)).toBeVisible();
    await expect(page.getByRole('img', { name: 'QR code for a banking app' })).toHaveCount(0);
  });
});
