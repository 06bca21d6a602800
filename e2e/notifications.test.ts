import type { Page } from '@playwright/test';

import { fighterFields, gymFields, newLicence } from '../backend/test/support/fighters';
import { galaFields, promoterFields } from '../backend/test/support/galas';
import { inboxOf } from '../backend/test/support/notifications';
import { paidOrder } from '../backend/test/support/orders';
import { button, expect, expectAccessible, ok, shown, signIn, smallPhone, test } from './support';
import type { Person, Site } from './support/site';

async function aGala(site: Site) {
  const promoter = await site.makeAccount({ role: 'promoter' });
  const { id } = await ok(promoter.put('/promoter', promoterFields));
  await ok((await site.operator()).post(`/operator/promoters/${id}/approve`));
  return { promoter, gala: await ok(promoter.post('/galas', galaFields(new Date()))) };
}

/** A proposed bout between two fighters of one coach. */
async function aBout(site: Site) {
  const { promoter, gala } = await aGala(site);
  const coach = await site.makeAccount({ role: 'gym_manager' });
  const { id: gymId } = await ok(coach.post('/gyms', gymFields));
  const corners: string[] = [];
  for (const firstName of ['Noor', 'Sanne']) {
    const fields = { ...fighterFields, firstName, licenceNumber: newLicence() };
    const papers = { ...fields, licenceValidUntil: '2099-01-01', medicalStatus: 'valid' };
    await ok((await site.operator()).post('/operator/passports', papers));
    const fighter = await site.makeAccount({ role: 'fighter', verified: false });
    const { id: fighterId } = await ok(fighter.put('/fighter', { ...fields, gymId }));
    await ok(coach.post(`/gyms/${gymId}/roster/${fighterId}/confirm`));
    const entry = { eventId: gala.id, gymId, fighterId, category: 'kickboxing', class: 'b', weightKg: 70 };
    corners.push((await ok(coach.post('/registrations', entry))).id);
  }
  const { id } = await ok(
    promoter.post('/matches', { eventId: gala.id, redRegId: corners[0], blueRegId: corners[1] }),
  );
  return { coach, id, cancel: () => ok(promoter.post(`/matches/${id}/cancel`)) };
}

async function listenAs(page: Page, person: Person, path: string) {
  await Promise.all([page.waitForResponse('**/api/live'), signIn(page, person, path)]);
}

const sendTest = (person: Person, subject = 'fighter_joined') =>
  ok(person.post(`/me/notification-prefs/${subject}/test`));
const toast = (page: Page, name: RegExp) => page.getByRole('status').getByRole('button', { name });

test.use({ mode: 'serve' });

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  test('acceptance check 12: with push off for payment and e-mail kept, a paid order triggers e-mail only', async ({
    page,
    site,
  }) => {
    const [{ promoter, gala }, buyer] = [await aGala(site), await site.makeAccount()];
    await listenAs(page, buyer, '/settings');
    await page
      .getByRole('main')
      .getByRole('button', { name: /^Notifications/ })
      .click();
    await Promise.all([
      page.waitForResponse('**/notification-prefs/payment'),
      page.getByRole('switch', { name: 'Payment: Push' }).click(),
    ]);
    await expect(page.getByRole('switch', { name: 'Payment: Push' })).not.toBeChecked();
    await expect(page.getByRole('switch', { name: 'Payment: E-mail' })).toBeChecked();
    await expectAccessible(page);

    const order = await paidOrder(buyer, promoter, gala);
    expect((await site.mail.waitFor(buyer.email, /^Payment · /)).text).toContain(`Order ${order.number}`);

    // Messages come in order, so once a later one is here, the payment's never will be.
    await page.getByRole('button', { name: 'Send me a test' }).click();
    await expect(toast(page, /^New match/)).toBeVisible();
    await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
    expect(await inboxOf(buyer, 'payment')).toEqual([]);
  });

  test('a hidden tab shows the browser’s own notification, once for two tabs, and a click opens the bout', async ({
    page,
    context,
    site,
  }) => {
    const bout = await aBout(site);
    const made: Page[] = [];
    await context.exposeBinding('noteNotification', (source) => made.push(source.page));
    await context.addInitScript(() => {
      const scope = window as any;
      scope.Notification = class extends Notification {
        constructor(title: string, options: NotificationOptions) {
          super(title, options);
          scope.lastNotification = this;
          scope.noteNotification();
        }
      };
    });
    await listenAs(page, bout.coach, '/');
    const second = await context.newPage();
    await Promise.all([second.waitForResponse('**/api/live'), second.goto('/')]);
    // A headless browser never hides a tab by itself.
    for (const tab of [page, second]) {
      await tab.evaluate(() => {
        Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
        document.dispatchEvent(new Event('visibilitychange'));
      });
    }

    await bout.cancel();
    await expect.poll(() => made.length).toBe(1);
    const title = await page.evaluate(() => {
      const { lastNotification } = window as any;
      lastNotification.dispatchEvent(new Event('click'));
      return lastNotification.title;
    });
    expect(title).toBe('Bout cancelled');
    await expect(page).toHaveURL(`/gym/matches/${bout.id}`);
    expect(made).toEqual([page]);
  });
});

test('a coach hears of a cancelled bout, and a tap opens that bout in the right role', async ({
  page,
  site,
}) => {
  const bout = await aBout(site);
  await ok(bout.coach.post('/me/roles', { role: 'promoter' }));
  await listenAs(page, bout.coach, '/promoter/galas');
  await expect(button(page, 'Notifications, 3 unread')).toBeVisible();

  await bout.cancel();
  await toast(page, /^Bout cancelled Noor Stolwijk vs Sanne Stolwijk is off/).click();
  await expect(page).toHaveURL(`/gym/matches/${bout.id}`);
  await expect(shown(page, 'Cancelled', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link', { name: 'Roster' })).toBeVisible();
  await expect.poll(async () => (await inboxOf(bout.coach, 'bout_cancelled'))[0].readAt).not.toBeNull();
});

test('a toast lies over the dimming of an open question', async ({ page, site }) => {
  const person = await site.makeAccount();
  await listenAs(page, person, '/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await sendTest(person, 'suspension');
  await expect(toast(page, /^Suspension/)).toBeVisible();
  // A click needs its target to be on top.
  await button(page, 'Dismiss').click();
  await expect(toast(page, /^Suspension/)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a mailed link to a bout opens it after sign-in', async ({ page, site }) => {
  const { coach, id } = await aBout(site);
  await page.goto(await site.mailedLink(coach.email, '/gym/matches'));
  await page.getByLabel('E-mail').fill(coach.email);
  await page.getByLabel('Password', { exact: true }).fill(coach.password);
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Noor Stolwijk').first()).toBeVisible();
  await expect(page).toHaveURL(`/gym/matches/${id}`);
});

test('reading in the inbox keeps in step with another device', async ({ page, newWindow, site }) => {
  const { coach } = await aBout(site);
  const phone = await newWindow({ viewport: smallPhone, reducedMotion: 'reduce' });
  await listenAs(phone, coach, '/inbox');
  await listenAs(page, coach, '/inbox');
  await expect(shown(phone, '3 unread')).toBeVisible();
  await expectAccessible(phone);

  await page.getByRole('button', { name: /Sanne Stolwijk asks to join/ }).click();
  await expect(page).toHaveURL(/\/gym\/roster/);
  await expect(button(phone, 'Notifications, 2 unread')).toBeVisible();
  await phone.getByRole('button', { name: 'Mark all read' }).click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('what came while offline shows as one alert, and not again after a reload', async ({
  page,
  context,
  site,
}) => {
  const person = await site.makeAccount();
  await listenAs(page, person, '/inbox');
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await sendTest(person, 'new_match');
  await sendTest(person, 'payment');
  await context.setOffline(false);
  await expect(toast(page, /^2 new notifications New match · Payment/)).toBeVisible();

  await Promise.all([page.waitForResponse('**/api/live'), page.reload()]);
  await sendTest(person, 'suspension');
  await expect(toast(page, /^Suspension/)).toBeVisible();
  await expect(button(page, 'Notifications, 3 unread')).toBeVisible();
});

test('with permission denied, Settings shows the e-mail switches and a hint', async ({
  page,
  context,
  site,
}) => {
  // Granting an empty list denies the rest.
  await context.grantPermissions([]);
  await signIn(page, await site.makeAccount(), '/settings/notifications');
  await expect(shown(page, 'Push is blocked on this device')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(7);
  await expect(page.getByRole('switch', { name: /E-mail$/ })).toHaveCount(7);
  await expectAccessible(page);
});

test('the link in a mail stops that subject’s mail after one press', async ({ page, site }) => {
  const person = await site.makeAccount();
  await sendTest(person, 'new_match');
  await page.goto(await site.mailedLink(person.email, '/api/unsubscribe'));
  await page.getByRole('button', { name: 'Stop these e-mails' }).click();
  await expect(shown(page, 'You will get no more e-mails about this subject.')).toBeVisible();
  expect(await sendTest(person, 'new_match')).toEqual({ push: true, email: false });
});
