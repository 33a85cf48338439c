import { expect, it } from 'vitest';
import { toRows } from './rows';

const PRODUCTS = 'BEURRE LAIT CAROTTES POULET FARINE SUCRE POMMES JAMBON CAFE MIEL'.split(' ');
const ROWS = PRODUCTS.map((name, row) => `${name}  ${row + 1},50`);

function box(text, from, to, heightAt) {
  return { text, height: 20, start: { x: from, y: heightAt(from) }, end: { x: to, y: heightAt(to) } };
}

it('follows slanting rows across the gap to their prices', () => {
  const boxes = PRODUCTS.flatMap((name, row) => {
    const heightAt = (x) => 24 * row + 0.08 * x;
    return [box(`${row + 1},50`, 500, 550, heightAt), box(name, 0, 150, heightAt)];
  });
  expect(toRows(boxes)).toEqual(ROWS);
});

it('keeps prices with their products where a crease pushes them towards the next row', () => {
  const sag = [0, 4, 9, 14, 17, 17, 14, 9, 4, 0];
  const boxes = PRODUCTS.flatMap((name, row) => [
    box(name, 0, 150, () => 24 * row),
    box(`${row + 1},50`, 500, 550, () => 24 * row + sag[row]),
  ]);
  expect(toRows(boxes)).toEqual(ROWS);
});
