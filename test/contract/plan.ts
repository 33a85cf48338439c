import { expect, test } from 'vitest';
import { TODAY } from '../server/harness';
import { refusalOf, type ServerUnderTest } from './servers';

export function planContract({ signIn }: ServerUnderTest) {
  test('a free cook has no week, and cannot plan one', async () => {
    const cook = await signIn();
    expect(await cook.getWeekPlan()).toBeNull();
    expect(await refusalOf(cook.planWeek())).toBe('paid-only');
  });

  test('a week starts with the soonest item, and redoing a day keeps the ticks and the other dinners', async () => {
    const cook = await signIn({ subscribed: true });
    const salmon = await cook.addItem({
      body: { name: 'Salmon', quantity: 250, unit: 'g', expiresOn: TODAY },
    });
    const plan = await cook.planWeek();
    expect(plan.days.filter((day) => day.recipe)).toHaveLength(7);
    expect(plan.days[0]?.recipe?.haveIngredients.map((food) => food.fridgeItemId)).toContain(salmon.id);
    expect(await cook.getWeekPlan()).toEqual(plan);

    const [row] = (await cook.listShopping()).items;
    const ticked = await cook.changeShoppingItem({ params: { id: row!.id }, body: { bought: true } });
    const { days } = await cook.redoDay({ params: { date: '2027-04-08' } });
    const redone = days.filter((day, place) => day.recipeId !== plan.days[place]?.recipeId);
    expect(redone).toMatchObject([{ date: '2027-04-08' }]);
    expect((await cook.listShopping()).items).toContainEqual({ ...ticked, fromPlanId: plan.id });
    expect(await refusalOf(cook.redoDay({ params: { date: '2027-04-05' } }))).toBe('not-found');
  });

  test('a deleted row takes no tick, and a late add does not bring it back', async () => {
    const cook = await signIn();
    const row = await cook.addShoppingItem({ body: { name: 'Lemons' } });
    const params = { id: row.id };
    expect(await cook.getShoppingItem({ params })).toEqual(row);
    await cook.deleteShoppingItem({ params });
    await cook.deleteShoppingItem({ params });
    expect(await refusalOf(cook.changeShoppingItem({ params, body: { bought: true } }))).toBe('not-found');
    await cook.addShoppingItem({ body: row });
    expect(await cook.listShopping()).toEqual({ items: [] });
    expect(await cook.unpackShopping({ body: { ids: [row.id] } })).toEqual({ items: [] });
  });

  test('shopping moves into the fridge once, without the household goods', async () => {
    const cook = await signIn();
    const milk = await cook.addShoppingItem({ body: { name: 'Milk', quantity: 50, unit: 'cl' } });
    const bags = await cook.addShoppingItem({ body: { name: 'Bin bags', aisle: 'household' } });
    const body = { ids: [milk.id, bags.id], addedOn: '2027-04-05' };
    expect(await cook.unpackShopping({ body })).toEqual(await cook.unpackShopping({ body }));
    expect((await cook.listItems()).items).toMatchObject([
      { id: milk.id, quantity: 500, expiresOn: '2027-04-12' },
    ]);
    expect(await cook.listShopping()).toEqual({ items: [] });
  });
}
