import { replies } from '../model-server';
import { expect, inDays, test } from './fixtures';
import {
  allergicTo,
  CHICKEN,
  due,
  fridgeOf,
  openRecipe,
  PAN_FRIED_CHICKEN,
  PESTO_PASTA,
  stock,
} from './kitchen';

test('the picker finds food however it is typed, and cooks from it without using a scan', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, due('Mushrooms', 5));
  const phone = await openPhone(cook);
  await phone.openTab('Cook');
  await phone.tap(/^Pick ingredients/);
  await expect(phone.button('Find recipes')).toBeDisabled();

  const search = phone.field('Search any food');
  for (const [typed, food] of Object.entries({
    creme: 'Crème fraîche',
    "flocons d'avoine": 'Oats',
    'flocons d’avoine': 'Oats',
  })) {
    await search.fill(typed);
    await expect(phone.button(food)).toBeVisible();
    await search.clear();
  }
  for (const [typed, food] of Object.entries({ oeuf: 'Eggs', TOMATOES: 'Tomatoes', brocoli: 'Broccoli' })) {
    await search.fill(typed);
    await phone.tap(food);
  }
  await phone.tap('Remove Broccoli');
  await phone.checkbox(/Mushrooms/).click();
  await phone.tap('Find recipes (3)');
  await expect(phone.part('you-have')).toHaveText([/egg|tomato|mushroom/i, /egg|tomato|mushroom/i]);
  expect(await cook.getUsage()).toMatchObject({ fridgeScans: 0 });
});

test('adjusted amounts leave the rest of the pack, and leftovers keep for three days', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, CHICKEN);
  await cook.addRecipe({ body: PAN_FRIED_CHICKEN });
  const phone = await openPhone(cook);
  await openRecipe(phone, PAN_FRIED_CHICKEN);
  await phone.tap('Servings: less');
  await phone.tap('Adjust amounts');
  await expect(phone.field('Chicken breast (g)')).toHaveValue('250');
  await phone.field('Chicken breast (g)').fill('100');
  await phone.tap('Cooked');
  await expect(phone.part(/^saved/)).toHaveText([/^0.1 kg/, /^€1.20/, /^0.25 kg/]);
  await phone.tap('Save leftovers');
  await expect(phone.rows).toHaveText([/Chicken breast400 g/, /Pan-fried chicken.*1 serving.*3 days/i]);
  await expect.poll(fridgeOf(cook)).toMatchObject([{ pricePaidEur: 4.8 }, { expiresOn: inDays(3) }]);
});

test('a favourite gets a warning after a new allergy, and Cooked asks first', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await cook.addRecipe({ body: PESTO_PASTA });
  const phone = await openPhone(cook);
  await openRecipe(phone, PESTO_PASTA);
  await phone.checkbox('Favourite').click();
  await expect(phone.text('Conflicts with')).toBeHidden();
  await phone.tap('Back');

  await phone.openTab('Profile');
  await phone.tap(/^Diet and allergies/);
  await phone.checkbox('Tree nuts').click();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');

  await phone.openTab('Cook');
  await phone.tap(/^Favourites/);
  await expect(phone.heading('Favourites')).toBeVisible();
  await expect(phone.part('recipe-row')).toContainText('Pesto (Tree nuts)');
  await phone.tap(/^Green pasta/);
  await phone.tap('Cooked');
  await expect(phone.button('Cooked anyway')).toBeVisible();
  await expect(phone.text('Pesto (Tree nuts)')).toBeVisible();
});

test('a model that fails gets Retry, and one that returns peanuts is never shown', async ({
  preview,
  model,
  openPhone,
}) => {
  const cook = await preview.signIn(allergicTo('peanut'));
  await stock(cook, due('Tomatoes', 1));
  const phone = await openPhone(cook);
  await expect(phone.rows).toHaveCount(1);

  model.replyWith(replies.failure(401));
  phone.allowRefusal('model-failed');
  await phone.tap('Finish soon');
  await expect(phone.button('Retry')).toBeVisible();

  const steps = ['Boil the rice with the tomatoes.', 'Scatter crushed peanuts on top.'];
  model.replyWith(replies.recipes({ steps }, { title: 'Satay rice' }));
  phone.allowRefusal('no-safe-recipe');
  await phone.tap('Retry');
  await expect(phone.text("Couldn't find a safe recipe – edit ingredients.")).toBeVisible();
  expect(model.requests).toHaveLength(2);
  expect((await cook.listRecipes()).items).toEqual([]);

  model.replyWith(replies.recipes({ title: 'Tomato rice' }, { title: 'Tomato and rice soup', kind: 'soup' }));
  await phone.tap('Edit ingredients');
  await phone.tap('Find recipes (1)');
  await expect(phone.part('recipe-card')).toHaveText([/Tomato rice/, /Tomato and rice soup/]);
});

test('a name that cannot be checked is mended from the results, and binned food is not asked for again', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn(allergicTo('tree-nut'));
  await stock(cook, due('Zorblax saucisse', 1), due('Leeks', 2), due('Salmon', -1));
  const phone = await openPhone(cook);
  await expect(phone.rows).toHaveCount(3);
  await phone.tap('Finish soon');
  await expect(phone.part('recipe-card')).toHaveCount(2);
  await phone.tap('Review');
  await phone.button('Thrown away').first().click();
  await phone.tap('Back');

  await phone.tap('Rename Zorblax saucisse');
  await phone.tap("It's plain sausage");
  await phone.tap('Save');
  await phone.tap('New ideas with Sausages');
  await expect(
    phone
      .part('you-have')
      .filter({ hasText: /sausage/i })
      .first(),
  ).toBeVisible();
  await expect(phone.text(/Left out|salmon/i)).toHaveCount(0);
});

test('Cooked redates the rest of a tin, unless the cook unticks it', async ({ preview, openPhone }) => {
  const cook = await preview.signIn();
  const tins = await stock(cook, { name: 'Chickpeas' }, { name: 'Coconut milk' });
  const recipe = await cook.addRecipe({
    body: { ...PESTO_PASTA, addIngredients: tins.map(({ name, unit }) => ({ name, quantity: 150, unit })) },
  });
  const phone = await openPhone(cook);
  await openRecipe(phone, recipe);
  await phone.tap('Cooked');
  await phone.checkbox(/^Coconut milk/).click();
  await phone.tap('Close');
  await expect.poll(fridgeOf(cook)).toMatchObject([
    { name: 'Chickpeas', quantity: 250, opened: true, expiresOn: inDays(3) },
    { opened: false, expiresOn: inDays(180) },
  ]);
});
