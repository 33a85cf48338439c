import { DISH_KINDS, foodById } from '@zestover/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { illustrate } from '.';
import { chooseServing } from './choose-serving';
import { composeSvg } from './compose';
import { Dish } from './dish';
import { coveredPot } from './dishes/bowls';
import { LOOKS } from './looks';
import { CREAMY_FOODS, SAUCE_COLOURS } from './looks/sauces';

const BROKEN_FIGURE = /NaN|undefined|Infinity/;

function recipe(kind, names, title = 'Dinner') {
  return { title, kind, ingredients: names.map((name) => ({ name, quantity: 200, unit: 'g' })) };
}

async function colourInTheMiddle(dish) {
  const [red, green, blue] = await sharp(await illustrate(dish))
    .extract({ left: 340, top: 190, width: 220, height: 220 })
    .resize(1, 1)
    .raw()
    .toBuffer();
  return { red, green, blue };
}

describe('a recipe illustration', () => {
  it.each(DISH_KINDS)('of the kind %s is a 900 by 600 JPEG', async (kind) => {
    const image = await illustrate(recipe(kind, ['chicken', 'tomatoes', 'rice', 'basil']));
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 900, height: 600 });
  });

  it.each([
    ['eggs', 'Ham omelette', 'omelette'],
    ['eggs', 'Spanish omelette', 'frittata'],
    ['eggs', 'Scrambled eggs', 'scramble'],
    ['tart', 'Chicken pot pie', 'liddedPie'],
    ['toast', 'Cheese toastie', 'toasties'],
    ['wrap', 'Fish tacos', 'tacos'],
    ['wrap', 'Bean quesadillas', 'quesadillas'],
    ['wrap', 'Beef burgers', 'burger'],
    ['wrap', 'Hot dogs', 'hotDogs'],
    ['dessert', 'Apple crumble', 'bakedPudding'],
    ['dessert', 'Banana pancakes', 'pancakes'],
    ['dessert', 'Pear cake', 'cake'],
    ['other', 'Jacket potatoes', 'stuffedHalves'],
    ['other', 'Hummus with carrots', 'dipAndDippers'],
  ])('of the kind %s called "%s" is served as %s', (kind, title, serving) => {
    const dish = recipe(kind, ['tomato', 'lettuce', 'cheddar', 'egg'], title);
    expect(chooseServing(new Dish(dish)).name).toBe(serving);
    expect(composeSvg(dish)).not.toMatch(BROKEN_FIGURE);
  });

  it('is the same each time, and changes with the ingredients', async () => {
    const draw = (vegetable) => illustrate(recipe('pasta', ['penne', vegetable]));
    const first = await draw('broccoli');
    expect(first.equals(await draw('broccoli'))).toBe(true);
    expect(first.equals(await draw('mushrooms'))).toBe(false);
  });

  it('shows pea soup green and tomato soup red', async () => {
    const pea = await colourInTheMiddle(recipe('soup', ['petits pois', 'potato', 'onion']));
    const tomato = await colourInTheMiddle(recipe('soup', ['tomatoes', 'potato', 'onion']));
    expect(pea.green).toBeGreaterThan(pea.red + 15);
    expect(tomato.red).toBeGreaterThan(tomato.green + 60);
  });

  it('keeps a side salad out of a gratin, but puts it in a wrap', () => {
    const foods = ['ham', 'lettuce'];
    expect(new Dish(recipe('gratin', foods)).filling).toHaveLength(1);
    expect(new Dish(recipe('wrap', foods)).filling).toHaveLength(2);
  });

  it('leaves the lid on a dish of unknown foods', () => {
    expect(chooseServing(new Dish(recipe('salad', ['zorblat'])))).toBe(coveredPot);
  });

  it('can draw every food that has a look', () => {
    const broken = [...LOOKS.keys()].filter((id, index) => {
      const dish = recipe(DISH_KINDS[index % DISH_KINDS.length], [foodById(id).name]);
      return BROKEN_FIGURE.test(composeSvg(dish));
    });
    expect(broken).toEqual([]);
  });

  it('holds none of the words that a user typed', () => {
    const svg = composeSvg(recipe('salad', ['<text>Gran’s</text> tomatoes'], '"><text>Gran’s salad'));
    expect(svg).not.toMatch(/Gran|<text/);
  });

  it('has looks only for foods that the catalogue holds', () => {
    const ids = [...LOOKS.keys(), ...SAUCE_COLOURS.flatMap(([foodIds]) => foodIds), ...CREAMY_FOODS];
    expect(ids.filter((id) => !foodById(id))).toEqual([]);
  });
});
