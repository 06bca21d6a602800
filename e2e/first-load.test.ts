import { readFileSync } from 'node:fs';

import type { Request } from '@playwright/test';

import { expect, test } from './support';

const limitBytes = 566_000;

for (const locale of ['en-GB', 'de-DE']) {
  test(`the first load of Events in ${locale} is under 566 kB, compressed and without posters`, async ({
    newWindow,
  }) => {
    const page = await newWindow({ locale });
    const requests: Request[] = [];
    page.on('requestfinished', (request) => requests.push(request));
    const listed = page.waitForResponse(/\/api\/events/);
    await page.goto('/events');
    await listed;
    await page.waitForLoadState('networkidle');

    const counted = requests.filter((request) => !request.url().includes('/api/pictures/'));
    const sizes = await Promise.all(counted.map((request) => request.sizes()));
    const bytes = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
    console.log(`First load in ${locale}: ${Math.round(bytes / 1000)} kB in ${counted.length} requests`);
    expect(counted.map((request) => request.url()).join()).not.toMatch(
      /lazy-screens|back-office|correct-address/,
    );
    expect(counted.map((request) => request.resourceType())).toEqual(
      expect.arrayContaining(['script', 'font']),
    );
    expect(bytes).toBeLessThan(limitBytes);
  });
}

const keysOf = (texts: object, path: string): string[] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? `${path}.${key}` : keysOf(value, `${path}.${key}`),
  );

test('the first script names no text that comes only with the lazy screens', () => {
  const read = (path: string) => readFileSync(path, 'utf8');
  const scripts = [...read('dist/web/index.html').matchAll(/<script src="([^"]+)"/g)];
  const code = scripts.map(([, path]) => read(`dist/web${path}`)).join();
  const files = [...read('contract/locales/en/back-office.ts').matchAll(/import (\w+) from '(.+)'/g)];
  const keys = files.flatMap(([, name, file]) =>
    keysOf(JSON.parse(read(`contract/locales/en/${file}`)), name),
  );
  const quoted = new Set(code.match(/(?<=["'`])\w+\.[\w.]+(?=["'`])/g));
  expect([keys.length > 0, quoted.has('events.buy')]).toEqual([true, true]);
  expect(keys.filter((key) => quoted.has(key.replace(/_(one|other)$/, '')))).toEqual([]);
});
