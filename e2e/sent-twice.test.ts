import type { Page } from '@playwright/test';

import { placeOrder } from '../backend/test/support/orders';
import { button, expect, expectAccessible, ok, shown, signIn, smallPhone, test } from './support';
import { stageGala } from './support/board';
import { dayFromNow, makeFighter, makeGym } from './support/fighters';
import { press } from './support/locators';
import { openShop, ticketCodes } from './support/shop';
import { field } from './support/sign-in';

test.use({ viewport: smallPhone });

const WENT_THROUGH = /had already gone through/;

/** Presses a button whose write reaches the server, while the reply never reaches the app. */
async function pressAndLoseReply(page: Page, name: string) {
  const write = /\/api\/(?!auth\/)/;
  await page.route(write, async (route) => {
    if (!route.request().headers()['idempotency-key']) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => 'idempotency-key' in request.headers()),
    press(page, name),
  ]);
  await page.unroute(write);
}

async function addTicketType(page: Page, place: number, name: string) {
  await press(page, 'Add ticket type');
  const type = page.getByRole('group', { name: `Ticket type ${place}` });
  await type.getByRole('textbox', { name: 'Name' }).fill(name);
  await type.getByRole('textbox', { name: 'Price' }).fill('20');
  await type.getByRole('textbox', { name: 'Capacity' }).fill('50');
}

for (const edited of [false, true]) {
  test.describe(`the reply is lost, and the form is saved again${edited ? ' with an edit' : ''}`, () => {
    async function saveAgain(page: Page, label: string, edit: () => Promise<void>) {
      await pressAndLoseReply(page, label);
      if (edited) await edit();
      await press(page, label);
      if (!edited) await expect(shown(page, WENT_THROUGH)).toBeVisible();
      await expect(button(page, label)).toBeHidden();
    }

    test('a new gala', async ({ page, site }) => {
      const { promoter, gala } = await openShop(site);
      await signIn(page, promoter, '/promoter/galas');
      await press(page, 'New gala');
      await field(page, 'Gala name').fill('Dock Night');
      await page.getByLabel('Date and time').fill(`${dayFromNow(90)}T20:00`);
      await page.getByRole('checkbox', { name: 'Muay Thai' }).click();
      await field(page, 'Venue name').fill('Kadehal');
      await field(page, 'City').fill('Leiden');
      await page.getByRole('combobox', { name: 'Country' }).selectOption({ label: 'Netherlands' });
      await addTicketType(page, 1, 'Balcony');
      await page.getByRole('radio', { name: 'Published' }).click();
      await saveAgain(page, 'Save', () => field(page, 'City').fill('Delft'));

      const { items } = await ok(promoter.get('/galas'));
      const added = items.filter(({ id }: { id: string }) => id !== gala.id);
      expect(added).toHaveLength(1);
      expect(await ok(promoter.get(`/galas/${added[0].id}`))).toMatchObject({
        city: edited ? 'Delft' : 'Leiden',
        ticketTypes: [{ name: 'Balcony', capacity: 50 }],
      });
    });

    test('an added ticket type', async ({ page, site }) => {
      const { promoter, gala } = await openShop(site);
      await signIn(page, promoter, `/promoter/galas/edit/${gala.id}`);
      await addTicketType(page, 3, 'Balcony');
      await saveAgain(page, 'Save', () => field(page, 'City').fill('Delft'));
      expect(await ok(promoter.get(`/galas/${gala.id}`))).toMatchObject({
        city: edited ? 'Delft' : gala.city,
        ticketTypes: [{ name: 'Standing' }, { name: 'Ringside' }, { name: 'Balcony', capacity: 50 }],
      });
    });

    test('an own record', async ({ page, site }) => {
      const fighter = await makeFighter(site);
      await signIn(page, fighter, '/fighter/records');
      await button(page, 'Add a fight').first().click();
      await page.getByLabel('Date').fill('2022-02-02');
      await page.getByLabel('Opponent').fill('Ana Brink');
      await page.getByRole('textbox', { name: 'Event' }).fill('Club night');
      await page.getByRole('dialog').getByText('Win', { exact: true }).click();
      await saveAgain(page, 'Save', () => page.getByRole('textbox', { name: 'Method' }).fill('KO'));
      expect((await ok(fighter.get('/fighter/records'))).items).toMatchObject([
        { method: edited ? 'KO' : '' },
      ]);
    });

    test('Save and propose', async ({ page, site }) => {
      const { promoter, gala, enter } = await stageGala(site, 'Pairing Gala');
      const [, blue] = [await enter('Timo Vlietstra'), await enter('Rayan Elbouri')];
      await signIn(page, promoter, `/boards/${gala.id}`);
      await press(page, 'Actions: Timo Vlietstra');
      await press(page, 'Pair');
      await page.getByRole('combobox', { name: 'Blue corner' }).selectOption(blue.id);
      await saveAgain(page, 'Save and propose', () => field(page, 'Rounds').fill('5'));
      const { matches } = await ok(promoter.get(`/galas/${gala.id}/board`));
      expect(matches).toMatchObject([{ rounds: edited ? 5 : 3 }]);
    });
  });
}

test('a second tap on the roster does not decide the card that slid under it', async ({ page, site }) => {
  const gym = await makeGym(site);
  await makeFighter(site, {}, gym);
  await makeFighter(site, {}, gym);
  await signIn(page, gym, '/gym/roster?tab=pending');
  const reject = page.getByRole('button', { name: /^Reject/ });
  await expect(reject).toHaveCount(2);
  const rejections: string[] = [];
  page.on('request', (request) => request.url().endsWith('/reject') && rejections.push(request.url()));

  // From inside the page, so that the second tap comes right after the slide also on a busy machine.
  await page.evaluate(async () => {
    const buttons = () => document.querySelectorAll<HTMLElement>('[aria-label^=Reject]');
    buttons()[0]!.click();
    while (buttons().length > 1) await new Promise(requestAnimationFrame);
    buttons()[0]!.click();
  });
  await expect(reject).toBeEnabled();
  expect(rejections).toHaveLength(1);
  await reject.click();
  await expect(reject).toHaveCount(0);
});

test.describe('where no payment is simulated', () => {
  test.use({ mode: 'serve' });

  test('cash for a pending order whose reply is lost ends with its tickets', async ({ page, site }) => {
    const { promoter, gala } = await openShop(site);
    const { id, number } = await placeOrder(site, gala);
    await signIn(page, promoter, `/promoter/galas/${gala.id}/box-office`);
    await page.getByRole('tab', { name: 'Pay an order' }).click();
    await field(page, 'Order number').fill(number);
    await press(page, 'Find order');
    await pressAndLoseReply(page, 'Cash');
    await expect(button(page, 'Try again')).toBeEnabled();
    await expect(shown(page, /Take no money/)).toBeHidden();
    await press(page, 'Try again');
    await expect(ticketCodes(page)).toHaveCount(2);
    await expect(shown(page, WENT_THROUGH)).toBeVisible();
    expect(await ok(promoter.get(`/orders/${id}`))).toMatchObject({ status: 'paid', receivedCents: 6000 });
  });

  test('a double click on Resend mails once', async ({ page, site }) => {
    const { promoter, gala } = await openShop(site);
    const { id } = await placeOrder(site, gala);
    await ok(promoter.post(`/orders/${id}/payments`, { amountCents: 6000 }));
    await signIn(page, promoter, `/promoter/orders/${id}`);
    await button(page, 'Resend').dblclick({ delay: 100 });
    await expect(shown(page, 'Mailed again').first()).toBeVisible();
    const { history } = await ok(promoter.get(`/orders/${id}`));
    expect(history.filter(({ step }: { step: string }) => step === 'resent')).toHaveLength(1);
  });
});

for (const how of ['twice', 'with its reply lost']) {
  test(`an invitation that is accepted ${how} says so, and its link still leads on`, async ({
    page,
    site,
  }) => {
    const { promoter, gala } = await openShop(site);
    const invited = await site.makeAccount();
    await ok(promoter.post(`/galas/${gala.id}/matchmakers`, { email: invited.email }));
    const link = await site.mailedLink(invited.email, '/invite');
    await signIn(page, invited, link);
    if (how === 'twice') {
      await button(page, 'Accept invitation').dblclick();
      await expect(page).toHaveURL(`/boards/${gala.id}`);
      await page.goBack();
      await expect(shown(page, 'You have accepted this invitation.')).toBeVisible();
      await page.goForward();
      await page.goto(link);
    } else {
      await pressAndLoseReply(page, 'Accept invitation');
    }
    await expect(shown(page, 'You have accepted this invitation.')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Open');
    await expect(page).toHaveURL(`/boards/${gala.id}`);
    await expect(shown(page, gala.name).first()).toBeVisible();
  });
}
