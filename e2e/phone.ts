import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import { aStranger, latestCode } from '@wellmet/test/builders/accounts';

type Name = string | RegExp;

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'] as const;
const SETTLE_MS = 500;

/** Drives the preview as a person would: by what controls are called. */
export function phoneOn(page: Page) {
  const control = (name: Name) =>
    CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, one) =>
      all.or(one),
    );
  const text = (content: Name) => page.getByText(content).filter({ visible: true });

  /** Of several controls with the name, it takes the first; within the sheet, if one is open. */
  async function tap(...names: Name[]) {
    for (const name of names) {
      const inFront = page.locator('[aria-modal] *, body:not(:has([aria-modal])) *');
      await control(name).and(inFront).first().click();
    }
  }

  const type = (label: Name, value: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);

  const expectText = (content: Name) => expect(text(content).first()).toBeVisible();

  async function signInAs(login: 'Attendee' | 'Organizer' | 'Newcomer', path = '/') {
    await page.goto(path);
    await tap(login);
    await expectText('My events');
  }

  return {
    page,
    control,
    tap,
    type,
    expectText,
    expectNoText: (content: Name) => expect(text(content)).toHaveCount(0),
    signInAs,

    /** Signs in with a test login and opens the demo edition that is running today. */
    async enterAs(login: 'Attendee' | 'Organizer', path?: string) {
      await signInAs(login, path);
      await tap(/Happening now/);
    },

    async signInWith(email: string) {
      await page.goto('/');
      await type('E-mail', email);
      await tap('Send code');
      await expectText('Check your e-mail');
      await type('Six-digit code', await latestCode(email));
    },

    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /** Saves the screen, once it has loaded and every control on it has a role and a label. */
    async shoot(name: string) {
      await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
      await page.waitForTimeout(SETTLE_MS);
      await expect(control(/^$/), 'a control with no label').toHaveCount(0);
      await expect(
        page.locator('div[tabindex="0"]:not([role], [aria-hidden])'),
        'a control with no role',
      ).toHaveCount(0);
      const file = `output/screenshots/${page.viewportSize().width}/${name}.png`;
      await page.screenshot({ path: fileURLToPath(new URL(file, import.meta.url)) });
    },
  };
}

// The browser itself logs each refusal and each request made offline. Those are not the app's.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

/** Gives each test a `phone`, and fails it on any error in the console. */
export const test = base.extend<{ phone: ReturnType<typeof phoneOn> }>({
  async phone({ page }, provide) {
    await expect(() => aStranger().get('/health').expect(200)).toPass();
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (entry) => entry.type() === 'error' && errors.push(entry.text()));

    await provide(phoneOn(page));

    expect(errors.filter((error) => !NETWORK_NOISE.test(error))).toEqual([]);
  },
});
