import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@zestover/core';
import { expect, test } from 'vitest';
import { samplePhotoReader } from '../../../dev/server/sample-photo-reader';
import { plainPhoto, tally, times, useServer } from '../../../test/server/harness';

const server = await useServer();

test('a ninth of the largest photos is asked to wait, and is taken once the others are read', async () => {
  const sam = await server.signIn({ subscribed: true });
  const photo = Buffer.concat([await plainPhoto()], LIMITS.photoBytes);
  const scans = times(9, () => sam.scanDish({ photo }));
  const firstAnswer = Promise.race(scans).catch(() => undefined);
  server.parts.photoReader = {
    ...samplePhotoReader,
    readDish: () => firstAnswer.then(samplePhotoReader.readDish),
  };

  expect(await tally(scans)).toEqual({ ok: 8, unavailable: 1 });
  expect(await tally([sam.scanDish({ photo })])).toEqual({ ok: 1 });
});

test('a photo that is too large is refused while it is still on its way over a slow line', async () => {
  const headers = {
    Authorization: `Bearer ${(await server.signIn()).token}`,
    'Content-Type': 'multipart/form-data; boundary=photo',
    'Content-Length': 2 * LIMITS.photoBytes,
  };
  const upload = request(`${server.url}/fridge-scans`, { method: 'POST', headers });
  upload.write('--photo');
  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({
    code: 'too-large',
    message: expect.stringContaining('15 MB'),
  });
  upload.destroy();
});
