import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../test/server/client';
import { createDatabase } from '../../test/server/databases';
import { startDevServer } from './start-dev-server';

async function signIn({ url }, email) {
  await createClient(url).requestCode({ body: { email } });
  const { mail } = await (await fetch(`${url}/dev/status`)).json();
  const { token } = await createClient(url).verifyCode({ body: { email, code: mail[0].code } });
  const headers = { Authorization: `Bearer ${token}` };
  const billing = async (path, body?) =>
    (
      await fetch(`${url}/dev/billing/${path}`, {
        method: body && 'POST',
        headers,
        body: JSON.stringify(body),
      })
    ).json();
  return { ...createClient(url, headers), billing };
}

test('the dev server makes its database, seeds the logins once and remembers a purchase', async () => {
  const database = await createDatabase();
  await database.drop();
  const start = () => startDevServer({ environment: { DATABASE_URL: database.url, PORT: '0' } });
  let server = await start();
  onTestFinished(() => server.stop().then(database.drop));

  const free = await signIn(server, 'free@zestover.test');
  const fridge = await free.listItems();
  expect(fridge.items.length).toBeGreaterThan(5);
  expect((await free.getImpact()).months.length).toBeGreaterThan(2);
  expect(await free.billing('status')).toBeNull();
  expect(await free.billing('plans')).toMatchObject([{ plan: 'monthly' }, { plan: 'yearly' }]);
  expect(await (await signIn(server, 'pro@zestover.test')).getUser()).toMatchObject({
    isPro: true,
    onboarded: true,
  });
  await free.billing('purchase', { plan: 'yearly' });

  await server.stop();
  server = await start();
  const again = await signIn(server, 'free@zestover.test');
  expect(await again.listItems()).toEqual(fridge);
  expect(await again.billing('restore', {})).toMatchObject({ plan: 'yearly', status: 'active' });
  for (const [status, isPro] of Object.entries({ grace: true, expired: false, active: true, none: false })) {
    await again.billing('state', { status });
    expect((await again.getUser()).isPro, status).toBe(isPro);
  }

  const allowedFor = async (origin) =>
    (await fetch(`${server.url}/dev/status`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowedFor('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowedFor('http://localhost.example.test')).toBeNull();
});
