import { expect, type Locator, type Page } from '@playwright/test';
import { REFUSAL_STATUS, type Day, type RefusalCode } from '@zestover/core';
import type { PendingAlert } from '../../app/src/device/device';
import type { Preview } from './start-preview';

type Name = string | RegExp;

export type Phone = Awaited<ReturnType<typeof holdPhone>>;

/** Notes console errors and warnings, and requests to hosts that are not ours. */
function watchForFaults(page: Page, origins: string[]) {
  const faults: string[] = [];
  const meantFailures: string[] = [];
  const isMeant = (text: string) =>
    text.startsWith('Failed to load resource') && meantFailures.some((cause) => text.includes(cause));

  page.on('pageerror', (error) => faults.push(String(error.stack)));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !isMeant(message.text()))
      faults.push(`${message.text()} (${message.location().url})`);
  });
  page.context().on('request', (request) => {
    if (!origins.includes(new URL(request.url()).origin)) faults.push(`Asked for ${request.url()}`);
  });

  return {
    faults,
    allowHost: (origin: string) => void origins.push(origin),
    allowRefusal: (code: RefusalCode) => void meantFailures.push(`status of ${REFUSAL_STATUS[code]}`),
    allowNoSignal: () => void meantFailures.push('ERR_INTERNET_DISCONNECTED'),
  };
}

/** A toast can come and go between two looks on a busy machine, so each is noted as it shows. */
async function noteToasts(page: Page) {
  const toasts: string[] = [];
  await page.exposeFunction('noteToast', (text: string) => toasts.push(text));
  await page.addInitScript(`{
    let shown;
    new MutationObserver(() => {
      const text = document.querySelector('[role=status]')?.textContent;
      if (text && text !== shown) noteToast(text);
      shown = text;
    }).observe(document, { childList: true, characterData: true, subtree: true });
  }`);
  return toasts;
}

/** Chromium's offline mode would also stop the app's own files, which a phone has on its disk. */
async function reportSignal(page: Page, hasSignal: boolean) {
  const followFlag = `void Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.hasSignal === 'true',
  })`;
  await page.addInitScript(followFlag);
  await page.evaluate(`${followFlag};
    sessionStorage.hasSignal = ${hasSignal};
    navigator.connection.dispatchEvent(new Event('change'))`);
}

/** What a cook can do with the app in one page. Controls are found by role and name, as a screen reader would. */
export async function holdPhone(page: Page, preview: Preview) {
  const watch = watchForFaults(page, [preview.url, preview.appUrl]);
  const toasts = await noteToasts(page);
  const visible = { visible: true };
  const front = page.locator('[aria-modal][role=dialog], body:not(:has([aria-modal]))').last();
  const control = (role: Parameters<Page['getByRole']>[0]) => (name: Name) =>
    front.getByRole(role, { name, exact: true });
  const button = control('button');
  const field = control('textbox');
  const part = (testId: Name) => front.getByTestId(testId).filter(visible);
  const tap = (name: Name) => button(name).click();

  return {
    ...watch,
    page,
    button,
    field,
    part,
    tap,
    checkbox: control('checkbox'),
    radio: control('radio'),
    heading: control('heading'),
    text: (text: Name) => front.getByText(text).filter(visible),
    rows: part('fridge-row'),
    row: (name: Name) => part('fridge-row').filter({ hasText: name }),
    openTab: (name: string) => control('tab')(name).click(),
    expectToast: (text: string) => expect.poll(() => toasts.at(-1) ?? '').toContain(text),

    async pickDay(label: string, day: Day) {
      await tap(new RegExp(`^${label}: `));
      await front.getByLabel(label, { exact: true }).fill(day);
    },

    async swipe(row: Locator, direction: 'left' | 'right', distance = 175) {
      await row.hover();
      const { x, y, width, height } = (await row.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + (direction === 'left' ? -distance : distance), y + height / 2, {
        steps: 6,
      });
      await page.mouse.up();
    },

    async takePhoto() {
      // In a browser, expo-camera says that it is ready before its first frame.
      await page.waitForFunction(
        `document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA`,
      );
      await tap('Take photo');
    },

    async chooseFromGallery(buffer: Buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Choose from gallery')]);
      await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },

    async loseSignal() {
      watch.allowNoSignal();
      await page.route(`${preview.url}/**`, (route) => route.abort('internetdisconnected'));
      await reportSignal(page, false);
    },
    async regainSignal() {
      await page.unroute(`${preview.url}/**`);
      await reportSignal(page, true);
    },
    restart: (path = '/') => page.goto(preview.appUrl + path),

    /** What the app has handed to the phone's own system. */
    system: (): Promise<{ token?: string; pendingAlerts: PendingAlert[]; lastShared?: string }> =>
      page.evaluate(`({ pendingAlerts: [], ...JSON.parse(localStorage['preview/phone']).state })`),
    stored: (): Promise<string> => page.evaluate('JSON.stringify(localStorage)'),
  };
}
