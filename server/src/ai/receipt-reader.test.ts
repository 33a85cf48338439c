import { afterAll, expect, test } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { createModelReceiptReader } from './receipt-reader';

const model = await startModelServer();
afterAll(model.close);

const CHICKEN = { label: 'FILET POULET 500G', price: 6, name: 'chicken breast', isFood: true };

function read(receipt) {
  model.replyWith(replies.receipt(receipt));
  const photo = { toJpeg: async () => Buffer.from('photo') };
  return createModelReceiptReader(model).read(photo, '2026-04-06', new AbortController().signal);
}

test('products are weighed, priced and dated, and a bag comes unticked', async () => {
  const reading = await read({
    store: 'Marché Vert',
    date: '03/04/2026',
    total: 6.7,
    products: [
      { label: 'POMME GALA', price: 2.3, name: 'apples', isFood: true, grams: 922 },
      { ...CHICKEN, discount: -1.8 },
      { label: 'SAC CABAS', price: 0.2, name: 'carrier bag', isFood: false },
    ],
  });
  expect(reading).toMatchObject({ store: 'Marché Vert', purchasedOn: '2026-04-03', addsUp: true });
  expect(reading.lines).toMatchObject([
    { category: 'fruit', weightGrams: 922, priceEur: 2.3, included: true },
    { category: 'meat', weightGrams: 500, priceEur: 4.2, estExpiresOn: '2026-04-06' },
    { printed: 'SAC CABAS', included: false },
  ]);
});

test('a discount that is listed as a product comes off the line above, once', async () => {
  const discount = { label: 'REMISE', price: -1.8, name: null, isFood: false };
  const { lines } = await read({ products: [CHICKEN, discount, { ...CHICKEN, discount: 1.8 }, discount] });
  expect(lines.map(({ priceEur }) => priceEur)).toEqual([4.2, 4.2]);
});

test('blanks and zeros count as not printed', async () => {
  const reading = await read({
    store: ' ',
    date: '',
    products: [{ ...CHICKEN, name: '', count: 0, grams: 0 }],
  });
  expect(reading).toMatchObject({
    store: null,
    purchasedOn: '2026-04-06',
    lines: [{ category: 'meat', weightGrams: 500 }],
  });
});

test('a price in pounds is never taken for euros', async () => {
  expect((await read({ currency: 'GBP', products: [CHICKEN] })).lines[0].priceEur).toBeNull();
  await expect(read({ currency: '£', products: [CHICKEN] })).rejects.toMatchObject({ code: 'model-failed' });
});
