import { darken, lighten, mix } from '../drawing/colour';
import { fill, move, stroke, thing } from '../drawing/paint';
import { arc, around, blob, box, disc, oval, polar } from '../drawing/paths';
import { cut, gloss } from './cut';

export const cube = cut(17, ({ flesh, skin }) =>
  thing(
    box(15, 15, 5),
    skin,
    fill(box(12, 12, 4, { x: -2, y: -2 }), flesh),
    stroke('M-9 -3V-9H-1', lighten(flesh, 0.5), 2.5),
  ),
);

export const dice = cut(8, ({ flesh, skin }) =>
  thing(box(7, 6, 2), skin, fill(box(6, 4, 2, { x: -1, y: -2 }), flesh)),
);

export const chunk = cut(21, ({ flesh, skin }, chance) => {
  const outline = chance.pick([
    'M-24 -13Q-4 -21 19 -17Q29 -4 26 12Q4 21 -18 17Q-29 4 -24 -13Z',
    'M-28 -6Q-10 -22 14 -19Q30 -6 27 9Q0 20 -24 16Z',
    'M-21 -17Q6 -19 29 -9Q26 10 12 19Q-10 19 -26 11Z',
  ]);
  return thing(
    outline,
    skin,
    move(fill(outline, mix(flesh, skin, 0.25)), { x: -1.5, y: -2.5 }, 0, 0.82),
    stroke('M-14 -8L-7 8M-2 -12L6 8M10 -10L15 2', darken(skin, 0.2), 3.2, 0.75),
  );
});

export const crumb = cut(11, ({ flesh, skin }, chance) =>
  thing(
    blob(chance, 13, { roughness: 0.35, corners: 7 }),
    skin,
    fill(blob(chance, 10, { at: { x: -1.5, y: -1.5 }, roughness: 0.3, corners: 6 }), flesh),
  ),
);

export const dollop = cut(22, ({ flesh, skin }, chance) =>
  thing(blob(chance, 23), flesh, stroke(arc(13, 0, 150) + arc(6, 170, 190), skin, 2.5)),
);

export const coin = cut(18, ({ flesh, skin }) =>
  thing(
    disc(18),
    skin,
    fill(disc(15), flesh),
    fill(disc(7), lighten(flesh, 0.3)),
    stroke(arc(11, 190, 70), lighten(flesh, 0.45), 2),
  ),
);

export const seededRound = cut(24, ({ flesh, skin }) =>
  thing(
    disc(24),
    skin,
    fill(disc(20), flesh),
    fill(disc(13), lighten(flesh, 0.45)),
    fill(
      around(7, (degrees) => disc(1.9, polar(8.5, degrees))),
      mix(flesh, skin, 0.4),
    ),
  ),
);

export const ringedRound = cut(15, ({ flesh, skin }) =>
  thing(disc(15), skin, fill(disc(12), flesh), stroke(disc(8) + disc(3.5), skin, 1.6, 0.8)),
);

export const ring = cut(10, ({ flesh, skin }) => {
  // The hole runs the other way round, which leaves it unfilled.
  const outline = disc(10) + box(4.5, 4.5, 4.5);
  return thing(outline, skin, stroke(disc(5.5), flesh, 2.2), gloss(arc(8, 200, 50), 1.4));
});

export const wedge = cut(21, ({ flesh, skin }) =>
  thing(
    'M-33 -8Q0 -14 33 -8C24 24 -24 24 -33 -8Z',
    skin,
    fill('M-30 -8Q0 -14 30 -8C20 17 -20 17 -30 -8Z', flesh),
    stroke('M-15 -5Q0 -8 15 -5', lighten(flesh, 0.5), 3.5),
  ),
);

export const strip = cut(16, ({ flesh, skin }) =>
  thing(
    'M-33 12C-34 -18 30 -20 34 6Q33 14 24 10C16 -5 -18 -4 -22 13Q-28 19 -33 12Z',
    skin,
    stroke('M-23 10C-18 -6 16 -7 25 8', flesh, 3),
    gloss('M-19 -4Q-9 -10 4 -9', 2),
  ),
);

export const sliver = cut(12, ({ flesh, skin }) =>
  thing(
    'M-27 11C-24 -16 24 -16 27 11L21 12C16 -7 -16 -7 -21 12Z',
    flesh,
    stroke('M-27 11C-24 -16 24 -16 27 11', skin, 2.6),
  ),
);

export const baton = cut(16, ({ flesh, skin }) =>
  thing(box(33, 6.5, 5), skin, stroke('M-27 -1.5H26', flesh, 5.5)),
);

export const ball = cut(8, ({ flesh, skin }) =>
  thing(disc(8), skin, fill(disc(6.3, { x: -1, y: -1 }), flesh), gloss('M-4 -2l2 -2', 2.2)),
);

export const bean = cut(10, ({ flesh, skin }) =>
  thing(
    'M-13 1C-14 -10 14 -10 13 1C12 9 5 7 0 5C-5 7 -12 9 -13 1Z',
    flesh,
    stroke('M-9 5Q0 2 9 5', skin, 2),
    gloss('M-7 -3Q-2 -5 3 -4', 2),
  ),
);

export const pip = cut(6, ({ flesh, skin }) =>
  thing(oval(7.5, 5), skin, fill(oval(5.5, 3.2, { x: -0.5, y: -0.7 }), flesh)),
);

export const shaving = cut(11, ({ flesh, skin }) =>
  thing('M-17 -4L12 -9L18 3L-11 8Z', flesh, stroke('M-11 8L18 3', skin, 1.8)),
);

export const ribbon = cut(22, ({ flesh, skin }) =>
  thing(
    'M-32 -10Q-16 -21 0 -12T32 -13L31 11Q16 21 0 12T-31 13Z',
    flesh,
    stroke('M-30 -8Q-16 -18 0 -10T30 -11', skin, 4.5),
    stroke('M-26 4Q-14 -4 0 3T26 4', darken(flesh, 0.15), 2.5),
  ),
);
