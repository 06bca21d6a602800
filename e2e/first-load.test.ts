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
    expect(counted.map((request) => request.url()).join()).not.toMatch(/lazy-screens|correct-address/);
    expect(counted.map((request) => request.resourceType())).toEqual(
      expect.arrayContaining(['script', 'font']),
    );
    expect(bytes).toBeLessThan(limitBytes);
  });
}
