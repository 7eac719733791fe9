import { expect, type Locator, type Page } from '@playwright/test';
import { type Holder, PASSWORD, PIN } from './actors';

type Name = string | RegExp;

/** The app's screens, found the way that a person or a screen reader finds them. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens Home as a holder who is already signed in, and gives that sign-in's token. */
  async open(holder: Holder): Promise<string> {
    const token = await holder.newToken();
    await this.page.goto('/health');
    await this.page.evaluate((text) => sessionStorage.setItem('token', text), JSON.stringify(token));
    await this.page.goto('/');
    await expect(this.figure('Balance')).toBeVisible();
    return token;
  }

  /** Presses a button that opens the hosted page, and signs in or up there. */
  async useHostedPage(button: string, email: string, { signUp = false } = {}): Promise<void> {
    const [hosted] = await Promise.all([this.page.waitForEvent('popup'), this.tap(button)]);
    if (signUp) {
      await hosted.getByRole('link', { name: 'Create an account' }).click();
      await hosted.waitForURL(/sign-up/);
    }
    await hosted.locator('[name=email]').fill(email);
    await hosted.locator('[name=password]').fill(PASSWORD);
    const closed = hosted.waitForEvent('close');
    // The page may close before the click has reported back.
    await Promise.race([hosted.getByRole('button').click({ noWaitAfter: true }), closed]);
    await closed;
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The last match is the one on top: a dialog's button, or the dock's. */
  tap(name: Name): Promise<void> {
    return this.button(name).last().click();
  }

  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  heading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** A number with its name above it, such as "Balance". */
  figure(name: string): Locator {
    return this.page.getByRole('group').filter({ has: this.page.getByText(name, { exact: true }) });
  }

  /** Rows and cards, by how their spoken label starts. */
  row(start: string): Locator {
    return this.page.getByRole('main').getByRole('button', { name: new RegExp(`^${escape(start)}`) });
  }

  get transactionRows(): Locator {
    return this.page.getByRole('main').getByRole('button', { name: /, AUD [\d,.]+, / });
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  get offlineBanner(): Locator {
    return this.text(/^Offline, showing data from \d\d:\d\d$/);
  }

  async openTag(name = 'Blue band'): Promise<void> {
    await this.row(`${name}, `).click();
    await expect(this.heading(name)).toBeVisible();
  }

  fillNewTag(code: string, changes: Record<string, string> = {}): Promise<void> {
    return this.fill({
      'Tag code': code,
      Name: 'Blue band',
      'Daily limit': '20',
      PIN,
      'PIN again': PIN,
      ...changes,
    });
  }

  async block(): Promise<void> {
    await this.tap('Temporarily block');
    await this.tap('Block tag');
    await expect(this.dialog).toBeHidden();
  }

  async cancel(typedName = 'Blue band'): Promise<void> {
    await this.tap('Cancel tag');
    await this.fill({ "Type the tag's name to confirm": typedName });
    await this.tap('Cancel tag for good');
  }

  async setOffline(offline: boolean): Promise<void> {
    await this.page.context().setOffline(offline);
    await expect(this.offlineBanner).toHaveCount(offline ? 1 : 0);
  }

  /** Holds back the app's matching requests until the returned function is called. */
  async holdRequests(pattern: string): Promise<() => void> {
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.page.route(pattern, (route) => released.then(() => route.continue()));
    return release;
  }

  /** Records the system notifications that the app shows from the next page load on, as "title | body". */
  async watchNotifications(): Promise<string[]> {
    const shown: string[] = [];
    await this.page.exposeFunction('noteNotification', (line: string) => shown.push(line));
    await this.page.addInitScript(`
      window.Notification = class extends Notification {
        constructor(title, options) {
          super(title, options);
          window.lastNotification = this;
          noteNotification(title + ' | ' + options.body);
        }
      };`);
    return shown;
  }

  async denyNotifications(): Promise<void> {
    await this.page.addInitScript(`Object.defineProperty(Notification, 'permission', { value: 'denied' })`);
  }
}

function escape(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
