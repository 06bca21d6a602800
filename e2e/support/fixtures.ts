import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { startSite, type Mode, type Site } from './site';

interface TestFixtures {
  /** Choose with `test.use({ mode: 'serve' })`. */
  mode: Mode;
  site: Site;
  /** Another browser window that shares nothing with `page`: a second person, or a second device. */
  newWindow: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors and requests to other hosts. The test fails if there are any. */
  faults: string[];
}

function watch(context: BrowserContext, site: Site, faults: string[]) {
  context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack}`));
  // The content security policy stops a call to another host before it becomes a request.
  context.on('console', (message) => {
    if (/https?:\/\/.*Content Security Policy/s.test(message.text())) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== site.url) faults.push(`Request to ${request.url()}`);
  });
}

export const test = base.extend<TestFixtures, { siteFor: (mode: Mode, file: string) => Promise<Site> }>({
  mode: ['demo', { option: true }],

  // Each file gets new servers, so that its tests see the same data whichever files ran before in this worker.
  siteFor: [
    async ({}, provide) => {
      let sites: Partial<Record<Mode, Promise<Site>>> = {};
      let servedFile: string | undefined;
      const closeAll = () => Promise.all(Object.values(sites).map(async (site) => (await site).close()));
      await provide(async (mode, file) => {
        if (file !== servedFile) {
          await closeAll();
          [sites, servedFile] = [{}, file];
        }
        return (sites[mode] ??= startSite(mode));
      });
      await closeAll();
    },
    { scope: 'worker' },
  ],

  site: [
    async ({ siteFor, mode }, provide, { file }) => {
      const site = await siteFor(mode, file);
      await provide(site);
      if (mode === 'demo') await site.setFaults({ delayMs: 0, outage: false, refusal: null });
    },
    { timeout: 150_000 },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  // Each test comes from a network address of its own, so that it meets no limit that another used up.
  extraHTTPHeaders: ({ site }, provide) => provide(site.guest().headers),

  async faults({}, provide) {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  async context({ context, site, faults }, provide) {
    watch(context, site, faults);
    await provide(context);
  },

  async newWindow({ browser, site, faults }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, site, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
