import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { GOALS } from '../contract';
import { findFood, FOODS } from '../food';
import { ALLERGENS, DIETS, findConflicts } from '../safety';
import { scoreDish } from './dish-score';

const ANYONE = { diets: [], allergies: [], intolerances: [], dislikes: [], goal: 'balanced', servings: 2 };
const ESTIMATE = { kcal: 400, proteinG: 5, carbsG: 50, fatG: 20 };

function score(gramsByName, preferences = {}, per100g?) {
  const components = Object.entries(gramsByName).map(([name, grams]) => ({ name, grams, per100g }));
  return scoreDish(components, { ...ANYONE, ...preferences });
}

describe('the figures', () => {
  test("rice on a plate is cooked rice, whatever the model's estimate", () => {
    expect(score({ rice: 200 }, {}, ESTIMATE).kcal).toBe(2 * findFood('rice')!.cooked!.kcal);
  });

  test('salmon that is called raw is raw', () => {
    expect(score({ 'raw salmon': 100 }).kcal).toBe(findFood('salmon')!.nutrients.kcal);
  });

  test.each(['zorblax', 'apple zorblax', 'chicken with broccoli'])(
    "200 g of %s is no catalogue food, so it takes the model's estimate",
    (name) => {
      const result = score({ [name]: 200 }, {}, ESTIMATE);
      expect(result).toMatchObject({ kcal: 800, proteinG: 10, carbsG: 100, fatG: 40 });
      expect(result.nutriScore).toBe('D');
    },
  );

  test('a helping of pepper is the vegetable', () => {
    expect(score({ pepper: 100 })).toEqual(score({ 'bell pepper': 100 }));
  });

  test('a corrected portion changes the calories and the score', () => {
    const [before, after] = [20, 200].map((grams) => score({ broccoli: 200, cheddar: grams }));
    expect(after.kcal).toBeGreaterThan(before.kcal + 600);
    expect(after.score).toBeLessThan(before.score);
  });

  test('lentils and vegetables get an A, and salami with cheese an E', () => {
    expect(score({ lentils: 200, carrots: 100, spinach: 80 }).nutriScore).toBe('A');
    expect(score({ salami: 80, cheddar: 60 }).nutriScore).toBe('E');
  });
});

describe('the tip', () => {
  test('follows the goal', () => {
    const dinner = { pasta: 350, chicken: 150, courgette: 250 };
    expect(score(dinner, { goal: 'lose' }).tip).toMatch(/Keep a third for tomorrow/);
    expect(score(dinner, { goal: 'gain' }).tip).not.toMatch(/third|smaller|half/);
    expect(score({ cod: 120, broccoli: 150 }, { goal: 'gain' }).tip).toMatch(/To gain weight/);
  });

  test('names where the salt comes from', () => {
    expect(score({ melon: 150, prosciutto: 80 }).tip).toMatch(/salt here comes from the prosciutto/);
  });

  test('finds no fault with fruit, or with an avocado', () => {
    expect(score({ grapes: 200, banana: 120 }, { goal: 'lose' }).tip).toMatch(/good choice/);
    expect(score({ avocado: 90 }).tip).toMatch(/good choice/);
  });

  test('suggests the next food when one is ruled out or disliked', () => {
    const tipFor = (preferences) => score({ rice: 250 }, { goal: 'maintain', ...preferences }).tip;
    expect(tipFor({})).toMatch(/an egg/);
    expect(tipFor({ diets: ['vegan'] })).toMatch(/chickpeas/);
    expect(tipFor({ allergies: ['egg', 'pois chiches'] })).toMatch(/tofu/);
    expect(tipFor({ allergies: ['egg', 'soy'], dislikes: ['chickpea'] })).toMatch(/pumpkin seeds/);
  });

  test('never praises a plate that holds an allergen', () => {
    expect(score({ prawns: 120, broccoli: 200 }, { allergies: ['crustacean'] }).tip).toMatch(
      /something that you avoid/,
    );
  });
});

test('on any plate, the score agrees with the letter and the tip passes the allergy check', () => {
  const name = fc.constantFrom(...FOODS.map((food) => food.name), 'zorblax');
  const plate = fc.array(fc.record({ name, grams: fc.integer({ min: 1, max: 400 }) }), {
    minLength: 1,
    maxLength: 4,
  });
  const preferences = fc.record({
    goal: fc.constantFrom(...GOALS),
    diets: fc.subarray([...DIETS], { maxLength: 1 }),
    allergies: fc.subarray([...ALLERGENS, 'legumes', 'avocado', 'carrot', 'apple', 'fruit'], {
      maxLength: 5,
    }),
  });
  fc.assert(
    fc.property(plate, preferences, (components, chosen) => {
      const { score, nutriScore, tip } = scoreDish(components, { ...ANYONE, ...chosen });
      expect('EDCBAA'[Math.floor(score / 20)]).toBe(nutriScore);
      expect(findConflicts({ steps: [tip] }, chosen)).toEqual([]);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
