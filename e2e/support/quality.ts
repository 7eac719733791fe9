import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALLEST_TARGET = 44;

/** Runs in the page: targets that are too small, and text that is clipped or runs out of its box or the screen. */
function findLayoutFaults(smallestTarget: number): string[] {
  const faults: string[] = [];
  const shown = (selector: string): HTMLElement[] =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );

  for (const target of shown('button, input, [role=switch], [role=radio], [role=checkbox]')) {
    if (Math.min(target.offsetWidth, target.offsetHeight) < smallestTarget) {
      faults.push(`Too small: ${target.ariaLabel}`);
    }
  }
  for (const text of shown('[dir=auto]:not(input)')) {
    const box = text.getBoundingClientRect();
    const limit = Math.min(innerWidth, text.parentElement?.getBoundingClientRect().right ?? Infinity);
    if (box.left < 0 || box.right > limit + 1 || text.scrollWidth > text.clientWidth + 1) {
      faults.push(`Cut off: ${text.textContent}`);
    }
  }
  return faults;
}

async function findFaults(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  return [...serious, ...(await page.evaluate(findLayoutFaults, SMALLEST_TARGET))];
}

/** Checks what is on screen with axe and for its layout. With SCREENSHOTS set, it also saves a picture there. */
export async function inspect(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  // Polled, because a toast has too little contrast while it fades.
  await expect.poll(() => findFaults(page), { message: name, timeout: 30_000 }).toEqual([]);

  if (process.env.SCREENSHOTS) {
    const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
    const look = `${dark ? 'dark' : 'light'}-${page.viewportSize()?.width}`;
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}/${name}.png` });
  }
}
