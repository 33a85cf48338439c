import type { FridgeItem } from '../contract/fridge-item';
import type { LeftOut } from '../contract/recipe';
import type { Aisle, Food } from '../food/food';
import { findFood, findFoods, isHouseholdGood, isKindOf } from '../food/matching';
import type { Day } from '../fridge/days';
import { isHeldBack } from '../fridge/expiry';
import { findNameConflicts, hasAllergy, isRecognised, type Restrictions } from '../safety';

export type Objection = Omit<LeftOut, 'name'>;

/** Why a food must stay out of this user's recipes, if it must. */
export function objectionToName(name: string, restrictions: Restrictions): Objection | undefined {
  if (isHouseholdGood(name)) return { reason: 'not-food' };
  const [conflict] = findNameConflicts(name, restrictions);
  if (conflict) return { reason: 'conflict', restriction: conflict.restriction };
  if (hasAllergy(restrictions) && !isRecognised(name)) return { reason: 'unrecognised' };
}

export function objectionToItem(
  item: FridgeItem,
  restrictions: Restrictions,
  day: Day,
): Objection | undefined {
  for (const name of item.leftoverOf ?? [item.name]) {
    const objection = objectionToName(name, restrictions);
    if (objection) return objection;
  }
  if (isHeldBack(item, day)) return { reason: 'past-date' };
}

/** Whether a plainer name would let a food into this user's recipes. No name tells what is in a bought curry. */
export function needsPlainerName(name: string, restrictions: Restrictions): boolean {
  if (!hasAllergy(restrictions) || isRecognised(name)) return false;
  return (
    objectionToName(name, restrictions)?.reason === 'unrecognised' &&
    !findFood(name)?.traits.includes('varies')
  );
}

/** Here the word that we cannot read is as a rule the filling: "chocolat noi" may be noisette. */
const FLAVOURED_AISLES: readonly Aisle[] = ['snacks', 'frozen'];

/** The food to propose for an unrecognised name, if that drops no other food that the name mentions. */
export function plainFoodIn(name: string): Food | undefined {
  const food = findFood(name);
  if (!food || FLAVOURED_AISLES.includes(food.aisle) || !isRecognised(food.name)) return undefined;
  return findFoods(name).every(({ id }) => isKindOf(food, id)) ? food : undefined;
}
