import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recipeWith, times, useServer } from '../../../test/server/harness';

const server = await useServer();
const CHICKEN = { name: 'chicken', quantity: 500, unit: 'g' } as const;

async function kitchenWith(item) {
  const sam = await server.signIn({ timeZone: 'Europe/Paris' });
  const stocked = await sam.addItem({ body: item });
  const recipeFor = (quantity) =>
    sam.addRecipe({ body: recipeWith([{ name: item.name, unit: item.unit, quantity }]) });
  const cook = async (quantity, body?) => sam.cookRecipe({ params: await recipeFor(quantity), body });
  return { sam, stocked, recipeFor, cook };
}

test('cooking 500 g of chicken priced €6 saves 0.5 kg, €6 and 1.25 kg of CO₂', async () => {
  const { sam, stocked, cook } = await kitchenWith({ ...CHICKEN, pricePaidEur: 6 });
  const log = await cook(500);
  expect(await sam.getImpact()).toMatchObject({ savedKg: 0.5, savedEur: 6, savedCo2Kg: 1.25, meals: 1 });
  expect(await sam.getItem({ params: stocked })).toMatchObject({ status: 'eaten', cookLogId: log.id });
  expect((await sam.getRecipe({ params: { id: log.recipeId! } })).lastCookedAt).toBe(log.cookedAt);
});

test('500 g at €6, cooked as 100 g and then 400 g, saves €1.20 and then €4.80', async () => {
  const { sam, cook } = await kitchenWith({ ...CHICKEN, pricePaidEur: 6 });
  expect([(await cook(100)).savedEur, (await cook(400)).savedEur]).toEqual([1.2, 4.8]);
  expect((await sam.listItems()).items).toEqual([]);
});

test('a recipe that wants a litre saves only the half that was there', async () => {
  const { sam, cook } = await kitchenWith({ name: 'milk', quantity: 0.5, unit: 'l' });
  expect(await cook(1)).toMatchObject({ savedGrams: 500, savedEur: 5 });
  expect((await sam.listItems()).items).toEqual([]);
});

test('0.1 kg taken three times from 0.3 kg leaves no crumb', async () => {
  const { sam, cook } = await kitchenWith({ name: 'flour', quantity: 0.3, unit: 'kg', pricePaidEur: 0 });
  await Promise.all(times(3, () => cook(0.1)));
  expect((await sam.listItems()).items).toEqual([]);
  expect(await sam.getImpact()).toMatchObject({ savedKg: 0.3, savedEur: 0 });
});

test('Cooked counts once when its reply is lost, even if it is sent again a month later', async () => {
  const { sam, recipeFor } = await kitchenWith(CHICKEN);
  const meal = { params: await recipeFor(100), body: { id: randomUUID() } };
  const [first] = await Promise.all(times(5, () => sam.cookRecipe(meal)));
  server.setTime('2027-05-06T12:00:00Z');
  expect(await sam.cookRecipe(meal)).toEqual(first);
  expect(await sam.getImpact()).toMatchObject({ savedKg: 0.1, meals: 1 });
});

test('adjusted amounts count instead of the recipe’s', async () => {
  const { sam, stocked, cook } = await kitchenWith(CHICKEN);
  expect((await cook(100, { uses: [{ fridgeItemId: stocked.id, grams: 350 }] })).savedGrams).toBe(350);
  expect((await sam.listItems()).items).toMatchObject([{ quantity: 150 }]);
});

test("a meal belongs to the month on the cook's own calendar", async () => {
  const { sam, cook } = await kitchenWith(CHICKEN);
  await cook(100, { cookedAt: '2027-03-31T21:30:00Z' });
  await cook(200, { cookedAt: '2027-03-31T22:30:00Z' });
  expect((await sam.getImpact()).months).toMatchObject([
    { month: '2027-03', savedKg: 0.1 },
    { month: '2027-04', savedKg: 0.2 },
  ]);
});

test('a dish that is thrown away counts as leftovers, and not as a food in its title', async () => {
  const sam = await server.signIn();
  const dish = await sam.addItem({ body: { name: 'Eggy bread', leftoverOf: ['eggs', 'bread'] } });
  await sam.changeItem({ params: dish, body: { status: 'wasted' } });
  expect((await sam.getImpact()).mostWasted).toMatchObject([{ name: 'leftovers' }]);
});
