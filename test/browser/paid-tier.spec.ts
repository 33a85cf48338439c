import { expect, test } from './fixtures';
import { CHICKEN, due, fridgeOf, stock } from './kitchen';
import type { Phone } from '../preview/phone';

async function openWeek(phone: Phone) {
  await phone.openTab('Cook');
  await phone.tap(/^Weekly menu/);
}

test('a purchase returns to the weekly menu, grace keeps Pro, and a lapse keeps the plan', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await openWeek(phone);
  await phone.tap('See plans');
  await expect(phone.text('The weekly menu is part of Pro.')).toBeVisible();
  await expect(phone.radio(/^Yearly €39.99/)).toBeChecked();
  await phone.radio(/^Monthly €4.99/).click();
  await expect(phone.text('€4.99 a month. Renews until you cancel.')).toBeInViewport();
  await phone.tap('Subscribe');
  await expect(phone.part('recipe-row')).toHaveCount(7);
  await expect(phone.part('framed-image')).toHaveCount(7);
  expect(await cook.getUser()).toMatchObject({ isPro: true, subscription: { plan: 'monthly' } });

  await preview.billingFor(cook.id).setState('grace');
  await phone.restart();
  await phone.tap('Scan fridge');
  await expect(phone.text('5 scans left today')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Profile');
  await expect(phone.text('Pro keeps working until Mon 12 Apr 2027')).toBeVisible();

  await preview.billingFor(cook.id).setState('expired');
  await phone.restart();
  await phone.openTab('Profile');
  await expect(phone.text('Pro has ended')).toBeVisible();
  await openWeek(phone);
  await expect(phone.button(/^Another dinner/)).toHaveCount(7);
  await phone.tap('Another dinner for Tuesday');
  await expect(phone.button('Subscribe')).toBeVisible();
});

test('Restore finds a subscription that was bought elsewhere, and says when there is none', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  const phone = await openPhone(cook);
  await phone.openTab('Profile');
  await phone.tap(/^Unlock Pro/);
  await phone.tap('Restore purchases');
  await phone.expectToast('No running subscription was found to restore.');

  await preview.billingFor(cook.id).purchase('yearly');
  await phone.tap('Restore purchases');
  await expect(phone.heading('Profile')).toBeVisible();
  await expect(phone.text('Yearly plan, paid until')).toBeVisible();
  await expect(phone.button(/^Unlock Pro/)).toBeHidden();
});

test("redoing a day leaves the other dinners and the list's ticks, and what was bought moves to the fridge", async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn({ subscribed: true });
  await stock(cook, CHICKEN, due('Leeks', 4));
  const titles = async () => (await cook.getWeekPlan())!.days.map((day) => day.recipe!.title);
  await cook.planWeek();
  const before = await titles();
  const phone = await openPhone(cook);
  await openWeek(phone);

  await phone.tap('Shopping list');
  for (const typed of ['Lychees 300 g', 'Papaya']) {
    await phone.field('Add to the list').fill(typed);
    await phone.tap('Add');
    await expect(phone.field('Add to the list')).toBeEmpty();
  }
  await phone.checkbox('Lychees 300 g').click();
  await phone.tap('Back');

  await phone.tap('Another dinner for Wednesday');
  await expect.poll(async () => (await titles())[1]).not.toBe(before[1]);
  const after = await titles();
  expect(after.toSpliced(1, 1)).toEqual(before.toSpliced(1, 1));
  await expect(phone.part('recipe-row')).toContainText(after);

  await phone.tap('Shopping list');
  await expect(phone.checkbox('Lychees 300 g')).toBeChecked();
  await phone.tap('Share the list');
  await expect
    .poll(phone.system)
    .toMatchObject({ lastShared: expect.stringMatching(/^Fruit and vegetables\n(- .*\n)*- Papaya/) });
  await phone.tap('Delete Papaya');
  await phone.tap('Move 1 item to the fridge');
  await expect(phone.checkbox(/^(Lychees|Papaya)/)).toHaveCount(0);
  await expect
    .poll(fridgeOf(cook))
    .toContainEqual(expect.objectContaining({ name: 'Lychees', weightGrams: 300 }));
});
