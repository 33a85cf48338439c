import type { FridgeItem } from '../contract/fridge-item';
import type { LeftOut } from '../contract/recipe';
import { isHouseholdGood } from '../food/matching';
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
