import { ALLERGENS, DIETS, findFood, findFoods, findNameConflicts, isKindOf } from '@zestover/core';
import { withoutMaker } from './makers';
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
  const plain = withoutMaker(spelt);
  const food = findFood(plain);
  const meansTheSame = (name = '') => food && findFood(name) === food && keepsContents(name, spelt);
  return [isFrench ? translate(plain, isSeveral) : undefined, plain].find(meansTheSame) ?? spelt;
}
