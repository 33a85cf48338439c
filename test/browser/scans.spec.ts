import { replies } from '../model-server';
import { readPaper } from '../photos/receipt-rows';
import { expect, inDays, test } from './fixtures';
import { anyPhoto, fridgeOf, openDishCamera } from './kitchen';

test('with the camera denied, the gallery still scans, and the review survives a restart', async ({
  preview,
  model,
  openPhone,
}) => {
  model.replyWith(replies.fridge('courgette', 'lemon'));
  const cook = await preview.signIn();
  const phone = await openPhone(cook, { permissions: [] });
  await phone.tap('Scan fridge');
  await expect(phone.text('The camera is off')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
  await expect(phone.button('Add by hand').first()).toBeVisible();
  await phone.chooseFromGallery(await anyPhoto());

  await phone.tap('Remove Lemon');
  await phone.tap(/of Courgette, change$/);
  await phone.field('Quantity').fill('3');
  await phone.tap('Save');
  await phone.tap('Add a food');
  await phone.field('Search any food').fill('feta');
  await phone.tap('Feta');
  await expect(phone.button('Remove Feta')).toBeVisible();

  await phone.restart();
  await phone.tap('Continue');
  await phone.tap('Save to fridge');
  await expect(phone.rows).toHaveText([/Courgette3 pcs/, /Feta/]);
  await expect(phone.button('Continue')).toBeHidden();
  await expect.poll(fridgeOf(cook)).toHaveLength(2);
});

test('a fridge scan stops waiting once one of its recipes is cooked', async ({
  preview,
  model,
  openPhone,
}) => {
  model.replyWith(replies.fridge('tomato', 'rice'));
  const phone = await openPhone(await preview.signIn());
  await phone.tap('Scan fridge');
  await phone.takePhoto();
  await expect(phone.button('Remove Rice')).toBeVisible();
  model.replyWith(replies.recipes({ title: 'Tomato rice' }, { title: 'Tomato and rice soup', kind: 'soup' }));
  await phone.tap('Cook');
  await phone.part('recipe-card').first().click();
  await phone.tap('Cooked');
  await phone.tap('Close');
  await phone.tap('Back');
  await expect(phone.heading('Two ideas')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.heading('My fridge')).toBeVisible();
  await expect(phone.text('A fridge scan is waiting')).toBeHidden();
});

test('Cancel, a timeout and a photo with no food cost no scan, and Retry sends the photo again', async ({
  preview,
  model,
  openPhone,
}) => {
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await phone.tap('Scan fridge');

  model.replyWith(replies.hang());
  await phone.takePhoto();
  await expect.poll(() => model.requests).toHaveLength(1);
  await phone.tap('Cancel');
  await expect.poll(() => cook.getUsage()).toMatchObject({ fridgeScansLeft: 2 });

  model.replyWith(replies.fridge());
  phone.allowRefusal('no-food-found');
  await phone.takePhoto();
  await expect(phone.text('No food found – try again or add by hand.')).toBeVisible();
  await phone.tap('Try again');

  const { deadlineMs } = preview.parts;
  preview.parts.deadlineMs = 200;
  model.replyWith(replies.hang());
  phone.allowRefusal('timeout');
  await phone.takePhoto();
  await expect(phone.text(/too long/)).toBeVisible();
  expect(await cook.getUsage()).toMatchObject({ fridgeScans: 0 });
  await expect(phone.text('2 scans left today')).toBeVisible();

  preview.parts.deadlineMs = deadlineMs;
  model.replyWith(replies.fridge('leek'));
  await phone.tap('Retry');
  await expect(phone.button('Remove Leek')).toBeVisible();
  expect(await cook.getUsage()).toMatchObject({ fridgeScans: 1 });
});

test('a server with no vision model says so before any photo is taken', async ({ preview, openPhone }) => {
  preview.parts.photoReader = undefined;
  const phone = await openPhone(await preview.signIn());
  await phone.tap('Scan fridge');
  await expect(phone.text("This server can't read food photos")).toBeVisible();
  await expect(phone.button('Take photo')).toBeHidden();
  await phone.tap('Add by hand');
  await expect(phone.heading('Pick ingredients')).toBeVisible();
});

test("a receipt's bag comes unticked, and a corrected date survives a restart", async ({
  preview,
  openPhone,
}) => {
  const { summary, ...receipt } = readPaper('FILET POULET 500G  6,00\nSAC CABAS  0,20\nTOTAL  6,20');
  preview.parts.receiptReader = {
    ...preview.parts.receiptReader,
    read: async () => ({ ...receipt, dateDoubt: 'old' }),
  };
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await phone.tap('Scan receipt');
  await phone.takePhoto();
  await phone.tap('I bought this today');
  await expect(phone.checkbox(/bag|sac/i)).not.toBeChecked();
  await phone.tap(/FILET POULET.*Use by 9 Apr/);
  await phone.tap('A day later');
  await phone.tap('Save');
  await expect(phone.text('Use by 10 Apr')).toBeVisible();

  await phone.restart();
  await phone.tap('Continue');
  await phone.tap('Add ticked to fridge');
  await expect
    .poll(fridgeOf(cook))
    .toMatchObject([{ weightGrams: 500, pricePaidEur: 6, expiresOn: inDays(4), expirySource: 'user' }]);
});

test('a corrected portion changes the result, in the history too', async ({ preview, model, openPhone }) => {
  model.replyWith(replies.dish('Cheese plate', { cheddar: 100 }));
  const cook = await preview.signIn();
  const kcalOnServer = async () => (await cook.listDishScans()).items[0]!.kcal;
  const phone = await openPhone(cook);
  await openDishCamera(phone);
  await phone.takePhoto();
  await phone.tap('Cheddar, 100 g');
  const before = await kcalOnServer();
  await phone.field('Portion (g)').fill('50');
  await phone.tap('Save');
  await expect.poll(async () => (await kcalOnServer()) / before).toBeCloseTo(0.5);
  await expect(phone.text(`${await kcalOnServer()}kcal`)).toBeVisible();

  await phone.restart();
  await phone.openTab('Profile');
  await phone.tap(/^Dish history/);
  await expect(phone.button(/^Cheese plate/)).toContainText(`${await kcalOnServer()} kcal`);
  await expect(phone.text('is not medical advice')).toBeVisible();
});
