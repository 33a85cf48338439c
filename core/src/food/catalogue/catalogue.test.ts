import { describe, expect, it } from 'vitest';
import { findFood, foodById, isHouseholdGood } from '../matching';
import { namesOf } from '../matching/kinds';
import { EVERYDAY_FOODS } from '../matching/vocabulary/everyday-foods';
import { HINTS, HINTS_IN_NAMES, HINTS_WHEN_ALONE, ROOTS } from '../matching/vocabulary/ambiguous-words';
import { FOODS, HOUSEHOLD_GOODS } from '.';

const idsWhere = (isWrong) => FOODS.filter(isWrong).map((food) => food.id);

describe('the catalogue', () => {
  it('holds at least 700 foods, each once', () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(700);
    expect(idsWhere((food) => foodById(food.id) !== food)).toEqual([]);
  });

  it('refers only to foods that it holds', () => {
    const ids = [
      ...FOODS.flatMap(({ kindOf, madeWith = [] }) => (kindOf ? [kindOf, ...madeWith] : madeWith)),
      ...[...HINTS, ...HINTS_IN_NAMES, ...HINTS_WHEN_ALONE, ...ROOTS].map(([, id]) => id),
    ];
    expect(ids.filter((id) => !foodById(id))).toEqual([]);
    expect(EVERYDAY_FOODS.filter((name) => !findFood(name))).toEqual([]);
  });

  it('has no food that is a kind of itself', () => {
    const depth = (food, steps = 0) =>
      food.kindOf && steps < 9 ? depth(foodById(food.kindOf), steps + 1) : steps;
    expect(idsWhere((food) => depth(food) === 9)).toEqual([]);
  });

  it('finds every food by each of its names, but for two words that English and French use differently', () => {
    const strays = FOODS.flatMap((food) => namesOf(food).filter((name) => findFood(name) !== food));
    expect(strays.sort()).toEqual(['prune', 'raisin']);
  });

  it('takes no household good for food', () => {
    expect(HOUSEHOLD_GOODS.filter((name) => findFood(name) || !isHouseholdGood(name))).toEqual([]);
  });

  it('has possible weights and nutrients', () => {
    const isImpossible = ({ kcal, proteinG, carbsG, sugarsG, fatG, saturatesG }) =>
      kcal > 902 || proteinG + carbsG + fatG > 102 || sugarsG > carbsG + 1 || saturatesG > fatG + 0.5;
    expect(idsWhere((food) => !(food.pieceGrams > 0 && food.pack.quantity > 0))).toEqual([]);
    expect(idsWhere((food) => isImpossible(food.nutrients) || isImpossible(food.cooked ?? {}))).toEqual([]);
  });

  it.each([
    ['pork', 'meat'],
    ['lactose', 'milk'],
  ])('never lists %s without %s', (narrow, wide) => {
    const holds = (food, content) => [...food.allergens, ...food.dietClasses].includes(content);
    expect(idsWhere((food) => holds(food, narrow) && !holds(food, wide))).toEqual([]);
  });

  it('marks everything at the meat and fish counters', () => {
    const seafood = ['fish', 'crustacean', 'mollusc'];
    expect(idsWhere((food) => food.category === 'meat' && !food.dietClasses.includes('meat'))).toEqual([]);
    expect(
      idsWhere((food) => food.category === 'fish' && !food.allergens.some((each) => seafood.includes(each))),
    ).toEqual([]);
  });

  it.each([
    ['peanut', /peanut|cacahu|arachi/i],
    ['tree-nut', /almond|walnut|hazelnut|cashew|pecan|pistach|macadamia|cajou/i],
    ['sesame', /s[eé]same|tahin/i],
    ['soy', /\bso[yj]a?\b|tofu/i],
    ['gluten', /\b(wheat|barley|spelt|épeautre|seigle)\b/i],
    ['mustard', /mustard|moutarde/i],
    ['crustacean', /prawn|shrimp|crevette/i],
    ['fish', /anchov|anchois|\btuna|salmon|saumon/i],
  ])('lets no longer name hide %s', (allergen, word) => {
    const lacking = FOODS.filter((food) => !food.allergens.includes(allergen));
    expect(lacking.flatMap(namesOf).filter((name) => word.test(name))).toEqual([]);
  });
});
