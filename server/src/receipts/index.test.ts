import sharp from 'sharp';
import { afterAll, expect, it, vi } from 'vitest';
import { drawReceipt } from '../../../test/photos/receipt-photo';
import { openPhoto } from '../images/photo';
import { createOcrReceiptReader } from '.';

// OCR shares the cores with every other test.
vi.setConfig({ testTimeout: 120_000 });

const reader = createOcrReceiptReader();
afterAll(() => reader.close());

const read = async (bytes) => reader.read(await openPhoto(bytes), '2025-04-06', new AbortController().signal);

it.each([0, 90, 187])('reads a photographed receipt turned by %d degrees', async (degrees) => {
  const receipt = await read(
    await sharp(await drawReceipt())
      .rotate(degrees)
      .toBuffer(),
  );
  expect(receipt).toMatchObject({ purchasedOn: '2025-04-06', currency: 'EUR', total: 14.46, addsUp: true });
  expect(receipt.lines).toMatchObject([
    { name: 'Chicken fillet', weightGrams: 500, priceEur: 6, estExpiresOn: '2025-04-09' },
    { name: 'Crème fraîche', weightGrams: 200, priceEur: 1.45 },
    { name: 'Courgettes', weightGrams: 750, priceEur: 1.87 },
    { name: 'Grated emmental', weightGrams: 200, priceEur: 2.35 },
    { name: 'Basmati rice', weightGrams: 1000, priceEur: 2.79 },
  ]);
});

it.each([
  [800, 600],
  [1, 1],
  [2, 30_000],
])('finds nothing on a blank picture of %d by %d', async (width, height) => {
  const blank = sharp({ create: { width, height, channels: 3, background: 'tan' } });
  expect((await read(await blank.png().toBuffer())).lines).toEqual([]);
});
