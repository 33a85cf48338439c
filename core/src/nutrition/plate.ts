import type { DishComponent } from '../contract/scan';
import type { Food, FoodTrait, Nutrients } from '../food/food';
import { findFood, findFoods, foodById } from '../food/matching';
import { isRecognised } from '../safety';
import { asServed, totalOf, type Helping } from './nutrients';

interface ServedFood extends Helping {
  name: string;
  food?: Food;
}

export type Plate = readonly ServedFood[];

/** The medians of Ciqual's prepared dishes. Taking an unknown food as free of salt and sugar would flatter it. */
const TYPICAL_DISH: Nutrients = {
  kcal: 136,
  proteinG: 8.1,
  carbsG: 8.5,
  sugarsG: 1.9,
  fatG: 6.4,
  saturatesG: 1.8,
  fibreG: 1.7,
  saltG: 0.87,
};

const MOST_SEASONING_GRAMS = 10;

function completeEstimate(estimate: DishComponent['per100g']): Nutrients {
  const figures = { ...TYPICAL_DISH, ...estimate };
  return {
    ...figures,
    sugarsG: (figures.carbsG * TYPICAL_DISH.sugarsG) / TYPICAL_DISH.carbsG,
    saturatesG: (figures.fatG * TYPICAL_DISH.saturatesG) / TYPICAL_DISH.fatG,
  };
}

/** "Apple knish" is no apple and "chicken with rice" no chicken: there the model's estimate is closer. */
function catalogueFood({ name, grams, per100g }: DishComponent): Food | undefined {
  const food = findFood(name);
  // A whole helping of "pepper" is the vegetable.
  if (food?.id === 'black-pepper' && grams > MOST_SEASONING_GRAMS) return foodById('bell-pepper');
  if (!food || !per100g) return food;
  const isPreparedDish = food.traits.includes('varies') || food.madeWith !== undefined;
  const isWholeName = isRecognised(name) && findFoods(name).length === 1;
  return isPreparedDish || isWholeName ? food : undefined;
}

export function plateOf(components: readonly DishComponent[]): Plate {
  return components.map((component) => {
    const { name, grams, per100g } = component;
    const food = catalogueFood(component);
    return { name, grams, food, per100g: food ? asServed(food, name) : completeEstimate(per100g) };
  });
}

export function weightOf(plate: Plate): number {
  return plate.reduce((total, { grams }) => total + grams, 0);
}

export function per100gOf(plate: Plate, nutrient: keyof Nutrients): number {
  return (100 * totalOf(plate, nutrient)) / weightOf(plate);
}

/** How much of the plate's weight has the trait, in per cent. */
export function percentOf(plate: Plate, trait: FoodTrait): number {
  return (100 * weightOf(plate.filter(({ food }) => food?.traits.includes(trait)))) / weightOf(plate);
}
