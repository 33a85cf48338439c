import type { Goal, Preferences } from '../contract/account';
import type { Nutrients } from '../food/food';
import { findConflicts, findNameConflicts } from '../safety';
import type { NutriScore } from './nutri-score';
import { amountIn, totalOf } from './nutrients';
import { per100gOf, percentOf, weightOf, type Plate } from './plate';

/** Ways to say one thing about a plate, best first, or none if it does not apply. */
type Advice = (plate: Plate) => string[];

const MEAL_FROM_KCAL = 300;
const HEARTY_MEAL_KCAL = 650;
const ENOUGH_PROTEIN_G = 18;
const ENOUGH_PLANTS_PERCENT = 30;
const MUCH_RED_MEAT_PERCENT = 35;
const PROTEIN_FOODS = ['an egg', 'chickpeas', 'tofu', 'pumpkin seeds'];

/** Too much for one sitting, or concentrated enough to cost the plate several Nutri-Score points. */
const TOO_MUCH = {
  saltG: { inAll: 3, per100g: 1 },
  saturatesG: { inAll: 13, per100g: 5 },
  sugarsG: { inAll: 30, per100g: 12 },
};

function isMeal(plate: Plate): boolean {
  return totalOf(plate, 'kcal') >= MEAL_FROM_KCAL;
}

function hasTooMuch(plate: Plate, nutrient: keyof typeof TOO_MUCH): boolean {
  const { inAll, per100g } = TOO_MUCH[nutrient];
  return totalOf(plate, nutrient) > inAll || per100gOf(plate, nutrient) > per100g;
}

/** The food that brings over half of the nutrient to a plate of several, if one does. */
function mainSource(plate: Plate, nutrient: keyof Nutrients): string[] {
  const half = totalOf(plate, nutrient) / 2;
  return plate
    .filter((served) => plate.length > 1 && served.food && amountIn(served, nutrient) > half)
    .map(({ name }) => name.toLowerCase());
}

const lessSalt: Advice = (plate) => {
  if (!hasTooMuch(plate, 'saltG')) return [];
  return [
    ...mainSource(plate, 'saltG').map(
      (food) => `Most of the salt here comes from the ${food}. Try half as much.`,
    ),
    'This is a salty plate, so go easy on seasoning for the rest of the day.',
  ];
};

const lessSaturatedFat: Advice = (plate) => {
  if (!hasTooMuch(plate, 'saturatesG')) return [];
  return [
    ...mainSource(plate, 'saturatesG').map(
      (food) => `Most of the saturated fat here comes from the ${food}. A smaller helping keeps the taste.`,
    ),
    'This is a rich plate. Enjoy a small helping, and keep the next meal light.',
  ];
};

const lessSugar: Advice = (plate) => {
  // The sugar in whole fruit is no reason to eat less of it.
  const withoutFruitSugar = plate.map((served) =>
    served.food?.traits.includes('fruit-veg-legume')
      ? { ...served, per100g: { ...served.per100g, sugarsG: 0 } }
      : served,
  );
  if (!hasTooMuch(withoutFruitSugar, 'sugarsG')) return [];
  return [
    ...['berries', 'a pear', 'melon'].map(
      (fruit) => `This is high in sugar. Try half the portion with ${fruit}.`,
    ),
    'This is a very sweet plate, best kept as an occasional treat.',
  ];
};

const lessRedMeat: Advice = (plate) => {
  if (percentOf(plate, 'red-meat') < MUCH_RED_MEAT_PERCENT) return [];
  return ['lentils', 'mushrooms', 'white beans'].map(
    (food) => `Red meat makes up much of this plate. Next time, swap half of it for ${food}.`,
  );
};

const fewerCalories: Advice = (plate) => {
  const kcal = totalOf(plate, 'kcal');
  if (kcal <= HEARTY_MEAL_KCAL) return [];
  const third = Math.round(kcal / 30) * 10;
  return [`This is a generous plate. Keep a third for tomorrow and it is about ${third} kcal lighter.`];
};

const moreCalories: Advice = (plate) => {
  if (totalOf(plate, 'kcal') >= HEARTY_MEAL_KCAL) return [];
  return [
    ...['half an avocado', 'a handful of almonds', 'a banana'].map(
      (food) => `To gain weight, have ${food} with this, for at least 100 kcal more.`,
    ),
    'To gain weight, take a larger helping or add a snack later on.',
  ];
};

const moreProtein: Advice = (plate) => {
  if (!isMeal(plate) || totalOf(plate, 'proteinG') >= ENOUGH_PROTEIN_G) return [];
  return [
    ...PROTEIN_FOODS.map((food) => `This plate is light on protein. Add ${food} to make it last you longer.`),
    'This plate is light on protein. Add some that suits you to make it last you longer.',
  ];
};

const morePlants: Advice = (plate) => {
  if (percentOf(plate, 'fruit-veg-legume') >= ENOUGH_PLANTS_PERCENT) return [];
  return (isMeal(plate) ? ['green beans', 'carrots', 'broccoli'] : ['an apple', 'an orange', 'carrots']).map(
    (food) => `Have ${food} on the side, for more fibre and vitamins.`,
  );
};

const roundOut: Advice = (plate) => {
  const vegetables = plate.filter(({ food }) => food?.category === 'vegetables');
  const isSideDish = !isMeal(plate) && weightOf(vegetables) > weightOf(plate) / 2;
  if (!isSideDish || totalOf(plate, 'proteinG') >= ENOUGH_PROTEIN_G) return [];
  return PROTEIN_FOODS.map((food) => `This is a light plate. To make a meal of it, add ${food}.`);
};

const ADVICE_BY_GOAL: Record<Goal, Advice[]> = {
  lose: [
    fewerCalories,
    lessSugar,
    lessSaturatedFat,
    morePlants,
    moreProtein,
    lessSalt,
    lessRedMeat,
    roundOut,
  ],
  gain: [moreCalories, moreProtein, lessSalt, morePlants],
  maintain: [lessSugar, lessSaturatedFat, lessSalt, moreProtein, morePlants, lessRedMeat, roundOut],
  balanced: [lessSugar, lessSalt, lessSaturatedFat, morePlants, lessRedMeat, moreProtein, roundOut],
};

const RULED_OUT = 'This plate may hold something that you avoid. Check what went into it before you eat.';
const WELL_CHOSEN =
  'A good choice. Vary the colours on your plate through the week for a wider range of vitamins.';
const NOW_AND_THEN = 'Enjoy this now and then, with fresher plates in between.';

/** The most pressing advice for the goal, in words that name no food that the user avoids or dislikes. */
export function chooseTip(plate: Plate, letter: NutriScore['letter'], preferences: Preferences): string {
  if (plate.some(({ name }) => findNameConflicts(name, preferences).length > 0)) return RULED_OUT;
  const unwanted = { ...preferences, allergies: [...preferences.allergies, ...preferences.dislikes] };
  const tip = ADVICE_BY_GOAL[preferences.goal]
    .flatMap((advice) => advice(plate))
    .find((text) => findConflicts({ steps: [text] }, unwanted).length === 0);
  return tip ?? (letter === 'A' || letter === 'B' ? WELL_CHOSEN : NOW_AND_THEN);
}
