import { randomUUID } from 'node:crypto';
import { ROUTES, type Route, type RouteName } from '@zestover/core';
import { expect, test } from 'vitest';
import { TODAY } from '../server/harness';
import { refusalOf, type ServerUnderTest } from './servers';

async function followToApp(url: string): Promise<URL> {
  if (url.includes('/sign-in?')) return new URL(url);
  return followToApp((await fetch(url, { redirect: 'manual' })).headers.get('location')!);
}

export function accountContract({ visitor, signIn, codeSentTo }: ServerUnderTest) {
  test('a code signs in once, and a wrong one never', async () => {
    const [app, email] = [visitor(), `${randomUUID()}@example.test`];
    expect(await app.getHealth()).toEqual({ status: 'ok' });
    await app.requestCode({ body: { email: email.toUpperCase() } });
    const code = codeSentTo(email);
    const wrong = code === '111111' ? '222222' : '111111';
    expect(await refusalOf(app.verifyCode({ body: { email, code: wrong } }))).toBe('wrong-code');
    const { user } = await app.verifyCode({ body: { email, code } });
    expect(user).toMatchObject({ email, isPro: false, tier: 'bronze', onboarded: false, alertLeadDays: 1 });
    expect(await refusalOf(app.verifyCode({ body: { email, code } }))).toBe('wrong-code');
  });

  test('a social sign-in needs the secret that it began with', async () => {
    const app = visitor();
    const [provider] = (await app.listProviders()).items;
    const { url, secret } = await app.startSocialSignIn({ body: { provider: provider!.id } });
    const code = (await followToApp(url)).searchParams.get('code')!;
    expect(await refusalOf(app.finishSocialSignIn({ body: { code, secret: 'a guess' } }))).toBe('wrong-code');
    expect((await app.finishSocialSignIn({ body: { code, secret } })).user.email).toBe(
      'social@zestover.test',
    );
  });

  test('after signing out, every private route answers 401', async () => {
    const cook = await signIn();
    await cook.signOut();
    const params = { id: randomUUID(), code: 'code', date: TODAY };
    for (const [name, route] of Object.entries<Route>(ROUTES)) {
      if (!route.open) expect((await cook.send(name as RouteName, { params })).status, name).toBe(401);
    }
  });

  test('restrictions are added and removed one at a time', async () => {
    const cook = await signIn();
    await cook.changeUser({ body: { addTerms: { allergies: ['peanut', 'egg'] }, alertLeadDays: 3 } });
    await cook.changeUser({ body: { addTerms: { diets: ['vegan'] }, removeTerms: { allergies: ['egg'] } } });
    expect(await cook.getUser()).toMatchObject({
      alertLeadDays: 3,
      preferences: { allergies: ['peanut'], diets: ['vegan'] },
    });
    expect(await refusalOf(cook.changeUser({ body: { alertLeadDays: 4 } }))).toBe('invalid');
  });

  test('the user can be sent back as it was read, and that never reopens the wizard', async () => {
    const cook = await signIn();
    const asRead = await cook.getUser();
    await cook.changeUser({ body: { onboarded: true } });
    expect(await cook.changeUser({ body: { ...asRead, alertLeadDays: 2 } })).toMatchObject({
      alertLeadDays: 2,
      onboarded: true,
    });
  });

  test('a removal that is sent again does not erase an allergy that was added back meanwhile', async () => {
    const cook = await signIn();
    const peanut = { allergies: ['peanut'] };
    const removal = { body: { removeTerms: peanut }, key: randomUUID() };
    await cook.changeUser(removal);
    await cook.changeUser({ body: { addTerms: peanut } });
    expect(await cook.changeUser(removal)).toMatchObject({ preferences: peanut });
  });

  test('the export holds the fridge, and its link works once', async () => {
    const cook = await signIn();
    const item = await cook.addItem({ body: { name: 'Leeks' } });
    const exported = await cook.exportUser();
    expect(exported).toMatchObject({ user: { email: cook.email }, fridgeItems: [item] });
    const params = { code: (await cook.linkToExport()).url.split('/').at(-1)! };
    expect(await visitor().downloadExport({ params })).toEqual(exported);
    expect(await refusalOf(visitor().downloadExport({ params }))).toBe('not-found');
  });

  test('a deleted account is signed out on every phone, and starts again empty', async () => {
    const cook = await signIn();
    const otherPhone = await signIn(cook);
    await cook.addItem({ body: { name: 'Leeks' } });
    await cook.deleteUser();
    expect(await refusalOf(otherPhone.getUser())).toBe('signed-out');
    expect(await (await signIn(cook)).listItems()).toEqual({ items: [] });
  });

  test('only a phone that was still signed in is told that the account was deleted', async () => {
    const cook = await signIn();
    const [signedIn, signedOut] = [await signIn(cook), await signIn(cook)];
    await signedOut.signOut();
    await cook.deleteUser();
    await signIn(cook);
    expect(await (await signedIn.send('listItems')).json()).toMatchObject({ accountDeleted: true });
    expect(await (await signedOut.send('listItems')).json()).not.toHaveProperty('accountDeleted');
  });
}
