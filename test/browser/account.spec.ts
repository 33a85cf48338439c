import { json } from 'node:stream/consumers';
import type { Preview } from '../preview/start-preview';
import { createClient } from '../server/client';
import { expect, test } from './fixtures';
import { allergicTo, CHICKEN, fridgeOf, PESTO_PASTA, stock } from './kitchen';
import type { Phone } from '../preview/phone';

async function askForCode(phone: Phone, preview: Preview, email: string) {
  await phone.field('E-mail').fill(email);
  await phone.tap('Send me a code');
  await expect(phone.field('Code')).toBeVisible();
  return preview.mail.find(({ to }) => to === email.trim().toLowerCase())!.code;
}

async function enterCode(phone: Phone, code: string) {
  await phone.field('Code').fill(code);
  await phone.tap('Sign in');
}

test('a newcomer signs in with an e-mailed code and answers the wizard', async ({ preview, openPhone }) => {
  const phone = await openPhone();
  await phone.field('E-mail').fill('noor');
  await phone.tap('Send me a code');
  await expect(phone.page.getByRole('alert')).toContainText(/address/);
  const code = await askForCode(phone, preview, 'Noor@Example.test ');
  phone.allowRefusal('wrong-code');
  await enterCode(phone, code === '000000' ? '111111' : '000000');
  await expect(phone.page.getByRole('alert')).toContainText(/code/);
  await enterCode(phone, code);

  await phone.checkbox('Vegetarian').click();
  await phone.tap('Next');
  await phone.checkbox('Sesame').click();
  await phone.checkbox('Lactose').click();
  await phone.field('Another allergy').fill('Kiwi');
  await phone.tap('Next');
  await phone.radio('Lose weight').click();
  await phone.tap('Servings: more');
  await phone.tap('Open my fridge');
  await expect(phone.text('Your fridge is empty')).toBeVisible();

  const cook = createClient(preview.url, { Authorization: `Bearer ${(await phone.system()).token}` });
  await expect
    .poll(() => cook.getUser())
    .toMatchObject({
      timeZone: 'Europe/Paris',
      preferences: {
        diets: ['vegetarian'],
        allergies: ['sesame', 'kiwi'],
        intolerances: ['lactose'],
        goal: 'lose',
        servings: 3,
      },
    });
  await phone.restart();
  await expect(phone.heading('My fridge')).toBeVisible();
});

/** The app reads everything soon after it starts, and a session that ended meanwhile would meet those reads. */
async function waitForFirstReads(phone: Phone) {
  for (const name of ['fridge', 'usage', 'impact', 'community', 'recipes', 'week', 'shopping', 'dishScans'])
    await expect.poll(phone.stored).toContain(`/${name}/`);
}

test('a session that has ended returns to sign-in, and the edit that met it is kept', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await expect(phone.text('Your fridge is empty')).toBeVisible();
  await phone.tap('Add manually');
  await phone.field('Name').fill('Leeks');
  await waitForFirstReads(phone);
  await cook.signOut();
  phone.allowRefusal('signed-out');
  await phone.tap('Add to fridge');
  await expect(phone.text('Your session has ended')).toBeVisible();

  await enterCode(phone, await askForCode(phone, preview, cook.email));
  await expect(phone.rows).toHaveText([/Leeks/]);
  await expect.poll(fridgeOf(await preview.signIn({ email: cook.email }))).toMatchObject([{ name: 'Leeks' }]);
});

test('social sign-in refuses an unverified address, and lets a verified one into its fridge', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, CHICKEN);
  const { claims, issuer } = preview.identityProvider;
  const phone = await openPhone();
  phone.allowHost(issuer);

  Object.assign(claims, { sub: cook.id, email: cook.email, email_verified: false });
  await phone.tap('Continue with Test provider');
  await expect(phone.page.getByRole('alert')).toContainText(/verif|confirm/);

  claims.email_verified = true;
  await phone.tap('Continue with Test provider');
  await expect(phone.row('Chicken breast')).toBeVisible();
});

test('a share link survives sign-in and the wizard, and warns of an allergy before Adopt', async ({
  preview,
  openPhone,
}) => {
  const sharer = await preview.signIn();
  const { id } = await sharer.addRecipe({ body: PESTO_PASTA });
  const { code } = await sharer.shareRecipe({ params: { id } });

  const phone = await openPhone(undefined, { path: `/r/${code}` });
  await expect.poll(phone.stored).toContain(code);
  await phone.restart();
  await enterCode(phone, await askForCode(phone, preview, `friend-of-${sharer.email}`));
  await phone.tap('Next');
  await phone.checkbox('Tree nuts').click();
  await phone.tap('Next');
  await phone.tap('Open my fridge');

  await expect(phone.heading('Green pasta')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('Pesto (Tree nuts)');
  await phone.tap('Adopt');
  await expect(phone.text('Pesto (Tree nuts)')).toBeVisible();
  await phone.tap('Cancel');
  expect((await sharer.getUser()).points).toBe(0);
  await phone.tap('Adopt');
  await phone.tap('Adopt anyway');
  await expect(phone.checkbox('Favourite')).toBeChecked();
  expect((await sharer.getUser()).points).toBe(10);
});

async function expectNothingLeftOn(phone: Phone) {
  await expect(phone.field('E-mail')).toBeVisible();
  await expect.poll(phone.system).toMatchObject({ token: null, pendingAlerts: [] });
  await expect.poll(phone.stored).not.toMatch(/chicken|sesame|example\.test/i);
}

test('signing out warns of unsent edits, ends the session and leaves nothing on the phone', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn(allergicTo('sesame'));
  await stock(cook, CHICKEN);
  const phone = await openPhone(cook);
  await expect.poll(phone.system).toHaveProperty('pendingAlerts.0');
  await phone.openTab('Profile');
  await phone.loseSignal();
  await phone.radio('3 days').click();
  await phone.tap('Sign out');
  await expect(phone.text('1 change has not synced yet')).toBeVisible();
  await phone.tap('Cancel');
  await phone.regainSignal();
  await expect.poll(() => cook.getUser()).toMatchObject({ alertLeadDays: 3 });

  // A read can still be on its way when the session ends.
  phone.allowRefusal('signed-out');
  await phone.tap('Sign out');
  await expect(phone.heading('Sign out?')).toBeVisible();
  await phone.tap('Sign out');
  await expectNothingLeftOn(phone);
  await expect.poll(async () => (await cook.send('getUser')).status).toBe(401);
});

test('a cook exports their data, then deletes the account', async ({ preview, openPhone }) => {
  const cook = await preview.signIn(allergicTo('sesame'));
  await stock(cook, CHICKEN);
  const phone = await openPhone(cook);
  await expect.poll(phone.system).toHaveProperty('pendingAlerts.0');
  await phone.openTab('Profile');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Export my data/)]);
  expect(await json(await download.createReadStream())).toMatchObject({
    user: { email: cook.email, ...allergicTo('sesame') },
    fridgeItems: [CHICKEN],
  });

  await waitForFirstReads(phone);
  await phone.tap('Delete account');
  await expect(phone.text('This does not cancel a store subscription')).toBeVisible();
  await phone.tap('Delete for good');
  await expectNothingLeftOn(phone);
  expect((await preview.signIn({ email: cook.email })).id).not.toBe(cook.id);
});

test('an account deleted on another phone leaves nothing on this one', async ({ preview, openPhone }) => {
  const cook = await preview.signIn(allergicTo('sesame'));
  await stock(cook, CHICKEN);
  const phone = await openPhone(cook);
  await expect.poll(phone.system).toHaveProperty('pendingAlerts.0');
  await waitForFirstReads(phone);
  phone.allowRefusal('signed-out');
  await (await preview.signIn({ email: cook.email })).deleteUser();
  await phone.page.reload();
  await expect(phone.text('This account has been deleted.')).toBeVisible();
  await expectNothingLeftOn(phone);
});
