import { describe, expect, it } from 'vitest';
import { findFood, findFoods, findFoodsInProse, isHouseholdGood, isKindOf } from '.';

const ids = (foods) => foods.map((food) => food.id);

describe('the food that a name means', () => {
  it.each([
    ['TOMATOES', 'tomato'],
    ['Creme Fraiche', 'creme-fraiche'],
    ['cre\u0300me frai\u0302che', 'creme-fraiche'],
    ['6 oeufs', 'egg'],
    ['ŒUFS FRAIS X12', 'egg'],
    ['egg(s)', 'egg'],
    ["flocons d'avoine", 'oats'],
    ['flocons d’avoine', 'oats'],
    ['flocons dʼavoine', 'oats'],
    ['poireau', 'leek'],
    ['poireaux', 'leek'],
    ['2 finely chopped red onions', 'red-onion'],
    ['crunchy peanut butter', 'peanut-butter'],
    ['strawberry yogurt', 'yogurt'],
    ['yaourt à la fraise', 'yogurt'],
    ['YAOURT FRAISE 4X125G', 'yogurt'],
    ['FILET POULET 500G', 'chicken-breast'],
    ['rôti de dinde', 'turkey'],
    ['ROTI DINDE CUIT', 'cooked-turkey'],
    ['tranches de rôti de dinde', 'cooked-turkey'],
    ['POMME GALA', 'apple'],
    ['pommes de terre', 'potato'],
    ['3 cloves of garlic', 'garlic'],
    ['juice of 1 lemon', 'lemon'],
    ['halibut steaks', 'halibut'],
    ['dark chocolate bar', 'dark-chocolate'],
    ['2 bars entiers', 'sea-bass'],
    ['chantilly cake', 'cake'],
    ['Cheese, cheddar', 'cheddar'],
    ['goats cheese', 'goat-s-cheese'],
    ['chicken, beef or vegetable stock', 'chicken-stock'],
    ['butter or olive oil', 'butter'],
    ['anchovies in olive oil', 'anchovy'],
    ['ham and cheese sandwich', 'sandwich'],
    ['sugar-free jam', 'jam'],
    ['eggs free range', 'egg'],
    ['pepper', 'black-pepper'],
    ['peppers', 'bell-pepper'],
    ['leftover roast chicken', 'cooked-chicken'],
    ['avacado', 'avocado'],
    ['brocolli', 'broccoli'],
    ['chiken breast', 'chicken-breast'],
    ['penut butter', 'peanut-butter'],
    ['canned tuna', 'tinned-tuna'],
  ])('%s is %s', (name, id) => {
    expect(findFood(name)?.id).toBe(id);
  });

  it('keeps pâte, pâtes and pâté apart', () => {
    const names = ['pâte', 'pâtes', 'PATES', 'pâté', 'pâtés', 'PATE FEUILLETEE', 'PATE DE CAMPAGNE'];
    expect(ids(names.map((name) => findFood(name)))).toEqual([
      'pastry',
      'pasta',
      'pasta',
      'pate',
      'pate',
      'puff-pastry',
      'pate',
    ]);
  });

  it.each([
    '',
    '  ',
    '???',
    'zorblax',
    'nutty bars',
    'the green one',
    'constructor',
    'a cool place',
    'courgett',
  ])('"%s" is no food', (name) => {
    expect(findFood(name)).toBeUndefined();
    expect(isHouseholdGood(name)).toBe(false);
  });

  it.each(['bleach', 'lemon washing-up liquid', 'chicken cat food', 'GEL DOUCHE AMANDE'])(
    '%s is a household good',
    (name) => {
      expect(findFood(name)).toBeUndefined();
      expect(isHouseholdGood(name)).toBe(true);
    },
  );

  it('lets a chicken breast stand in for chicken, but not chicken stock', () => {
    expect(isKindOf(findFood('chicken breast'), 'chicken')).toBe(true);
    expect(isKindOf(findFood('stilton'), 'cheese')).toBe(true);
    expect(isKindOf(findFood('chicken stock'), 'chicken')).toBe(false);
  });
});

describe('the foods that a text mentions', () => {
  it('lists each food of a name once', () => {
    expect(ids(findFoods('fig and walnut salami with figs'))).toEqual(['fig', 'walnut', 'salami']);
  });

  it.each([
    ['Butterfly the chicken and cut the ginger into pea-sized pieces.', ['chicken', 'ginger']],
    ['Toast the cumin, then fish out the bay leaves.', ['cumin', 'bay-leaf']],
    ['Add the almonds and toast for 2 minutes.', ['almond']],
    ['Serve with radishes and toast for dipping.', ['radish', 'bread']],
    ['Cream the margarine with the sugar.', ['margarine', 'sugar']],
    ['Whisk the eggs and cream until smooth.', ['egg', 'cream']],
    ['Wrap in foil and leave in a warm spot.', []],
    ['Pile into a wrap and roll up.', ['tortilla-wrap']],
    ['Shape balls the size of a large walnut and put them in a cake tin.', []],
    ['Versez dans le moule au lieu du plat, mais sans tasser.', []],
    ['Ajoutez les moules et une cuillère à soupe de persil.', ['mussel', 'parsley']],
  ])('%s', (step, expected) => {
    expect(ids(findFoodsInProse(step))).toEqual(expected);
  });
});
