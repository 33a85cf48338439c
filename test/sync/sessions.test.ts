import { expect, test } from 'vitest';
import { samsKitchen } from './kitchen';
import { SAM, useStillClock, wait } from './phone';

useStillClock();
const ALEX = 'alex@example.test';

async function expiredWithMilkWaiting() {
  const kitchen = await samsKitchen();
  kitchen.server.endSessions(kitchen.userId);
  kitchen.phone.add({ name: 'Milk' });
  await wait();
  return kitchen;
}

test('a 401 leads to sign-in, and the edits sync once the same cook is back', async () => {
  const { phone, home } = await expiredWithMilkWaiting();
  expect([phone.status(), phone.keychain.token]).toEqual(['expired', null]);
  await phone.restart();
  await phone.signIn();
  expect([...home.items.values()]).toMatchObject([{ name: 'Chicken' }, { name: 'Milk' }]);
});

test("another account neither sees nor sends those edits, and the first one's cache leaves the phone", async () => {
  const { server, phone } = await expiredWithMilkWaiting();
  server.requests.length = 0;
  await phone.signIn(ALEX);
  await wait(120_000);
  expect([phone.fridge(), phone.queue().waiting]).toEqual([[], []]);
  expect(server.requests.filter(({ method }) => method !== 'get')).toEqual([]);
  expect([...phone.disk.rows.values()].join()).not.toMatch(/Chicken|sam@/);

  await phone.session().signOut();
  await phone.signIn(SAM);
  expect(phone.fridge()).toEqual(['Chicken', 'Milk']);
});

test('signing in again shows at once an allergy that was added elsewhere meanwhile', async () => {
  const { server, onServer, phone } = await expiredWithMilkWaiting();
  await onServer('changeUser', { body: { addTerms: { allergies: ['peanut'] } } });
  server.fail('unreachable');
  await phone.signIn();
  expect(phone.view('user').preferences.allergies).toEqual(['peanut']);
});

test('signing out offline leaves nothing on the phone, and nothing to send later', async () => {
  const { server, phone, home } = await samsKitchen();
  server.fail('unreachable');
  phone.add({ name: 'Milk' });
  await phone.session().signOut();
  server.recover();
  await wait(120_000);
  expect([phone.disk.rows.size, phone.keychain.token]).toEqual([0, null]);
  await phone.signIn();
  expect(home.items.size).toBe(1);
});

test("replies that arrive after signing out touch neither the storage nor the next cook's session", async () => {
  const { server, phone, userId } = await samsKitchen();
  server.fail('signed-out', { route: 'getUsage' });
  const releaseReplies = server.holdReplies();
  phone.add({ name: 'Milk' });
  await phone.catchUp();
  server.recover();

  void phone.session().signOut();
  await phone.signIn(ALEX);
  releaseReplies();
  await wait();
  await phone.restart();
  expect([phone.view('user').email, phone.fridge()]).toEqual([ALEX, []]);
  expect([...phone.disk.rows.keys()].join()).not.toContain(userId);
});

test("a sign-in that is cut off at any point never sends one cook's edits under another's token", async () => {
  for (let writes = 0, wasCutOff = true; wasCutOff; writes++) {
    const { server, phone } = await samsKitchen();
    server.fail('unreachable');
    phone.add({ name: 'Milk' });
    await wait();
    const alex = server.startSession(ALEX);
    phone.losePowerAfter(writes);
    void phone.session().signIn(alex);
    await wait();
    wasCutOff = !phone.isOn();
    server.recover();
    await phone.restart();
    expect(server.householdOf(alex.user.id).items.size).toBe(0);
  }
});

test('a sign-out that is cut off at any point is either not begun or finished at the next start', async () => {
  for (let writes = 0, wasCutOff = true; wasCutOff; writes++) {
    const { server, phone } = await samsKitchen();
    server.fail('unreachable');
    phone.add({ name: 'Milk' });
    await wait();
    phone.losePowerAfter(writes);
    void phone.session().signOut();
    await wait();
    wasCutOff = !phone.isOn();
    await phone.restart();
    if (writes === 0) expect(phone.fridge()).toEqual(['Chicken', 'Milk']);
    else expect([phone.status(), phone.disk.rows.size]).toEqual(['signed-out', 0]);
  }
});

test('an account deleted elsewhere leaves the phone with its edits and alerts, wherever that is cut off', async () => {
  for (let writes = 0, wasCutOff = true; wasCutOff; writes++) {
    const { server, onServer, phone } = await samsKitchen();
    await phone.alerts.schedule({ at: '2027-04-08T09:00:00.000Z', title: 'Finish soon', body: 'Chicken' });
    server.fail('unreachable');
    phone.edit('changeUser', { addTerms: { allergies: ['peanut'] } });
    await wait();
    await onServer('deleteUser', {});
    server.recover();
    phone.losePowerAfter(writes);
    await phone.catchUp();
    wasCutOff = !phone.isOn();
    if (wasCutOff) await phone.restart();
    expect([phone.status(), phone.keychain.token]).toEqual(['signed-out', null]);
    expect([phone.disk.rows.size, await phone.alerts.pending()]).toEqual([0, []]);
  }
});

test('a token that outlived a reinstall signs nobody in', async () => {
  const { phone } = await samsKitchen();
  phone.disk.rows.clear();
  await phone.restart();
  expect([phone.status(), phone.keychain.token]).toEqual(['signed-out', null]);
});
