import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { addDays } from '@zestover/core';
import { createModelPhotoReader, createModelRecipeWriter } from '../../server/src/ai';
import { createLog } from '../../server/src/log';
import { startModelServer } from '../model-server';
import { startPreview, type Cook, type Opening, type Preview } from '../preview/start-preview';
import { holdPhone, type Phone } from '../preview/phone';

export { expect };

/** Every test starts on this Tuesday, at noon in Paris. */
export const TODAY = '2027-04-06';
const NOON = `${TODAY}T12:00:00+02:00`;
/** A busy machine must not pass for a model that hangs. */
const PATIENT_DEADLINE_MS = 120_000;

export const inDays = (days: number) => addDays(TODAY, days);

interface Fixtures {
  preview: Preview;
  /** Takes over recipes and food photos, and answers as the test tells it to. */
  model: Awaited<ReturnType<typeof startModelServer>>;
  openPhone(cook?: Cook, options?: Opening & BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures, { workerPreview: Preview }>({
  workerPreview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const parts = { log: createLog('silent'), deadlineMs: PATIENT_DEADLINE_MS };
      const preview = await startPreview(process.env.PREVIEW_BUILD!, { parts });
      await use(preview);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  async preview({ workerPreview }, use) {
    const parts = { ...workerPreview.parts };
    workerPreview.setTime(NOON);
    await use(workerPreview);
    Object.assign(workerPreview.parts, parts);
  },

  async model({ preview }, use) {
    const model = await startModelServer();
    preview.parts.recipeWriter = createModelRecipeWriter(model);
    preview.parts.photoReader = createModelPhotoReader(model);
    await use(model);
    await model.close();
  },

  async openPhone({ browser, preview }, use) {
    const phones: Phone[] = [];
    await use(async (cook, { path, alertPermission, ...options } = {}) => {
      const phone = await holdPhone(await (await browser.newContext(options)).newPage(), preview);
      phones.push(phone);
      await preview.open(phone.page, cook, { path, alertPermission });
      return phone;
    });
    const faults = phones.flatMap((phone) => phone.faults);
    for (const { page } of phones) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(faults, 'console errors, warnings and requests to other hosts').toEqual([]);
  },
});
