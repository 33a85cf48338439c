import { NO_FOOD_FOUND } from '@zestover/core';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { plainPhoto, tally, times, useServer } from '../../../test/server/harness';
import { createModelPhotoReader } from '../ai';

const model = await startModelServer();
const server = await useServer({ parts: { photoReader: createModelPhotoReader(model) } });
const photo = await plainPhoto();
afterAll(model.close);
beforeEach(() => model.replyWith(replies.fridge('milk', 'eggs')));

const PATIENT = { timeout: 20_000 };
const scanTimes = (cook, count) => tally(times(count, () => cook.scanFridge({ photo })));
const scansLeft = async (cook) => (await cook.getUsage()).fridgeScansLeft;

test('20 parallel scans by a free user, through two servers, admit exactly 2', async () => {
  const sam = await server.signIn();
  const phones = [sam, sam.on(await server.startTwin())];
  model.replyWith(replies.after(100, replies.fridge('milk')));
  expect(await tally(times(20, (index) => phones[index % 2].scanFridge({ photo })))).toEqual({
    ok: 2,
    'quota-used': 18,
  });
  expect(model.requests).toHaveLength(2);
  expect(await sam.getUsage()).toMatchObject({ fridgeScans: 2, fridgeScansLeft: 0, dishScansLeft: 2 });
});

test('a subscriber has 5 fridge scans and unlimited dishes, in grace too, until the plan lapses', async () => {
  const sam = await server.signIn({ subscribed: true });
  await server.billingFor(sam.id).setState('grace');
  expect(await scanTimes(sam, 6)).toEqual({ ok: 5, 'quota-used': 1 });
  model.replyWith(replies.dish('Rice', { rice: 200 }));
  expect(await tally(times(4, () => sam.scanDish({ photo })))).toEqual({ ok: 4 });

  await server.billingFor(sam.id).setState('expired');
  await expect(sam.scanDish({ photo })).rejects.toMatchObject({ code: 'quota-used' });
});

test('after two scans at 23:50 in Paris, a third at 00:10 is allowed', async () => {
  const sam = await server.signIn({ timeZone: 'Europe/Paris' });
  server.setTime('2027-04-06T23:50:00+02:00');
  expect(await scanTimes(sam, 3)).toEqual({ ok: 2, 'quota-used': 1 });
  expect((await sam.getUsage()).resetsAt).toBe('2027-04-06T22:00:00.000Z');
  server.setTime('2027-04-07T00:10:00+02:00');
  expect(await scanTimes(sam, 1)).toEqual({ ok: 1 });
});

test("changing zone, east or west, yields no extra day's scans", async () => {
  const sam = await server.signIn({ timeZone: 'Europe/Paris' });
  await scanTimes(sam, 2);
  await sam.changeUser({ body: { timeZone: 'Pacific/Kiritimati' } });
  expect(await scansLeft(sam)).toBe(0);

  await sam.changeUser({ body: { timeZone: 'Europe/Paris' } });
  server.setTime('2027-04-07T00:10:00+02:00');
  expect(await scanTimes(sam, 2)).toEqual({ ok: 2 });
  await sam.changeUser({ body: { timeZone: 'Europe/London' } });
  expect(await scansLeft(sam)).toBe(0);
  server.setTime('2027-04-07T00:10:00+01:00');
  expect(await sam.getUsage()).toMatchObject({ fridgeScansLeft: 0, resetsAt: '2027-04-07T23:00:00.000Z' });
});

test('an answer in a code fence is read, and the fridge photo is not kept', async () => {
  const sam = await server.signIn();
  model.replyWith(replies.text('```json\n{"foods": ["milk"]}\n```'));
  expect((await sam.scanFridge({ photo })).ingredients).toMatchObject([
    { name: expect.stringMatching(/milk/i) },
  ]);
  expect((await sam.exportUser()).photos).toEqual([]);
});

test.each([
  ['an answer cut short', replies.text('{"foods": [{"name": "mi', 'length'), { code: 'model-failed' }],
  ['an empty answer', replies.text(null), { code: 'model-failed' }],
  ['a model that fails', replies.failure(429), { code: 'model-failed' }],
  ['a model that hangs', replies.hang(), { code: 'timeout' }],
  ['a photo with no food', replies.fridge(), { code: 'no-food-found', message: NO_FOOD_FOUND }],
])('%s costs no scan', async (_fault, reply, refusal) => {
  const sam = await server.signIn();
  if (refusal.code === 'timeout') server.parts.deadlineMs = 300;
  model.replyWith(reply);
  await expect(sam.scanFridge({ photo })).rejects.toMatchObject(refusal);
  expect(await scansLeft(sam)).toBe(2);
});

test.each([
  ['a file that is no image', () => Buffer.from('milk, eggs'), 'not-an-image'],
  ['a file over 15 MB', () => Buffer.alloc(16 * 2 ** 20), 'too-large'],
  ['a request with no file', () => undefined, 'invalid'],
])('%s costs no scan', async (_fault, file, code) => {
  const sam = await server.signIn();
  await expect(sam.scanFridge({ photo: file() })).rejects.toMatchObject({ code });
  expect(await scansLeft(sam)).toBe(2);
});

async function scanThatHangs(cook) {
  const cancel = new AbortController();
  model.replyWith(replies.hang());
  cook.scanFridge({ photo, signal: cancel.signal }).catch(() => undefined);
  await expect.poll(() => model.requests.length, PATIENT).toBe(1);
  expect(await scansLeft(cook)).toBe(1);
  return cancel;
}

test('Cancel gives the scan back', async () => {
  const sam = await server.signIn();
  (await scanThatHangs(sam)).abort();
  await expect.poll(() => scansLeft(sam), PATIENT).toBe(2);
});

test('a scan that nobody gives back, as after a crash, frees itself', async () => {
  const sam = await server.signIn();
  const scan = await scanThatHangs(sam);
  server.setTime('2027-04-06T12:00:35Z');
  expect(await scansLeft(sam)).toBe(2);
  scan.abort();
});

test("the day's last scan, sent again after a lost reply, is answered and not charged", async () => {
  const sam = await server.signIn();
  await sam.scanFridge({ photo });
  const first = await sam.scanFridge({ photo, key: 'last' });
  expect(await sam.scanFridge({ photo, key: 'last' })).toEqual(first);
  expect(model.requests).toHaveLength(2);
});

test('a server with no vision model says so before any photo is taken', async () => {
  const sam = await server.signIn();
  server.parts.photoReader = undefined;
  expect((await sam.getUsage()).readsPhotos).toBe(false);
  await expect(sam.scanDish({ photo })).rejects.toMatchObject({ code: 'no-model' });
});

test('a dish is scored, follows a corrected portion, and is deleted with its photo', async () => {
  const sam = await server.signIn();
  model.replyWith(replies.dish('Broccoli', { broccoli: 200 }));
  const sideways = await sharp(photo).withMetadata({ orientation: 6 }).toBuffer();
  const params = await sam.scanDish({ photo: sideways });
  expect((await sam.listDishScans()).items).toEqual([params]);

  const kept = await sharp(await (await sam.send('getPhoto', { params })).arrayBuffer()).metadata();
  expect([kept.width, kept.height, kept.exif]).toEqual([240, 320, undefined]);

  const doubled = await sam.changeDishScan({
    params,
    body: { components: [{ name: 'broccoli', grams: 400 }] },
  });
  expect(doubled.kcal / params.kcal).toBeCloseTo(2, 1);

  await sam.deleteDishScan({ params });
  expect(await tally([sam.getDishScan({ params }), sam.getPhoto({ params })])).toEqual({ 'not-found': 2 });
});
