import { dishChangeSchema, findFood, fridgeScanSchema } from '@zestover/core';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { openPhoto } from '../images/photo';
import { createModelPhotoReader } from './photo-reader';

const model = await startModelServer();
afterAll(model.close);

const reader = createModelPhotoReader(model);
const { signal } = new AbortController();
const anyPhoto = { toJpeg: async () => Buffer.from('photo') };

describe('a fridge photo', () => {
  async function chipsFor(...foods) {
    model.replyWith(replies.fridge(...foods));
    return fridgeScanSchema.parse({ ingredients: await reader.readFridge(anyPhoto, signal) }).ingredients;
  }
  const namesFor = async (...foods) => (await chipsFor(...foods)).map(({ name }) => name);

  test('reaches the model upright, shrunk and without its position', async () => {
    const sideways = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'red' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    model.replyWith(replies.fridge('milk'));
    await reader.readFridge(await openPhoto(sideways), signal);

    const { url } = model.requests[0].body.messages[0].content[0].image_url;
    const sent = await sharp(Buffer.from(url.split(',')[1], 'base64')).metadata();
    expect(sent.height).toBeGreaterThan(sent.width);
    expect(sent.width * sent.height).toBeLessThan(1_000_000);
    expect(sent.exif).toBeUndefined();
  });

  test('gives one chip for each food, and none for household goods or vague words', async () => {
    expect(
      await namesFor('tomato', '3 Tomatoes', 'cling film', 'Condiments', 'zorblax', 'Zorblax', '...'),
    ).toEqual(['tomato', 'zorblax']);
  });

  test('keeps walnut bread apart from bread', async () => {
    expect(await namesFor('bread', 'walnut bread')).toEqual(['bread', 'walnut bread']);
  });

  test('counts eggs and apples, and takes milk and berries by the pack', async () => {
    expect(
      await chipsFor('4 eggs', 'apple', '2 cartons of milk', '40 blueberries', '5000 lemon', '750 g mince'),
    ).toEqual([
      { name: 'eggs', quantity: 4, unit: 'pcs' },
      { name: 'apple', quantity: 1, unit: 'pcs' },
      { name: 'milk', quantity: 2, unit: 'l' },
      { name: 'blueberries', ...findFood('blueberries')!.pack },
      { name: 'lemon', quantity: 30, unit: 'pcs' },
      { name: 'mince', quantity: 750, unit: 'g' },
    ]);
  });

  test('with no food in it gives no chips', async () => {
    expect(await chipsFor()).toEqual([]);
  });
});

describe('a dish photo', () => {
  test('gives each food once, in a portion that fits on a plate', async () => {
    model.replyWith(
      replies.dish('Salmon and rice', { salmon: 140, Salmon: 140, rice: 90_000, dill: 0, napkin: 5 }),
    );
    expect(await reader.readDish(anyPhoto, signal)).toMatchObject({
      title: 'Salmon and rice',
      components: [
        { name: 'salmon', grams: 140 },
        { name: 'rice', grams: 1500 },
      ],
    });
  });

  test.each([
    { kcal: 1200, proteinG: 10, carbsG: 10, fatG: 10 },
    { kcal: 100, proteinG: 100, carbsG: 100, fatG: 100 },
  ])('keeps the food and drops an impossible estimate: %o', async (per100g) => {
    model.replyWith(replies.dish('Zorblax', { zorblax: 200 }, per100g));
    const { components } = dishChangeSchema.parse(await reader.readDish(anyPhoto, signal));
    expect(components).toEqual([{ name: 'zorblax', grams: 200 }]);
  });

  test('with no food and no title is no failure', async () => {
    model.replyWith(replies.dish('', {}));
    expect((await reader.readDish(anyPhoto, signal)).components).toEqual([]);
  });
});
