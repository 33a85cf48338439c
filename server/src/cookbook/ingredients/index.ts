import { FOODS, foodById, weigh, type Food } from '@zestover/core';
import { DAIRY } from './dairy';
import { FISH } from './fish';
import { FLAVOURINGS } from './flavourings';
import { FRUIT } from './fruit';
import { GREENS } from './greens';
import { splitIds, type Handling } from './handling';
import { MEAT } from './meat';
import { namesOf, type Names } from './names';
import { READY_MADE } from './ready-made';
import { STAPLES } from './staples';
import { VEGETABLES } from './vegetables';

/** A food of the catalogue that the cookbook knows how to cook. */
export interface Ingredient extends Names {
  food: Food;
  handling: Handling;
  /** The id that dishes ask for it by, besides its own. */
  role: string;
  /** The food and every wider food that it is a kind of. */
  lineage: readonly Food[];
  portionGrams: number;
  isBasic: boolean;
  isMeatOrFish: boolean;
  isHardToFind: boolean;
}

export const HANDLING = [VEGETABLES, GREENS, FRUIT, MEAT, FISH, DAIRY, STAPLES, FLAVOURINGS, READY_MADE]
  .flatMap((table) => Object.entries(table))
  .flatMap(([ids, handling]) => splitIds(ids).map((id) => [id, handling] as const));

const handlingById = new Map(HANDLING);

function lineageOf(food: Food | undefined): Food[] {
  return food ? [food, ...lineageOf(foodById(food.kindOf ?? ''))] : [];
}

/** A cut of meat, or a tinned or frozen kind, does not cook as the wider food does. */
function cooksLike(food: Food, wider: Food): boolean {
  return food === wider || (food.category !== 'meat' && food.aisle === wider.aisle);
}

function ingredientOf(food: Food): Ingredient[] {
  const lineage = lineageOf(food);
  const known = lineage.find((wider) => handlingById.has(wider.id));
  const handling = known && cooksLike(food, known) && handlingById.get(known.id);
  if (!handling) return [];
  const { counted, called, titled } = namesOf(food);
  return [
    {
      food,
      handling,
      role: handling.like ?? known.id,
      lineage,
      portionGrams: weigh(handling.portion, food.pieceGrams),
      isBasic: food.traits.includes('basic'),
      isMeatOrFish: food.category === 'meat' || food.category === 'fish',
      isHardToFind: handling.hardToFind === true,
      counted,
      called,
      titled,
    },
  ];
}

export const INGREDIENTS = new Map(FOODS.flatMap(ingredientOf).map((each) => [each.food.id, each]));

/** Whether a dish has no use for both: one is a kind of the other, or they are two cheeses for one job. */
export function overlap(a: Ingredient, b: Ingredient): boolean {
  return (
    (a.role === b.role && a.food.aisle !== 'produce') ||
    a.lineage.includes(b.food) ||
    b.lineage.includes(a.food)
  );
}
