import { ALLERGENS, DIETS, findFood, findFoods, findNameConflicts, isKindOf } from '@zestover/core';
import { translate } from './translate';

const EVERY_RESTRICTION = { allergies: [...ALLERGENS], intolerances: ['lactose'], diets: [...DIETS] };

const restrictionsOn = (name: string) =>
  findNameConflicts(name, EVERY_RESTRICTION).map(({ restriction }) => restriction);

/** Any food can be someone's own allergy, so the foods count as well as the usual allergens. */
function keepsContents(name: string, label: string): boolean {
  const [restrictions, foods] = [restrictionsOn(name), findFoods(name)];
  return (
    restrictionsOn(label).every((restriction) => restrictions.includes(restriction)) &&
    findFoods(label).every(({ id }) =>
      foods.some((food) => isKindOf(food, id) || food.madeWith?.includes(id)),
    )
  );
}

interface Wording {
  /** The label's own words, spelt out. */
  spelt: string;
  isFrench: boolean;
  isSeveral: boolean;
  /** A model's name for it. */
  proposed: string;
}

/** Plain English where that provably means the same, and else the label's own words. */
export function nameProduct({ spelt, isFrench, isSeveral, proposed }: Wording): string {
  if (proposed) return keepsContents(proposed, spelt) ? proposed : `${proposed} (${spelt})`;
  const english = isFrench ? translate(spelt, isSeveral) : undefined;
  const food = findFood(spelt);
  return english && food && findFood(english) === food && keepsContents(english, spelt) ? english : spelt;
}
