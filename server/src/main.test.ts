import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMailInbox } from '../../dev/server/mail-inbox';
import { replies, startModelServer } from '../../test/model-server';
import { drawReceipt } from '../../test/photos/receipt-photo';
import { createClient } from '../../test/server/client';
import { createDatabase } from '../../test/server/databases';

const BUILT = join(import.meta.dirname, '../dist/main.js');
const [database, inbox] = await Promise.all([createDatabase(), startMailInbox()]);
const REQUIRED = {
  DATABASE_URL: database.url,
  PUBLIC_URL: 'https://zestover.example.test',
  SMTP_URL: inbox.url,
  MAIL_FROM: 'hello@example.test',
};

beforeAll(async () => {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', join(import.meta.dirname, '../build.ts')]);
});
afterAll(() => Promise.all([database.drop(), inbox.close()]));

function run(settings = {}) {
  const { PGUSER, PGPASSWORD, PGPORT } = process.env;
  const env = { PGUSER, PGPASSWORD, PGPORT, ...REQUIRED, HOST: '127.0.0.1', PORT: '0', ...settings };
  const child = spawn(process.execPath, [BUILT], { env });
  onTestFinished(() => void child.kill());
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], said]) => ({
    code,
    said,
  }));
  return { child, ended };
}

async function runAndSignIn(email, settings?) {
  const { child, ended } = run(settings);
  const [ready] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    ended.then(({ said }) => Promise.reject(new Error(said))),
  ]);
  const url = `http://127.0.0.1:${JSON.parse(ready).listening.port}`;
  await createClient(url).requestCode({ body: { email } });
  const { token } = await createClient(url).verifyCode({ body: { email, code: inbox.mail[0].code } });
  return { child, ended, url, cook: createClient(url, { Authorization: `Bearer ${token}` }) };
}

test('the built server goes from an empty database to a cooked dinner, with no stand-in', async () => {
  const { url, cook } = await runAndSignIn('pro@zestover.test');
  expect(await cook.getUser()).toMatchObject({ isPro: false, subscription: null, onboarded: false });
  await cook.changeUser({ body: { preferences: { allergies: ['peanut'] } } });
  const { id, name } = await cook.addItem({
    body: { name: 'chicken breast', quantity: 250, unit: 'g', pricePaidEur: 3 },
  });
  const { items } = await cook.suggestRecipes({ body: { ingredients: [{ name, fridgeItemId: id }] } });
  await cook.cookRecipe({ params: items[0] });
  expect(await cook.getImpact()).toMatchObject({ savedKg: 0.25, savedEur: 3, meals: 1 });

  const { code } = await cook.shareRecipe({ params: items[0] });
  const paths = [`/r/${code}`, '/covers/lime.png', '/fonts/400-normal.woff2', '/openapi.json', '/dev/status'];
  expect(await Promise.all(paths.map(async (path) => (await fetch(url + path)).status))).toEqual([
    200, 200, 200, 200, 404,
  ]);
  expect((await cook.getUsage()).readsPhotos).toBe(false);
  expect(await readFile(BUILT, 'utf8')).not.toMatch(/zestover\.test|dev\.subscriptions|samplePhotoReader/);
});

test('the built server finds its OCR worker', async () => {
  const { cook } = await runAndSignIn('shopper@example.test');
  const { lines } = await cook.scanReceipt({ photo: await drawReceipt() });
  expect(lines[0]).toMatchObject({ category: 'meat', priceEur: 6 });
}, 60_000);

test('SIGTERM hangs up on unused connections and lets a request finish, and then the process ends', async () => {
  const model = await startModelServer();
  onTestFinished(model.close);
  const { child, ended, url, cook } = await runAndSignIn('sam@example.test', {
    AI_BASE_URL: model.baseUrl,
    AI_TEXT_MODEL: model.model,
  });
  const unused = connect(Number(new URL(url).port), '127.0.0.1').resume();
  model.replyWith(async (response) => {
    child.kill('SIGTERM');
    await once(unused, 'close');
    replies.recipes({ title: 'One' }, { title: 'Two' })(response);
  });
  expect((await cook.suggestRecipes({ body: { ingredients: [{ name: 'rice' }] } })).items).toHaveLength(2);
  expect(await ended).toEqual({ code: 0, said: '' });
});

test.each([
  ['a busy port', { PORT: new URL(inbox.url).port }, /^Port \d+ is in use: .*set PORT to another\.\n$/],
  [
    'a missing database',
    { DATABASE_URL: database.url.replace('_test_', '_gone_') },
    /^Cannot open .*set DATABASE_URL.*\n$/,
  ],
])('%s gets one sentence that says what to do', async (_fault, settings, sentence) => {
  expect(await run(settings).ended).toEqual({ code: 1, said: expect.stringMatching(sentence) });
});
