import { LIMITS } from '../contract/limits';
import type { PlannedDay, ShoppingItem, WeekPlan } from '../contract/plan';
import { foodKey, isCupboardBasic } from '../cooking/linking';
import { findFood } from '../food/matching';
import { inHandiestUnit, inSmallestUnit, roundTo, type Amount, type Measure } from '../food/units';
import type { Day } from '../fridge/days';
import { completeShoppingItem } from './shopping-items';
import { isStillToCook } from './week';

type Purchase = Amount & { name: string };

const SPOON_MEASURES: readonly Measure[] = ['tbsp', 'tsp', 'pinch'];
const isSpooned = ({ unit }: Amount) => SPOON_MEASURES.includes(unit);
const keyOf = (purchase: Purchase) => `${foodKey(purchase.name)}/${inSmallestUnit(purchase).unit}`;

/** Adds up by food and unit, in grams, millilitres or pieces. Pieces are never added to grams. */
function addUp(purchases: readonly Purchase[]): Map<string, Purchase> {
  const totals = new Map<string, Purchase>();
  const add = (purchase: Purchase) => {
    const soFar = totals.get(keyOf(purchase)) ?? { ...purchase, quantity: 0 };
    totals.set(keyOf(purchase), { ...soFar, quantity: soFar.quantity + purchase.quantity });
  };
  for (const purchase of purchases) {
    if (!isSpooned(purchase)) add({ name: purchase.name, ...inSmallestUnit(purchase) });
  }
  // Spoonfuls join the row that the food already has, or else take the unit that it is sold in.
  for (const { name, ...spoons } of purchases.filter(isSpooned)) {
    const soldIn = inSmallestUnit(findFood(name)?.pack ?? spoons).unit === 'ml' ? 'ml' : 'g';
    const listedIn = ([soldIn, 'g', 'ml'] as const).find((unit) =>
      totals.has(keyOf({ ...spoons, name, unit })),
    );
    add({ name, quantity: inSmallestUnit(spoons).quantity, unit: listedIn ?? soldIn });
  }
  return totals;
}

const toAddOn = (days: readonly PlannedDay[]) =>
  addUp(days.flatMap((day) => day.recipe?.addIngredients ?? []));

interface PlanRows {
  /** Ticked, edited or deleted by the shopper. These stay as they are, and count towards what is needed. */
  settled: readonly ShoppingItem[];
  /** The plan's other rows. */
  open: readonly ShoppingItem[];
}

/** The sum of a linked week's "To add": the rows that replace the open ones, under their ids where they stay. */
export function shoppingFor(plan: WeekPlan, rows: PlanRows, today: Day, newId: () => string): ShoppingItem[] {
  const needed = toAddOn(plan.days.filter((day) => isStillToCook(day, today)));
  const usedUp = toAddOn(plan.days.filter((day) => !isStillToCook(day, today)));
  const settled = addUp(rows.settled);
  const openIds = new Map(rows.open.map((row) => [keyOf(row), row.id]));

  return [...needed].flatMap(([key, need]) => {
    const covered = (settled.get(key)?.quantity ?? 0) - (usedUp.get(key)?.quantity ?? 0);
    const missing = roundTo(need.quantity - Math.max(0, covered), 2);
    // A settled row was rounded to the gram, and one packet of salt lasts the week.
    const isCovered =
      settled.has(key) && (isCupboardBasic(need.name) || (need.unit !== 'pcs' && missing < 1));
    if (missing <= 0 || isCovered) return [];
    const { quantity, unit } = inHandiestUnit({ quantity: missing, unit: need.unit });
    const id = openIds.get(key) ?? newId();
    const row = completeShoppingItem({
      id,
      name: need.name,
      quantity: Math.min(quantity, LIMITS.quantity),
      unit,
    });
    return { ...row, fromPlanId: plan.id };
  });
}
