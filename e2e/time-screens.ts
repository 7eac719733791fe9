// Prints how long each screen takes in Chromium on a large account: `npx tsx e2e/time-screens.ts [purchases]`.
import { chromium, type Page } from '@playwright/test';
import type { Tag } from '@prepaid-tag/contract/tags';
import { buildWebIfStale } from '../scripts/checkout.js';
import config from './playwright.config';
import { Holder, Till } from './support/actors';
import { App } from './support/app';
import { FakeServer } from './support/fake-server';

const PURCHASES = Number(process.argv[2] ?? 100_000);
const VENDORS = 500;
const ROUNDS = 7;
const BATCH = 250;
const DAY_MS = 86_400_000;

/** Ten tags that spend AUD 1 at a time, 250 times each a day. */
async function seed(server: FakeServer): Promise<{ holder: Holder; tag: Tag; till: Till }> {
  const holder = await Holder.signUp(server);
  const tills: Till[] = [];
  const tags: Tag[] = [];
  for (let n = 0; n < VENDORS; n++) tills.push(await Till.open(server, `Vendor ${n}`));
  for (let n = 0; n < 10; n++) tags.push(await holder.linkTag(`Band ${n}`, 50_000));
  for (let done = 0; done < PURCHASES; done += BATCH) {
    await server.stopClockAt(new Date(Date.now() - Math.ceil((PURCHASES - done) / (10 * BATCH)) * DAY_MS));
    if (done % 1_000 === 0) await holder.fund(100_000);
    await Promise.all(
      Array.from({ length: BATCH }, (_, n) => tills[(done + n) % VENDORS].sell(tags[n % 10], 100)),
    );
  }
  await server.stopClockAt(null);
  await holder.fund();
  return { holder, tag: tags[0], till: tills[0] };
}

/** The page's clock at the first frame on which an element with this label is shown. */
async function shownAt(page: Page, label: string): Promise<number> {
  const shown = await page.waitForFunction(
    (part) =>
      [...document.querySelectorAll(`[aria-label*="${part}"]`)].some((one) => one.checkVisibility()) &&
      performance.now(),
    label,
  );
  return Number(await shown.jsonValue());
}

buildWebIfStale();
const server = await FakeServer.start(0);
const browser = await chromium.launch(config.use?.launchOptions);
try {
  await server.reset();
  const { holder, tag, till } = await seed(server);
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: config.use?.viewport,
    reducedMotion: 'reduce',
  });
  await page.addInitScript(`addEventListener('click', () => (window.clickedAt = performance.now()), true)`);
  const app = new App(page);
  await app.open(holder);

  const samples: Record<string, number[]> = {};
  const note = (name: string, ms: number) => (samples[name] ??= []).push(ms);
  async function time(name: string, button: string | RegExp, label: string): Promise<void> {
    const [at] = await Promise.all([shownAt(page, label), app.tap(button)]);
    note(name, at - (await page.evaluate<number>('clickedAt')));
  }

  for (let round = 1; round <= ROUNDS; round++) {
    await page.reload({ waitUntil: 'commit' });
    note('Page load to the stored Home', await shownAt(page, 'Band 0, '));
    await page.waitForTimeout(1_000);
    const sentAt = await page.evaluate(() => performance.now());
    const [at] = await Promise.all([shownAt(page, `AUD 2.0${round}, Approved`), till.sell(tag, 200 + round)]);
    note('Purchase sent to shown on Home', at - sentAt);

    await time('Tag detail', /^Band 0, /, 'Temporarily block');
    await time('Vendor blocks', 'Vendor blocks', 'Block Vendor');
    await app.tap('Back');
    await app.tap('Temporarily block');
    await time('Block, confirmed by the server', 'Block tag', 'Unblock');
    await app.tap('Unblock');
    await app.tap('Back');
    await time('Points', 'Points', ', Earned');
    await time('History', 'History', ', Approved');
    await time('Settings', 'Settings', 'Sign out');
    await time('Home', 'Home', 'Band 0, ');
  }
  for (const [name, times] of Object.entries(samples)) {
    const sorted = times.map(Math.round).sort((a, b) => a - b);
    console.log(`${name.padEnd(34)} median ${sorted[ROUNDS >> 1]} ms, slowest ${sorted.at(-1)} ms`);
  }
} finally {
  await browser.close();
  await server.stop();
}
