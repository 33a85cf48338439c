import {
  acceptsChange,
  addMeals,
  addWaste,
  changeItem,
  completeItem,
  inFridge,
  LIMITS,
  NO_IMPACT,
  Refusal,
  takeFromItem,
  wasteOf,
  type FridgeItem,
} from '@zestover/core';
import { todayOf, type Handlers } from './call';
import { put, refuseAsMissing, type Household } from './records';

/** Adds the items whose ids are new, and returns all of them as they are stored. */
export function stockFridge({ items }: Household, added: FridgeItem[]): FridgeItem[] {
  const all = [...items.values(), ...added.filter(({ id }) => !items.has(id))];
  if (all.filter((item) => item.status === 'active').length > LIMITS.activeItems) {
    throw new Refusal('limit-reached', 'The fridge is full.');
  }
  return added.map((item) => items.get(item.id) ?? put(items, item));
}

export const fridgeRoutes = {
  listItems: ({ home }) => ({ items: inFridge([...home.items.values()]) }),
  getItem: ({ home, params }) => home.items.get(params.id) ?? refuseAsMissing('item'),
  addItem: (call) =>
    stockFridge(call.home, [completeItem({ id: call.newId(), ...call.body }, todayOf(call))])[0]!,

  changeItem({ home, now, params, body }) {
    const item = home.items.get(params.id);
    if (!item || !acceptsChange(item, body)) refuseAsMissing('item');
    return put(home.items, changeItem(item, body, now()));
  },

  deleteItem({ home, now, params }) {
    const item = home.items.get(params.id);
    return void (item && put(home.items, changeItem(item, { status: 'deleted' }, now())));
  },

  takePortion({ home, now, params, body }) {
    if (home.portionIds.has(body.id)) return undefined;
    const item = home.items.get(params.id);
    if (item?.status !== 'active') refuseAsMissing('item');
    const fate = { status: body.status, statusAt: new Date(body.statusAt ?? now()).toISOString() };
    for (const row of takeFromItem(item, body, fate)) put(home.items, row);
    home.portionIds.add(body.id);
  },

  getImpact({ home }) {
    const meals = [...home.meals.values()].map(({ log, cookedOn }) => ({
      ...log,
      month: cookedOn.slice(0, 7),
      meals: 1,
    }));
    const wasted = [...home.items.values()].filter((item) => item.status === 'wasted');
    return addWaste(
      meals.reduce(addMeals, NO_IMPACT),
      wasted.map((item) => wasteOf(item)),
    );
  },
} satisfies Partial<Handlers>;
