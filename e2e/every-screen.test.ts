import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, ok, shown, signIn, smallPhone, stickingOut, test as base } from './support';
import { screenPaths, stopsOf, tours, visit } from './support/tour';

// A worker fixture of its own gives this file its own server, whose sample no other test has changed or will see.
const test = base.extend<object, { untouchedSample: void }>({
  untouchedSample: [({}, provide) => provide(), { scope: 'worker', auto: true }],
});

// Tall, so that lists draw their rows without being scrolled.
test.use({ viewport: { ...smallPhone, height: 1400 }, locale: 'de-DE' });

/** Texts that are clipped, ellipsised or wider than their button, and words split over two lines. */
function cutOff() {
  const found: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    if (!/\p{L}|\d/u.test(text.data) || !text.parentElement!.checkVisibility({ opacityProperty: true }))
      continue;
    const range = new Range();
    range.selectNodeContents(text);
    const drawn = range.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (/auto|scroll/.test(overflowX)) break;
      const { left, right, bottom } = box.getBoundingClientRect();
      const scrolls = /auto|scroll/.test(overflowY);
      const below = !scrolls && drawn.bottom > bottom + 4;
      if (
        (overflowX === 'hidden' || box.matches('button')) &&
        (drawn.left < left - 1 || drawn.right > right + 1 || below)
      ) {
        found.push(`clipped: ${text.data}`);
      }
      if (scrolls) break;
    }
    // An address may break anywhere.
    if (/@|:\/\//.test(text.data)) continue;
    for (const { 0: word, index } of text.data.matchAll(/\p{L}{4,}/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (range.getClientRects().length > 1) found.push(`split: ${word}`);
    }
  }
  return found;
}

const areas = readdirSync(new URL('../contract/locales/en/screens', import.meta.url)).map((file) =>
  file.replace('.json', ''),
);
const rawKey = new RegExp(
  `(?<![\\w@./-])(codes|fields|${areas.join('|')})\\.[a-z][\\w.]+(?![\\w.]*@)|\\{\\{`,
  'g',
);

async function expectLegible(page: Page, name: string) {
  const spoken = await page.locator('body').ariaSnapshot();
  const faults = [
    ...(await page.evaluate(stickingOut)),
    ...(await page.evaluate(cutOff)),
    ...(spoken.match(rawKey) ?? []),
  ];
  expect.soft(faults, `${name} is legible`).toEqual([]);
}

const headings = (page: Page) => page.getByRole('main').getByRole('heading');

const storedAt = (page: Page) => page.evaluate(() => JSON.parse(localStorage.records ?? '{}').timestamp);

test('every screen has a stop on a tour', () => {
  const stops = Object.values(tours).flatMap((tour) => Object.keys(tour.stops));
  expect(stops.sort()).toEqual(Object.keys(screenPaths).sort());
});

for (const who of Object.keys(tours) as (keyof typeof tours)[]) {
  test(`the ${who}'s screens fit a small phone in German, and last through an outage`, async ({
    page,
    site,
  }) => {
    const account = who === 'guest' ? undefined : await site.sample(who);
    const stops = await stopsOf(tours[who], account ?? site.guest());
    const start = '/start';
    if (account) await ok(account.patch('/me', { language: 'de' }));
    await (account ? signIn(page, account, start) : page.goto(start));

    const seen: Record<string, string[]> = {};
    for (const { name, path } of stops) {
      await visit(page, path);
      await expectLegible(page, name);
      seen[name] = await headings(page).allTextContents();
    }

    await site.setFaults({ outage: true });
    // The device's copy is written with a delay. A read that fails now makes the app write it once more.
    const since = Date.now();
    await visit(page, '/events');
    await expect.poll(() => storedAt(page)).toBeGreaterThan(since);
    await page.goto(start);
    for (const { name, path, use } of stops) {
      await visit(page, path);
      if (use === 'reads' || use === 'both') {
        const notice = shown(page, /^Offline — zuletzt aktualisiert .*\d\d:\d\d/);
        await expect.soft(notice, `${name} says once how old it is`).toHaveCount(1);
        await expect.soft(headings(page), `${name} shows what it showed`).toContainText(seen[name]);
        expect.soft(await shown(page, /^Das wird geladen, sobald/).count(), `${name} lacks nothing`).toBe(0);
      }
      if (use === 'writes' || use === 'both') {
        const blocked = page.getByRole('button', { name: /: Du bist offline$/ });
        await expect.soft(blocked.first(), `${name} blocks its writes`).toBeDisabled();
      }
      await expectLegible(page, `${name}, offline,`);
    }
  });
}
