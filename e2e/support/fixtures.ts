import { test as base, expect } from '@playwright/test';
import type { Tag } from '@prepaid-tag/contract/tags';
import { Holder, Till } from './actors';
import { App } from './app';
import { FakeServer } from './fake-server';

interface TestFixtures {
  app: App;
  /** A new account, with nothing in it. */
  holder: Holder;
  /** "Blue band", with a limit of AUD 20 and PIN 1234. Asking for it also gives the holder AUD 100. */
  tag: Tag;
}

interface WorkerFixtures {
  /** Shared by a worker's tests, and reset before each. */
  server: FakeServer;
  canteen: Till;
  bookStall: Till;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use, { parallelIndex }) => {
      const server = await FakeServer.start(parallelIndex);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  canteen: [
    async ({ server }, use) => use(await Till.open(server, 'Canteen A')),
    { scope: 'worker', auto: true },
  ],
  bookStall: [
    async ({ server }, use) => use(await Till.open(server, 'Book stall', 'Books')),
    { scope: 'worker', auto: true },
  ],

  baseURL: async ({ server }, use) => {
    await server.reset();
    await use(server.url);
  },
  holder: async ({ server }, use) => use(await Holder.signUp(server)),
  tag: async ({ holder }, use) => {
    await holder.fund();
    await use(await holder.linkTag());
  },
  app: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(new App(page));
    expect(crashes).toEqual([]);
  },
});

export { expect };
