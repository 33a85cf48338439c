import { DISH_KINDS, foodById, FOODS } from '@zestover/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { illustrate } from '.';
import { composeSvg } from './compose';
import { LOOKS } from './looks';
import { CREAMY_FOODS, SAUCE_COLOURS } from './looks/sauces';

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

  it('can draw every food in the catalogue', () => {
    const broken = FOODS.filter(({ name }, index) =>
      /NaN|undefined|Infinity/.test(composeSvg(recipe(DISH_KINDS[index % DISH_KINDS.length], [name]))),
    );
    expect(broken.map(({ id }) => id)).toEqual([]);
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
