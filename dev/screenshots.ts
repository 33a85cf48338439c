import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { drawReceipt } from '../test/photos/receipt-photo';
import { buildPreview } from '../test/preview/build';
import { launchOptions, PHONE } from '../test/preview/chromium';
import { holdPhone } from '../test/preview/phone';
import { startPreview, type Preview } from '../test/preview/start-preview';

const BUILD = fileURLToPath(new URL('dist', import.meta.url));
const STRIP = fileURLToPath(new URL('../docs/screenshots/zestover.png', import.meta.url));
/** Late in a month, so that the chart's last bar is a full one. */
const EVENING = '2027-04-27T18:00:00+02:00';
const MARGIN = 20;
const BEZEL = 6;
const CORNER = 26;

async function takeScreens(page: Page, preview: Preview): Promise<Buffer[]> {
  const phone = await holdPhone(page, preview);
  const screens: Buffer[] = [];

  async function shoot(text: string, recipeImages = 0) {
    await phone.text(text).first().waitFor();
    if (recipeImages > 0)
      await phone
        .part('framed-image')
        .locator('img')
        .nth(recipeImages - 1)
        .waitFor();
    await page.waitForFunction('[...document.images].every((image) => image.complete)');
    await page.mouse.move(0, 0);
    screens.push(await page.screenshot({ animations: 'disabled' }));
  }

  await preview.open(page, await preview.signIn({ email: 'pro@zestover.test' }));
  await shoot('Salmon');

  await phone.tap('Scan receipt');
  await phone.chooseFromGallery(await drawReceipt());
  await shoot('Add ticked to fridge');
  await phone.tap('Back');

  await phone.tap('Finish soon');
  await phone.part('recipe-card').first().click();
  await shoot('Per serving', 1);
  await phone.tap('Back');
  await phone.heading('Two ideas').waitFor();
  await phone.tap('Back');

  await phone.openTab('Cook');
  await phone.tap(/^Weekly menu/);
  await shoot('Rescues', 7);
  await phone.tap('Back');

  await phone.openTab('Impact');
  await shoot('Month by month');
  return screens;
}

function sideBySide(screens: Buffer[]): Buffer {
  const { width, height } = PHONE.viewport;
  const step = width + 2 * MARGIN;
  const outline = `width="${width}" height="${height}" rx="${CORNER}"`;
  const phones = screens.map(
    (screen, place) => `<g transform="translate(${MARGIN + place * step} ${MARGIN})">
      <rect ${outline} stroke="#2A2D2F" stroke-width="${2 * BEZEL}"/>
      <image ${outline} clip-path="url(#screen)" href="data:image/png;base64,${screen.toString('base64')}"/>
    </g>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg"
      width="${screens.length * step}" height="${height + 2 * MARGIN}">
    <clipPath id="screen"><rect ${outline}/></clipPath>${phones.join('')}
  </svg>`);
}

const build = await buildPreview(BUILD);
const browser = await chromium.launch(launchOptions());
const preview = await startPreview(build, { testLogins: true, at: EVENING });
try {
  const screens = await takeScreens(await browser.newPage(PHONE), preview);
  await mkdir(dirname(STRIP), { recursive: true });
  await sharp(sideBySide(screens)).png({ palette: true, dither: 0.5 }).toFile(STRIP);
  console.log(`Wrote ${STRIP}`);
} finally {
  await browser.close();
  await preview.stop();
}
