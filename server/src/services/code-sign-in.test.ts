import { expect, test } from 'vitest';
import { createClient } from '../../../test/server/client';
import { tally, times, useServer } from '../../../test/server/harness';
import { createSmtpMailer } from '../mail/smtp-mailer';
import { startMailInbox } from '../../../dev/server/mail-inbox';

const server = await useServer();

async function askForCode(email) {
  const visitor = server.visitor();
  await visitor.requestCode({ body: { email } });
  const code = server.codeSentTo(email);
  const wrong = code === '000000' ? '111111' : '000000';
  return { code, wrong, enter: (code) => visitor.verifyCode({ body: { email, code } }) };
}

test('an address in any case, and a code typed with a space, reach the same account', async () => {
  const sam = await server.signIn({ email: 'sam@example.test' });
  const visitor = server.visitor();
  await visitor.requestCode({ body: { email: ' Sam@Example.TEST ' } });
  const code = server.codeSentTo('sam@example.test').replace(/^.../, '$& ');
  const { user } = await visitor.verifyCode({ body: { email: 'SAM@example.test', code } });
  expect(user).toMatchObject({ id: sam.id, isPro: false, tier: 'bronze', onboarded: false });
});

test('a code works once, even when it is entered five times at once', async () => {
  const { code, enter } = await askForCode('once@example.test');
  expect(await tally(times(5, () => enter(code)))).toEqual({ ok: 1, 'wrong-code': 4 });
});

test.each([
  [4, { ok: 1 }],
  [5, { 'wrong-code': 1 }],
])('after %i wrong guesses, the right code gives %o', async (guesses, outcome) => {
  const { code, wrong, enter } = await askForCode(`guess${guesses}@example.test`);
  expect(await tally(times(guesses, () => enter(wrong)))).toEqual({ 'wrong-code': guesses });
  expect(await tally([enter(code)])).toEqual(outcome);
});

test('a code expires after ten minutes', async () => {
  const { code, enter } = await askForCode('late@example.test');
  server.setTime('2027-04-06T12:10:01Z');
  await expect(enter(code)).rejects.toMatchObject({ code: 'wrong-code' });
});

test('an address gets five codes an hour, across two servers', async () => {
  const doors = [server.visitor(), createClient((await server.startTwin()).url)];
  const requests = times(8, (index) =>
    doors[index % 2].requestCode({ body: { email: 'eager@example.test' } }),
  );
  expect(await tally(requests)).toEqual({ ok: 5, 'rate-limited': 3 });
});

test.each([
  [
    'an IPv4 address, in either form',
    (index) => `${index % 2 ? '::ffff:' : ''}192.0.2.1`,
    '::ffff:192.0.2.2',
  ],
  ["a home's block of IPv6 addresses", (index) => `2001:db8:0:${index}::${index}`, '2001:db8:0:100::1'],
])(
  '%s gets sixty codes an hour, and its neighbour still gets one',
  async (_network, addressOf, neighbour) => {
    const askFrom = (address, index) =>
      createClient(server.url, { 'X-Forwarded-For': address }).requestCode({
        body: { email: `n${index}@example.test` },
      });
    expect(await tally(times(62, addressOf).map(askFrom))).toEqual({ ok: 60, 'rate-limited': 2 });
    expect(await tally([askFrom(neighbour, 0)])).toEqual({ ok: 1 });
  },
);

test('a mail server that is down gives an error, and no silence', async () => {
  const inbox = await startMailInbox();
  await inbox.close();
  server.parts.mailer = createSmtpMailer(inbox.url, 'hello@example.test');
  await expect(askForCode('unlucky@example.test')).rejects.toMatchObject({ code: 'unavailable' });
});

test('the database holds neither a code nor a token', async () => {
  const { token } = await server.signIn();
  const { code } = await askForCode('hashed@example.test');
  const stored = JSON.stringify([
    await server.query('TABLE sessions'),
    await server.query('TABLE sign_in_codes'),
  ]);
  for (const secret of [token, code, 'hashed@']) expect(stored).not.toContain(secret);
});

test('signing out ends the session on this phone only', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });
  await phone.signOut();
  expect(await tally([phone.getUser()])).toEqual({ 'signed-out': 1 });
  expect(await tablet.getUser()).toMatchObject({ id: phone.id });
});

test('a session lasts while it is used, and ends after half a year in a drawer', async () => {
  const [regular, absent] = [await server.signIn(), await server.signIn()];
  server.setTime('2027-08-01T12:00:00Z');
  await regular.getUser();
  server.setTime('2027-12-01T12:00:00Z');
  expect(await regular.getUser()).toMatchObject({ id: regular.id });
  await expect(absent.getUser()).rejects.toMatchObject({ code: 'signed-out' });
});
