import { foodKey } from '@zestover/core';
import { replies } from '../model-server';
import { drawReceipt } from '../photos/receipt-photo';
import { expect, inDays, test } from './fixtures';
import {
  anyPhoto,
  CHICKEN,
  due,
  fridgeOf,
  openDishCamera,
  openRecipe,
  PAN_FRIED_CHICKEN,
  PESTO_PASTA,
  stock,
} from './kitchen';

test('Acceptance check 1: a new account sees the empty fridge and the add buttons', async ({
  preview,
  openPhone,
}) => {
  const phone = await openPhone(await preview.signIn());
  await expect(phone.text('Your fridge is empty – scan a receipt or add items.')).toBeVisible();
  for (const name of ['Scan fridge', 'Add manually', 'Scan receipt'])
    await expect(phone.button(name)).toBeInViewport();
  await phone.tap('Finish soon');
  await phone.expectToast('Nothing urgent.');
});

test('Acceptance check 2: after two free scans, capture is blocked and the paywall is offered', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await cook.scanFridge({ photo: await anyPhoto() });
  await cook.scanFridge({ photo: await anyPhoto() });
  const phone = await openPhone(cook);
  await phone.tap('Scan fridge');
  await expect(phone.text('0 scans left today')).toBeVisible();
  await expect(phone.button('Take photo')).toBeHidden();
  await expect(phone.button('Choose from gallery')).toBeHidden();
  await phone.tap('See plans');
  await expect(phone.text("You've used today's free fridge scans.")).toBeVisible();

  await phone.tap('Subscribe');
  await expect(phone.text('3 scans left today')).toBeVisible();
  await expect(phone.button('Take photo')).toBeEnabled();
});

test('Acceptance check 3: milk removed from a fridge scan is not under "You have"', async ({
  preview,
  openPhone,
}) => {
  preview.parts.photoReader = {
    ...preview.parts.photoReader!,
    readFridge: async () => [
      { name: 'milk', quantity: 1, unit: 'l' },
      { name: 'eggs', quantity: 6, unit: 'pcs' },
      { name: 'tomato', quantity: 4, unit: 'pcs' },
    ],
  };
  const cook = await preview.signIn();
  await stock(cook, due('Milk', 2));
  const phone = await openPhone(cook);
  await phone.tap('Scan fridge');
  await expect(phone.text('2 scans left today')).toBeVisible();
  await phone.takePhoto();
  await expect(phone.button(/^Remove /)).toHaveText([/Milk/, /Egg/, /Tomato/]);
  await phone.tap('Remove Milk');
  await phone.tap('Cook');
  await expect(phone.part('you-have')).toHaveText([/egg|tomato/i, /egg|tomato/i]);
  await expect(phone.part('you-have').filter({ hasText: 'milk' })).toHaveCount(0);
});

test('Acceptance check 4: with a peanut allergy, no ingredient or step holds peanut', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(
    cook,
    CHICKEN,
    due('Peanut butter', 1),
    due('Peanuts', 2),
    due('Noodles', 3),
    due('Broccoli', 2),
  );
  const phone = await openPhone(cook);
  await phone.openTab('Profile');
  await phone.tap(/^Diet and allergies/);
  await phone.checkbox('Peanut').click();
  await phone.tap('Save');
  await phone.openTab('Fridge');
  await phone.tap('Finish soon');
  await expect(phone.text(/Ruled out \(Peanut\): Peanut butter, Peanuts/i)).toBeVisible();
  await expect(phone.part('recipe-card')).toHaveCount(2);
  for (const card of await phone.part('recipe-card').all()) {
    await card.click();
    await expect(phone.heading('Steps')).toBeVisible();
    await expect(phone.text(/peanut|satay|groundnut/i)).toHaveCount(0);
    await phone.tap('Back');
  }
});

test('Acceptance check 5: a receipt of five lines, one unticked, adds four dated items', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  // Starts the OCR process, which on a busy machine would use up most of the app's 30 seconds.
  await cook.send('scanReceipt', { photo: await anyPhoto() });
  const phone = await openPhone(cook);
  await phone.tap('Scan receipt');
  await phone.chooseFromGallery(await drawReceipt());
  await expect(phone.text('5 of 5 ticked')).toBeVisible();
  await phone.checkbox(/rice|riz/i).click();
  await phone.tap('Add ticked to fridge');
  await expect(phone.rows).toHaveText([/chicken.*9\sApr/i, /courgette.*11\sApr/i, /13\sApr/, /13\sApr/]);
  await expect
    .poll(fridgeOf(cook))
    .toMatchObject([3, 5, 7, 7].map((days) => ({ expiresOn: inDays(days), expirySource: 'receipt' })));
});

test("Acceptance check 6: tomorrow's item comes first, with a red badge", async ({ preview, openPhone }) => {
  const cook = await preview.signIn();
  await stock(cook, due('Apples', 10), due('Yoghurt', 1));
  const phone = await openPhone(cook);
  await expect(phone.rows).toHaveText([/Yoghurt.*Tomorrow/, /Apples.*10 days/]);
  await expect(phone.part(/^badge/).first()).toHaveCSS('background-color', 'rgb(201, 37, 28)');
  await expect(phone.part(/^badge/).last()).toHaveCSS('background-color', 'rgb(0, 200, 150)');
});

test('Acceptance check 7: an alert is set for 09:00 tomorrow, and eating the item cancels it', async ({
  preview,
  openPhone,
}) => {
  const phone = await openPhone(await preview.signIn({ alertLeadDays: 1 }));
  const alerts = async () => (await phone.system()).pendingAlerts.map(({ at, body }) => [new Date(at), body]);
  await phone.tap('Add manually');
  await phone.field('Name').fill('Salmon');
  await phone.tap('Add to fridge');
  await expect(phone.row('Salmon')).toContainText('2 days');
  await expect.poll(alerts).toEqual([
    [new Date(`${inDays(1)}T09:00+02:00`), 'Tomorrow: Salmon.'],
    [new Date(`${inDays(2)}T09:00+02:00`), 'Today: Salmon.'],
  ]);
  await phone.row('Salmon').click();
  await phone.tap('Eaten');
  await expect.poll(alerts).toEqual([]);
});

test('Acceptance check 8: cooking 500 g of chicken at €6 adds 0.5 kg, €6 and 1.25 kg of CO₂', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, CHICKEN);
  await cook.addRecipe({ body: PAN_FRIED_CHICKEN });
  const phone = await openPhone(cook);
  await phone.openTab('Impact');
  await expect(phone.part(/^saved/)).toHaveText([/^0 kg/, /^€0.00/, /^0 kg/]);
  await openRecipe(phone, PAN_FRIED_CHICKEN);
  await phone.tap('Cooked');
  await phone.tap('See my impact');
  await expect(phone.text('1 meal cooked')).toBeVisible();
  await expect(phone.part(/^saved/)).toHaveText([/^0.5 kg/, /^€6.00/, /^1.25 kg/]);
  await expect.poll(() => cook.getImpact()).toMatchObject({ savedKg: 0.5, savedEur: 6, savedCo2Kg: 1.25 });
  await phone.openTab('Fridge');
  await expect(phone.text('Your fridge is empty')).toBeVisible();
});

test('Acceptance check 9: seven dinners start with what expires first, and the list holds what is missing', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn({ subscribed: true });
  await stock(cook, due('Carrots', 6), due('Salmon', 1), due('Eggs', 12), due('Leeks', 4));
  const phone = await openPhone(cook);
  await phone.openTab('Cook');
  await phone.tap(/^Weekly menu/);
  await expect(phone.part('recipe-row')).toHaveCount(7);
  await expect(phone.part('recipe-row').first()).toContainText(/Today.*Rescues .*salmon/);

  const missing = (await cook.getWeekPlan())!.days.flatMap((day) => day.recipe!.addIngredients);
  expect(missing.length).toBeGreaterThan(0);
  await phone.tap('Shopping list');
  // The list draws only the rows near the screen.
  await phone.page.setViewportSize({ width: 390, height: 2000 });
  const listed = async () => (await phone.part('shopping-name').allTextContents()).map(foodKey);
  await expect
    .poll(async () => new Set(await listed()))
    .toEqual(new Set(missing.map(({ name }) => foodKey(name))));
});

test('Acceptance check 10: a dish photo gets a score, a letter, kcal, macros, a tip and the notice', async ({
  preview,
  model,
  openPhone,
}) => {
  model.replyWith(replies.dish('Salmon with potatoes', { salmon: 150, potato: 200 }));
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await openDishCamera(phone);
  await phone.takePhoto();
  await expect(phone.part('dish-score')).toHaveText(/^(100|\d\d?) \/ 100$/);
  await expect(phone.page.getByRole('img', { name: /^Nutri-Score [A-E]$/ })).toBeVisible();
  await expect(phone.text(/^\d{3}kcalProtein\d+ gCarbs\d+ gFat\d+ g$/)).toBeVisible();
  await expect(phone.text((await cook.listDishScans()).items[0]!.tip)).toBeVisible();
  await expect(phone.text('This result is indicative only and is not medical advice.')).toBeInViewport();
});

test('Acceptance check 11: a friend who adopts a recipe twice gives exactly 10 points', async ({
  preview,
  openPhone,
}) => {
  const sharer = await preview.signIn();
  await sharer.addRecipe({ body: PESTO_PASTA });
  const phone = await openPhone(sharer);
  await openRecipe(phone, PESTO_PASTA);
  await phone.tap('Share');
  await expect.poll(phone.system).toHaveProperty('lastShared');
  const [link] = /http\S+/.exec((await phone.system()).lastShared!)!;

  const friend = await openPhone(await preview.signIn());
  await expect(friend.text('Your fridge is empty')).toBeVisible();
  for (let adoptions = 0; adoptions < 2; adoptions++) {
    await friend.page.goto(link);
    await friend.page.getByRole('link', { name: 'Open in Zestover' }).click();
    await friend.tap('Adopt');
    await expect(friend.checkbox('Favourite')).toBeChecked();
  }

  await phone.restart();
  await phone.openTab('Profile');
  await phone.tap(/^Community/);
  await expect(phone.part('points')).toHaveText('10 points');
  await expect(phone.part('recipe-row')).toContainText('1 adoption');
});

test('Acceptance check 12: in airplane mode, scans say "Needs internet" and the fridge still shows', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, CHICKEN);
  const phone = await openPhone(cook);
  await expect(phone.rows).toHaveCount(1);
  await phone.loseSignal();
  await expect(phone.text('Offline')).toBeVisible();
  await phone.tap('Scan fridge');
  await phone.expectToast('Needs internet');
  await expect(phone.row('Chicken breast')).toBeVisible();
});
