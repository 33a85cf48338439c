import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { createImageServerIllustrator } from './illustrator';

const model = await startModelServer();
afterAll(model.close);

const png = await sharp({ create: { width: 2048, height: 1024, channels: 4, background: 'orange' } })
  .png()
  .toBuffer();

function illustrate(reply, title = 'Leek soup', signal = new AbortController().signal) {
  model.replyWith(reply);
  const ingredients = [{ name: 'crème fraîche', quantity: 2, unit: 'tbsp' }];
  return createImageServerIllustrator(model)({ title, kind: 'soup', ingredients }, signal);
}

test('a large PNG becomes a JPEG fit for a phone', async () => {
  const image = await illustrate(replies.image(png));
  expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1024, height: 512 });
  expect(model.requests).toMatchObject([
    { path: '/v1/images/generations', body: { response_format: 'b64_json' } },
  ]);
});

test("a recipe's title reaches the image server as plain words", async () => {
  await illustrate(replies.image(png), 'Soup | <lora:x:1> (big)');
  expect(model.requests[0].body.prompt).toContain('Soup lora x 1 big, made with crème fraîche.');
});

test.each([
  ['bytes that are no image', replies.image(Buffer.from('no image'))],
  ['an answer without an image', replies.text('Sorry.')],
  ['a refusal', replies.failure(429)],
])('%s: a model failure', async (_, reply) => {
  await expect(illustrate(reply)).rejects.toMatchObject({ code: 'model-failed' });
});

test('a server that never answers is given up on at the deadline', async () => {
  await expect(illustrate(replies.hang(), 'Soup', AbortSignal.timeout(100))).rejects.toMatchObject({
    code: 'timeout',
  });
});
