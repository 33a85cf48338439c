import { CREAM, darken, lighten, mix } from '../drawing/colour';
import { fill, stroke, thing } from '../drawing/paint';
import { dashes, roundPatch } from '../drawing/patch';
import { arc, around, blob, box, CENTRE, disc, fluted, line, oval, polar } from '../drawing/paths';
import { cut, gloss } from './cut';

const TOMATO_SEED = '#FFD76A';

export const tomatoHalf = cut(21, ({ flesh, skin }) =>
  thing(
    disc(21),
    skin,
    fill(disc(18), flesh),
    stroke(
      around(3, (degrees) => arc(10, degrees, 56)),
      darken(skin, 0.1),
      8.5,
    ),
    fill(
      around(3, (degrees) => [4, 28, 52].map((step) => disc(1.5, polar(10, degrees + step))).join('')),
      TOMATO_SEED,
    ),
    gloss(arc(17, 200, 40), 2),
  ),
);

export const citrusWheel = cut(30, ({ flesh, skin }) =>
  thing(
    disc(30),
    skin,
    fill(disc(26.5), CREAM),
    fill(disc(23.5), flesh),
    stroke(
      around(9, (degrees) => line(CENTRE, polar(24, degrees))),
      CREAM,
      2.2,
    ),
  ),
);

export const floret = cut(24, ({ flesh, skin }, chance) => {
  const buds = [-175, -130, -90, -50, -5].map((degrees) => polar(15, degrees, { x: 0, y: -1 }));
  const crown = buds.map((bud) => disc(12, bud)).join('') + disc(10, { x: 0, y: -4 });
  const stalk = 'M-14 2Q-6 14 -7 27H7Q6 14 14 2Z';
  return thing(
    stalk + crown,
    flesh,
    fill(crown, skin),
    fill(buds.map(({ x, y }) => disc(7, { x: x - 2, y: y - 2 })).join(''), mix(skin, flesh, 0.3)),
    stroke(dashes(chance, roundPatch(21, { x: 0, y: -8 }, 13), 16, 0.5), darken(skin, 0.25), 2),
  );
});

export const mushroomSlice = cut(21, ({ flesh, skin }) =>
  thing(
    'M-24 4C-28 -27 28 -27 24 4Q17 10 8 5L9 21Q0 25 -9 21L-8 5Q-17 10 -24 4Z',
    flesh,
    stroke('M-23 3C-26 -25 26 -25 23 3', skin, 4.5),
    stroke('M-17 3Q-12 -4 -8 2M17 3Q12 -4 8 2', darken(skin, 0.3), 4),
  ),
);

export const leaf = cut(22, ({ flesh, skin }) =>
  thing(
    'M-30 0C-22 -26 16 -24 34 0C16 24 -22 26 -30 0Z',
    flesh,
    fill('M-30 0H34C16 24 -22 26 -30 0Z', skin),
    stroke('M-35 0H24M-16 0L-6 -11M-16 0L-6 11M0 0L10 -9M0 0L10 9', lighten(flesh, 0.35), 1.6),
  ),
);

export const jaggedLeaf = cut(17, ({ flesh, skin }) =>
  thing(
    `M-26 -2L-20 -12L-13 -4L-5 -15L1 -5L10 -15L15 -7Q32 -14 40 0Q32 14 15 7L10 15L1 5L-5 15L-13 4
      L-20 12L-26 2Z`,
    skin,
    stroke('M-42 2Q-10 -2 32 0', flesh, 2.2),
  ),
);

export const ruffledLeaf = cut(36, ({ flesh, skin }, chance) =>
  thing(
    blob(chance, 44, { squash: 0.75, corners: 24, roughness: 0.17 }),
    mix(skin, flesh, chance.between(0, 0.4)),
    fill(blob(chance, 30, { at: { x: -8, y: 0 }, squash: 0.65, corners: 14 }), flesh),
    stroke(
      'M-38 0H26M-22 0Q-12 -6 -6 -20M-22 0Q-12 6 -6 20M-2 0Q8 -4 15 -16M-2 0Q8 4 15 16',
      lighten(flesh, 0.6),
      2.4,
    ),
  ),
);

export const lobedLeaf = cut(13, ({ flesh, skin }) =>
  thing(
    'M0 12L-11 9L-9 5L-17 0L-13 -3L-15 -9L-6 -6L-7 -13L-3 -12L0 -19L3 -12L7 -13L6 -6L15 -9L13 -3L17 0L9 5L11 9Z',
    skin,
    stroke('M0 19V-11M0 7L-10 -3M0 7L10 -3', flesh, 1.6),
  ),
);

export const sprig = cut(18, ({ flesh, skin }) => {
  const needles = (side: number) =>
    [-30, -19, -8, 3, 14, 25]
      .map((x) => `M${x} 0q3 ${side * 12} 15 ${side * 13}q-3 ${side * -10} -15 ${side * -13}Z`)
      .join('');
  return thing(
    needles(1) + needles(-1),
    skin,
    fill(needles(-1), flesh),
    stroke('M-40 0H36', darken(skin, 0.3), 2),
  );
});

export const spear = cut(21, ({ flesh, skin }) =>
  thing(
    box(46, 6, 5),
    flesh,
    fill('M26 -6Q40 -12 56 0Q40 12 26 6L32 0ZM4 -6L14 -6L5 0ZM-18 6L-8 6L-17 0Z', skin),
    gloss('M-40 -2H-6', 2),
  ),
);

export const pod = cut(18, ({ flesh, skin }) =>
  thing(
    'M-35 -4Q0 -16 35 -6Q26 14 0 13T-35 -4Z',
    skin,
    fill([-17, -6, 5, 16].map((x) => disc(4.5, { x, y: 0 })).join(''), flesh),
  ),
);

export const berryHalf = cut(21, ({ flesh, skin }) =>
  thing(
    'M0 -19C28 -29 25 12 0 26C-25 12 -28 -29 0 -19Z',
    skin,
    fill('M0 -15C20 -22 18 8 0 19C-18 8 -20 -22 0 -15Z', flesh),
    fill(oval(4, 12, { x: 0, y: -2 }), lighten(flesh, 0.7)),
    stroke(
      around(10, (degrees) => line(polar(8, degrees), polar(13, degrees))),
      CREAM,
      1.2,
      0.7,
    ),
  ),
);

export const beadedBerry = cut(15, ({ flesh, skin }) =>
  thing(
    fluted(15, 9, 2.5),
    skin,
    fill(around(7, (degrees) => disc(3.7, polar(9.5, degrees))) + disc(4), flesh),
    gloss('M-10 -5h.5M-3 -10h.5M-1 -1h.5', 2.2),
  ),
);

export const roundBerry = cut(12, ({ flesh, skin }) =>
  thing(
    disc(12),
    skin,
    fill(disc(10, { x: -1, y: -1 }), flesh),
    fill(fluted(3, 5, 1.8), darken(skin, 0.3)),
    gloss(arc(8, 195, 50), 2),
  ),
);

export const nutHalf = cut(12, ({ flesh, skin }, chance) =>
  thing(
    blob(chance, 15, { squash: 0.78, corners: 14 }),
    flesh,
    stroke('M-12 0H12M-8 -6q3 3 6 0t7 0M-8 6q3 -3 6 0t7 0', skin, 1.8),
  ),
);
