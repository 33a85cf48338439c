import { expect, test } from './fixtures';
import { CHICKEN, due, fridgeOf, openRecipe, PAN_FRIED_CHICKEN, stock } from './kitchen';
import type { Phone } from '../preview/phone';

async function loseSignalOnceCached(phone: Phone) {
  for (const name of ['fridge', 'recipes', 'shopping', 'impact'])
    await expect.poll(phone.stored).toContain(`/${name}/`);
  await phone.loseSignal();
}

test('the app starts with no signal, keeps every edit through a restart and syncs them later', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn({ subscribed: true });
  await stock(cook, CHICKEN);
  await cook.addRecipe({ body: PAN_FRIED_CHICKEN });
  await cook.addShoppingItem({ body: { name: 'Lemons' } });
  const phone = await openPhone(cook);
  await loseSignalOnceCached(phone);
  await phone.restart();

  await expect(phone.rows).toHaveText([/Chicken breast/]);
  await expect(phone.text('Offline')).toBeVisible();
  await phone.tap('Finish soon');
  await phone.expectToast('Needs internet');
  await phone.tap('Add manually');
  await phone.field('Name').fill('Leeks');
  await phone.tap('Add to fridge');
  await openRecipe(phone, PAN_FRIED_CHICKEN);
  await phone.checkbox('Favourite').click();
  await phone.tap('Cooked');
  await phone.tap('See my impact');
  await expect(phone.text('1 meal cooked')).toBeVisible();
  await phone.openTab('Cook');
  await phone.tap(/^Shopping list/);
  await phone.checkbox(/^Lemons/).click();
  await expect(phone.text('Offline · 4 changes waiting to sync')).toBeVisible();

  await phone.restart();
  await expect(phone.text('Offline · 4 changes waiting to sync')).toBeVisible();
  await expect(phone.rows).toHaveText([/Leeks/]);
  expect(await fridgeOf(cook)()).toMatchObject([CHICKEN]);

  await phone.regainSignal();
  await expect(phone.text(/Offline|waiting to sync/)).toBeHidden();
  await expect(phone.rows).toHaveText([/Leeks/]);
  await expect.poll(() => cook.listShopping()).toMatchObject({ items: [{ bought: true }] });
  expect(await fridgeOf(cook)()).toMatchObject([{ name: 'Leeks' }]);
  expect(await cook.getImpact()).toMatchObject({ meals: 1, savedEur: 6 });
  expect(await cook.listRecipes()).toMatchObject({ items: [{ favourite: true }] });
});

test('an alert tapped from a cold start with no signal shows its food', async ({ preview, openPhone }) => {
  const cook = await preview.signIn();
  await stock(cook, CHICKEN, due('Rice', 90));
  const phone = await openPhone(cook);
  await loseSignalOnceCached(phone);
  await phone.restart('/tapped-alert');
  await expect(phone.heading('Due soon')).toBeVisible();
  await expect(phone.rows).toHaveText([/Chicken breast/]);
  await expect(phone.button('Finish soon')).toBeVisible();
});
