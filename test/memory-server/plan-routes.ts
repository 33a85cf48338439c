import {
  completeRecipe,
  completeShoppingItem,
  datesToPlan,
  emptyWeek,
  foodForDinner,
  hasEnded,
  inAisleOrder,
  kitchenForDinner,
  linkDraft,
  linkWeek,
  shoppingFor,
  unpackedItems,
  withDinner,
  type Day,
  type WeekPlan,
} from '@zestover/core';
import { kitchenOf, requireSubscription, todayOf, type Caller, type Handlers } from './call';
import { stockFridge } from './fridge-routes';
import { writeDrafts } from './recipe-routes';
import { put, refuseAsMissing, type Household, type ShoppingRow } from './records';

const itemsOf = (rows: ShoppingRow[]) => inAisleOrder(rows.map(({ item }) => item));

function listedRow({ shopping }: Household, id: string): ShoppingRow {
  const row = shopping.get(id);
  return row?.status === 'listed' ? row : refuseAsMissing('row');
}

function findWeek(caller: Caller): WeekPlan | null {
  const { week, recipes } = caller.home;
  if (!week || hasEnded(week, todayOf(caller))) return null;
  const days = week.days.map(({ date, recipeId }) => {
    const recipe = recipes.get(recipeId ?? '') ?? null;
    return { date, recipe, recipeId: recipe && recipe.id };
  });
  return { ...week, days };
}

function listWhatToAdd(caller: Caller, plan: WeekPlan): void {
  const { shopping } = caller.home;
  const kitchen = kitchenOf(caller);
  const isOpen = ({ item, status, edited }: ShoppingRow) => status === 'listed' && !item.bought && !edited;
  const planned = [...shopping.values()].filter(({ item }) => item.fromPlanId);
  const own = planned.filter(({ item, status }) => item.fromPlanId === plan.id && status !== 'unpacked');
  const rows = { open: itemsOf(own.filter(isOpen)), settled: itemsOf(own.filter((row) => !isOpen(row))) };

  for (const { item } of planned.filter(isOpen)) shopping.delete(item.id);
  const linked = { ...plan, days: linkWeek(plan.days, kitchen) };
  for (const item of shoppingFor(linked, rows, kitchen.today, caller.newId)) {
    shopping.set(item.id, { item, status: 'listed' });
  }
}

async function planDinners(caller: Caller, plan: WeekPlan, dates: Day[]): Promise<WeekPlan> {
  const { home, newId, now } = caller;
  const kitchen = kitchenOf(caller);
  for (const date of dates) {
    const avoid = plan.days.flatMap((day) => day.recipe?.dish ?? []);
    const [draft] = await writeDrafts(caller, {
      ...foodForDinner(plan.days, date, kitchen),
      avoid,
      count: 1,
    });
    const text = linkDraft(draft!, kitchenForDinner(plan.days, date, kitchen));
    plan = withDinner(plan, date, put(home.recipes, completeRecipe(text, newId(), now())));
  }
  home.week = plan;
  listWhatToAdd(caller, plan);
  return plan;
}

export const planRoutes = {
  getWeekPlan: findWeek,
  planWeek(call) {
    requireSubscription(call);
    const today = todayOf(call);
    const plan = (!call.body.startAgain && findWeek(call)) || emptyWeek(call.newId(), today);
    return planDinners(call, plan, datesToPlan(plan.days, today));
  },
  redoDay(call) {
    requireSubscription(call);
    const { date } = call.params;
    const plan = findWeek(call);
    if (!plan?.days.some((day) => day.date === date) || date < todayOf(call)) refuseAsMissing('day');
    return planDinners(call, plan, [date]);
  },

  listShopping: ({ home }) => ({
    items: itemsOf([...home.shopping.values()].filter(({ status }) => status === 'listed')),
  }),
  getShoppingItem: ({ home, params }) => listedRow(home, params.id).item,
  addShoppingItem({ home, newId, body: { id = newId(), ...typed } }) {
    const row = home.shopping.get(id) ?? { item: completeShoppingItem({ ...typed, id }), status: 'listed' };
    home.shopping.set(id, row);
    return row.item;
  },
  changeShoppingItem({ home, params, body }) {
    const row = listedRow(home, params.id);
    row.edited ||= Object.keys(body).some((field) => field !== 'bought');
    row.item = { ...row.item, ...body };
    return row.item;
  },
  deleteShoppingItem({ home, params }) {
    const row = home.shopping.get(params.id);
    if (row?.status === 'listed') row.status = 'deleted';
    return undefined;
  },
  unpackShopping(call) {
    const { ids, addedOn = todayOf(call) } = call.body;
    const rows = ids
      .flatMap((id) => call.home.shopping.get(id) ?? [])
      .filter(({ status }) => status !== 'deleted');
    const items = stockFridge(call.home, unpackedItems(itemsOf(rows), addedOn));
    for (const row of rows) row.status = 'unpacked';
    return { items };
  },
} satisfies Partial<Handlers>;
