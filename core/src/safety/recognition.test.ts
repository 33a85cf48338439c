import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findFood, findFoods, findFoodsInProse, FOODS, matchesSearch, searchFoods } from '../food/matching';
import { findConflicts, findNameConflicts, findUnrecognised, isRecognised } from '.';

describe('what the check vouches for', () => {
  it.each([
    'water',
    'ice cubes',
    '2 large organic onions, finely chopped',
    'leftover roast chicken',
    'Tesco Finest mature cheddar 350g',
    '½ pack of smoked bacon',
    'tomates cerises bio en barquette',
    'vegetable or chicken stock',
    'gluten-free sausages',
    'mushroms',
    'last of the cream, opened Tuesday',
    'limp carrots (freezer)',
    'Knorr chicken stock cubes',
    'Alpro oat milk',
    'Birds Eye peas',
    'Heinz ketchup',
    'Président brie',
    'Lactel lait UHT',
    'Tabasco sauce',
    'Thai basil',
    'milk 2 l',
    'venison sausages',
    'strawberry yogurt',
    'chicken, in bite-size pieces',
  ])('%s', (name) => {
    expect(isRecognised(name)).toBe(true);
  });

  it.each([
    '',
    'zorblax',
    'zorblax sauce',
    'chicken with zorblax',
    'rice 花生',
    'rice 🥜',
    'house marinade',
    'mushroom sauce',
    'marinated chicken',
    'Thai chicken',
    'crispy cod',
    'mustard sauce',
    'tuna salad',
    'poulet au citron',
    'oat bar',
    'Knorr poulet',
    'Müller strawberry',
    'Alpro vanilla',
    'Birds Eye chicken',
    'biscuits',
    'hoisin sauce',
    'tuna fishh',
    'creamy leeks',
    'leftover curry',
    'finely chopped',
    'almond shampoo',
    'chocolat no',
    'chocolat s',
    'yaourt à la',
    'hot chicken wings',
  ])('not "%s"', (name) => {
    expect(isRecognised(name)).toBe(false);
  });

  it('lists the unrecognised names of both ingredient lists, once each', () => {
    const haveIngredients = [{ name: 'leeks' }, { name: 'zorblax' }];
    const addIngredients = [{ name: 'zorblax' }, { name: 'house marinade' }];
    expect(findUnrecognised({ haveIngredients, addIngredients })).toEqual(['zorblax', 'house marinade']);
  });

  it('vouches for every catalogue food whose contents do not vary', () => {
    const wrong = FOODS.filter((food) => isRecognised(food.name) === food.traits.includes('varies'));
    expect(wrong.map((food) => food.id)).toEqual([]);
  });
});

describe('a food that only a step adds', () => {
  it.each([
    ['Sprinkle with Crunchy Zorbas and serve.', 'Crunchy Zorbas'],
    ['Fold in the chocolate Zorbas.', 'the chocolate Zorbas'],
    ['Stir in 2 tbsp of blarg paste, then simmer.', '2 tbsp of blarg paste'],
    ['Top each bowl with mint and a spoonful of zorblax.', 'a spoonful of zorblax'],
    ['Drizzle with hoisin sauce.', 'hoisin sauce'],
    ['Parsemez de zorbas concassés.', 'zorbas concassés'],
  ])('is unrecognised in "%s"', (step, text) => {
    expect(findUnrecognised({ steps: [step] })).toEqual([text]);
  });

  it.each([
    'Add the rice and resist stirring.',
    'Pour in the slurry, then top with a weight.',
    'Add stock gradually, and season with care.',
    'Spread with a palette knife and sprinkle with grated Parmesan.',
    'Add oil to a Dutch oven. Finish with a spritz of lemon.',
    'Versez l’appareil, arrosez de temps en temps et servez de suite.',
  ])('is not seen in "%s"', (step) => {
    expect(findUnrecognised({ steps: [step] })).toEqual([]);
  });

  it('is named once if the list has it too', () => {
    const addIngredients = [{ name: 'Zorbas' }, { name: 'hoisin' }];
    const steps = ['Top with crushed Zorbas and hoisin sauce.'];
    expect(findUnrecognised({ addIngredients, steps })).toEqual(['Zorbas', 'hoisin']);
  });
});

describe('generated text', () => {
  const food = fc.constantFrom(...FOODS);
  const glue = fc.constantFrom(
    'or',
    'and',
    'de',
    'sans',
    'free',
    'vegan',
    'the',
    'size of',
    ',',
    '(',
    '’',
    '-',
    's',
  );
  const text = fc
    .array(
      fc.oneof(
        food.map(({ name }) => name),
        food.map(({ french }) => french),
        glue,
        fc.string({ unit: 'binary' }),
      ),
    )
    .map((parts) => parts.join(' '));

  it('is always read, and a conflict always quotes it', () => {
    const property = fc.property(text, text, (written, term) => {
      for (const read of [findFood, findFoods, findFoodsInProse, searchFoods, isRecognised]) read(written);
      matchesSearch(written, term);
      const recipe = { title: written, addIngredients: [{ name: written }], steps: [written] };
      for (const conflict of findConflicts(recipe, { allergies: [term], diets: ['vegan'] })) {
        expect(written).toContain(conflict.text);
      }
    });
    fc.assert(property, { seed: 3, numRuns: 150 });
  });

  it('never loses an allergen to the food named beside it', () => {
    const joint = fc.constantFrom(', ', ' or ', ' with ', ' & ', ' / ');
    const property = fc.property(food, joint, food, (first, between, second) => {
      const allergies = [...new Set([...first.allergens, ...second.allergens])];
      const conflicts = findNameConflicts(first.name + between + second.name, { allergies });
      expect(conflicts.map(({ restriction }) => restriction)).toEqual(allergies);
    });
    fc.assert(property, { seed: 3, numRuns: 3000 });
  });

  it('is read to its end, however long', () => {
    const step = `${'Stir the rice or, '.repeat(5000)} then add peanuts.`;
    expect(findConflicts({ steps: [step] }, { allergies: ['peanut'] })).toHaveLength(1);
  });
});
