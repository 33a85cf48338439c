import { expect, inDays, test, TODAY } from './fixtures';
import { CHICKEN, due, fridgeOf, stock } from './kitchen';

test('the item form fills itself from the name, reads decimal commas and says why it refuses', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await phone.tap('Add manually');
  await phone.field('Name').fill('lait');
  await expect(phone.radio('Dairy')).toBeChecked();
  await expect(phone.radio('L')).toBeChecked();
  await expect(phone.button('Use by: Tue 13 Apr 2027')).toBeVisible();

  for (const [typed, cause] of [
    ['1,2,3', /one decimal point/],
    ['-1', /zero|negative/],
  ] as const) {
    await phone.field('Quantity').fill(typed);
    await phone.tap('Add to fridge');
    await expect(phone.page.getByRole('alert')).toHaveText(cause);
  }
  await phone.field('Quantity').fill('1,5');
  await phone.field('Price (€)').fill('1,42 €');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Add to fridge');
  await expect(phone.rows).toContainText('Lait1.5 litres · est. 13 Apr');
  await expect
    .poll(fridgeOf(cook))
    .toMatchObject([{ quantity: 1.5, weightGrams: 1500, pricePaidEur: 1.42, expirySource: 'estimate' }]);
});

test('marked-down meat saves with the date of today, and of yesterday', async ({ preview, openPhone }) => {
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await phone.tap('Add manually');
  await phone.field('Name').fill('350 g minced beef');
  await expect(phone.text('Please enter the one on the pack.')).toBeVisible();
  await phone.pickDay('Use by', TODAY);
  await phone.tap('Add another');
  await expect(phone.field('Name')).toBeEmpty();
  await phone.field('Name').fill('Sausages');
  await phone.pickDay('Use by', inDays(-1));
  await phone.tap('Add to fridge');
  await expect(phone.rows).toHaveText([/Sausages.*Past date/, /Minced beef350 g.*Today/]);
  await expect
    .poll(fridgeOf(cook))
    .toMatchObject([{ expiresOn: inDays(-1) }, { expiresOn: TODAY, expirySource: 'user' }]);
});

test('19 July stays 19 July when it is saved in Auckland, Martinique and Paris', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, due('Lemons', 5));
  for (const [turn, timezoneId] of ['Pacific/Auckland', 'America/Martinique', 'Europe/Paris'].entries()) {
    const quantity = 20 + turn;
    const phone = await openPhone(cook, { timezoneId });
    await phone.row(turn === 0 ? 'Lemons' : 'by 19 Jul').click();
    await phone.tap('A day later');
    await phone.pickDay('Use by', '2027-07-19');
    await expect(phone.button('Use by: Mon 19 Jul 2027')).toBeVisible();
    await phone.field('Quantity').fill(String(quantity));
    await phone.tap('Save');
    await expect(phone.row('Lemons')).toContainText('by 19 Jul');
    await expect.poll(fridgeOf(cook)).toMatchObject([{ quantity, expiresOn: '2027-07-19' }]);
  }
});

test('eaten, thrown away and deleted each work by swipe, with Undo, and by button', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  const items = await stock(cook, due('Ham', 1), due('Lettuce', 2), due('Milk', 3));
  const phone = await openPhone(cook);

  for (const [name, action] of [
    ['Ham', 'Eaten'],
    ['Lettuce', 'Thrown away'],
    ['Milk', 'Delete'],
  ] as const) {
    await phone.swipe(phone.row(name), action === 'Eaten' ? 'right' : 'left');
    if (action !== 'Eaten') await phone.tap(action);
    await expect(phone.row(name)).toBeHidden();
    await phone.tap('Undo');
    await phone.expectToast(`${name} ${action.toLowerCase()}`);
    await phone.row(name).click();
    await phone.tap(action);
    await expect(phone.heading('My fridge')).toBeVisible();
    await expect(phone.row(name)).toBeHidden();
  }
  await expect
    .poll(() => Promise.all(items.map(({ id }) => cook.getItem({ params: { id } }))))
    .toMatchObject([{ status: 'eaten' }, { status: 'wasted' }, { status: 'deleted' }]);
  await phone.openTab('Impact');
  await expect(phone.part('savedKg')).toContainText('0 kg');
  await expect(phone.text(/^Lettuce.* once$/)).toBeVisible();
});

test('Opened never extends a date, Frozen does, and Thawed leaves one day', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, due('Cream', 1), CHICKEN);
  const phone = await openPhone(cook);
  async function mark(name: string, state: string) {
    await phone.row(name).click();
    await phone.tap(state);
    await phone.tap('Use this date');
  }

  await mark('Cream', 'Opened');
  await expect(phone.row('Cream')).toContainText(/Opened.*Tomorrow/);
  await mark('Chicken', 'Frozen');
  await expect(phone.row('Chicken')).toContainText('Frozen · by 5 Jul');
  await mark('Chicken', 'Thawed');
  await expect(phone.row('Chicken')).toContainText(/Thawed.*Tomorrow/);
  await phone.row('Chicken').click();
  await expect(phone.button('Use part')).toBeVisible();
  await expect(phone.button('Frozen')).toBeHidden();
  await expect.poll(fridgeOf(cook)).toMatchObject([{ freezer: 'thawed' }, { opened: true }]);
});

test('part of an item is thrown away, with its share of the price', async ({ preview, openPhone }) => {
  const cook = await preview.signIn();
  await stock(cook, CHICKEN);
  const phone = await openPhone(cook);
  await phone.row('Chicken').click();
  await phone.tap('Use part');
  await phone.field('Chicken breast (g)').fill('600');
  await phone.tap('Thrown away');
  await expect(phone.text('You only have 500 g.')).toBeVisible();
  await phone.tap('A quarter');
  await phone.tap('Thrown away');
  await expect(phone.row('Chicken')).toContainText('375 g');
  await expect.poll(fridgeOf(cook)).toMatchObject([{ quantity: 375, pricePaidEur: 4.5 }]);
  await phone.openTab('Impact');
  await expect(phone.text('worth €1.50')).toBeVisible();
});

test('Finish soon holds back what is past its date, for a quick review', async ({ preview, openPhone }) => {
  const cook = await preview.signIn();
  await stock(cook, due('Salmon', -2), due('Yoghurt', -1), due('Courgettes', 2));
  const phone = await openPhone(cook);
  await expect(phone.text('2 items are past their date')).toBeVisible();
  await phone.tap('Finish soon');
  await expect(phone.text(/Past the date: Salmon, Yoghurt/i)).toBeVisible();
  await expect(phone.part('you-have')).toHaveText([/^You haveCourgettes?$/, /^You haveCourgettes?$/]);

  await phone.tap('Review');
  await phone.button('Thrown away').first().click();
  await expect(phone.button('Still good')).toHaveCount(1);
  await phone.tap('Still good');
  await phone.tap('Use this date');
  await expect(phone.rows).toHaveText([/Yoghurt.*Tomorrow/, /Courgettes/]);
  await expect(phone.heading('Past their date')).toBeHidden();
  await expect.poll(fridgeOf(cook)).toMatchObject([due('Yoghurt', 1), due('Courgettes', 2)]);
});

test('badges turn at midnight while the app stays open', async ({ preview, openPhone }) => {
  preview.setTime(`${TODAY}T23:50:00+02:00`);
  const cook = await preview.signIn();
  await stock(cook, due('Ham', 0), due('Leeks', 2), due('Pears', 4));
  const phone = await openPhone(cook);
  await expect(phone.part('badge red')).toHaveText(['Today']);
  await expect(phone.part('badge orange')).toHaveText(['2 days']);
  await expect(phone.part('badge green')).toHaveText(['4 days']);

  await phone.page.clock.fastForward('11:00');
  await expect(phone.part('badge red')).toHaveText(['Past date', 'Tomorrow']);
  await expect(phone.part('badge orange')).toHaveText(['3 days']);
});

test('with notifications denied, the fridge names what is due and nothing is scheduled', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, due('Spinach', 2), due('Rice', 90));
  const phone = await openPhone(cook, { alertPermission: 'denied' });
  await expect(phone.text('Expiry alerts are off')).toBeVisible();
  await expect(phone.text('Due soon: Spinach.')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.page.clock.runFor(1000);
  expect((await phone.system()).pendingAlerts).toEqual([]);
});
