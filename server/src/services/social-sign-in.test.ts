import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/server/harness';
import { createOidcProvider } from '../identity/oidc-provider';

const server = await useServer();
const provider = server.identityProvider;

const nextStop = async (url, request?) =>
  new URL((await fetch(url, { ...request, redirect: 'manual' })).headers.get('location')!);

async function visitProvider(claims = {}, id = 'local') {
  const someone = { sub: randomUUID(), email: `${randomUUID()}@example.test`, email_verified: true };
  Object.assign(provider.claims, someone, claims);
  const app = server.visitor();
  const { url, secret } = await app.startSocialSignIn({ body: { provider: id } });
  const finish = (link, proof = secret) =>
    app.finishSocialSignIn({ body: { code: link.searchParams.get('code'), secret: proof } });
  return { url: new URL(url), callback: await nextStop(url), finish };
}

async function signInAs(claims) {
  const { callback, finish } = await visitProvider(claims);
  return (await finish(await nextStop(callback))).user;
}

test('only configured providers are offered', async () => {
  const app = server.visitor();
  expect(await app.listProviders()).toEqual({ items: [{ id: 'local', name: 'Test provider' }] });
  await expect(app.startSocialSignIn({ body: { provider: 'google' } })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('the browser returns to the app with a code that works once, and only with the secret', async () => {
  const { callback, finish } = await visitProvider({ email: 'New@Example.test' });
  const link = await nextStop(callback);
  expect(link.href).toMatch(/^http:\/\/localhost:8081\/sign-in\?code=\w+$/);

  await expect(finish(link, 'a guess')).rejects.toMatchObject({ code: 'wrong-code' });
  expect((await finish(link)).user.email).toBe('new@example.test');
  await expect(finish(link)).rejects.toMatchObject({ code: 'wrong-code' });
  expect((await nextStop(callback)).search).toBe('?error=expired');
});

test('the code lasts a minute', async () => {
  const { callback, finish } = await visitProvider();
  const link = await nextStop(callback);
  server.setTime('2027-04-06T12:01:01Z');
  await expect(finish(link)).rejects.toMatchObject({ code: 'wrong-code' });
});

test('a verified address joins its account, which is then known by issuer and subject', async () => {
  const sam = await server.signIn();
  expect((await signInAs({ sub: 'sam', email: sam.email })).id).toBe(sam.id);
  expect((await signInAs({ sub: 'sam', email: 'moved@example.test' })).id).toBe(sam.id);
});

test.each([false, 'false', undefined])('an address whose verified flag is %j is refused', async (flag) => {
  const victim = await server.signIn();
  const { callback } = await visitProvider({ email: victim.email, email_verified: flag });
  expect((await nextStop(callback)).search).toBe('?error=unverified-email');
});

test("one sign-in's answer does not finish another", async () => {
  const [mine, theirs] = [await visitProvider(), await visitProvider()];
  mine.callback.searchParams.set('code', theirs.callback.searchParams.get('code')!);
  expect((await nextStop(mine.callback)).search).toBe('?error=failed');
});

test('backing out at the provider leads back to the app', async () => {
  const { callback } = await visitProvider();
  callback.searchParams.set('error', 'access_denied');
  expect((await nextStop(callback)).search).toBe('?error=cancelled');
});

test('a form that is too large to read leads back to the app', async () => {
  const body = new URLSearchParams({ state: 'x'.repeat(200_000) });
  const link = await nextStop(`${server.url}/auth/social/callback`, { method: 'POST', body });
  expect(link.search).toBe('?error=expired');
});

test("with Apple's settings, the secret is signed and the answer comes as a form", async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const PRIVATE_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const settings = { ISSUER: provider.issuer, CLIENT_ID: 'app.zestover', TEAM_ID: 'TEAM', KEY_ID: 'KEY' };
  server.parts.identityProviders = [createOidcProvider({ id: 'apple', ...settings, PRIVATE_KEY })];
  let clientSecret = '';
  provider.service.once('beforeResponse', (_answer, request) => (clientSecret = request.body.client_secret));

  const { url, callback, finish } = await visitProvider(
    { email: 'tim@example.test', email_verified: 'true' },
    'apple',
  );
  const link = await nextStop(callback.origin + callback.pathname, {
    method: 'POST',
    body: callback.searchParams,
  });

  expect(url.searchParams.get('response_mode')).toBe('form_post');
  expect((await finish(link)).user.email).toBe('tim@example.test');
  expect(await jwtVerify(clientSecret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'app.zestover', aud: provider.issuer },
  });
});
