import { darken } from '../drawing/colour';
import { fill, stroke, thing, turn } from '../drawing/paint';
import { arc, around, box, oval } from '../drawing/paths';
import { cut, gloss } from './cut';

export const quill = cut(18, ({ flesh, skin }) =>
  thing(
    'M-22 -10H33L22 10H-33Z',
    flesh,
    stroke('M-22 -5H22M-25 0H20M-27 5H18', skin, 1.6),
    stroke('M29 -6L22 6', darken(skin, 0.25), 4),
  ),
);

export const twist = cut(18, ({ flesh, skin }) =>
  thing(
    'M-28 -6q6 -12 14 -2q7 -11 14 0q7 -11 14 0q12 -9 14 14q-6 12 -14 2q-7 11 -14 0q-7 11 -14 0q-12 9 -14 -14Z',
    flesh,
    stroke('M-25 -5Q-18 -2 -14 8M-14 -8Q-4 -2 0 8M0 -8Q10 -2 14 8M14 -8Q22 -3 25 5', skin, 3),
  ),
);

export const bow = cut(20, ({ flesh, skin }) =>
  thing(
    'M0 -6L24 -18l3 6l-3 6l4 6l-4 6l3 6l-3 6L0 6L-24 18l-3 -6l3 -6l-4 -6l4 -6l-3 -6l3 -6Z',
    flesh,
    stroke('M-15 -7L-3 -2M-15 7L-3 2M15 -7L3 -2M15 7L3 2M0 -5V5', skin, 2),
  ),
);

export const elbow = cut(14, ({ flesh, skin }) =>
  thing(
    'M-21 10C-22 -19 22 -19 21 10H8C8 -2 -8 -2 -8 10Z',
    flesh,
    stroke('M-19 10H-10M10 10H19', skin, 3.5),
    gloss('M-13 -2Q-7 -9 2 -8', 2),
  ),
);

export const shell = cut(18, ({ flesh, skin }) =>
  thing(
    'M-25 0Q0 -32 25 0Q0 28 -25 0Z',
    flesh,
    fill(oval(15, 4.5, { x: 0, y: 4 }), darken(skin, 0.12)),
    stroke('M-12 -9V-3M-4 -13V-4M4 -13V-4M12 -9V-3', skin, 1.6),
  ),
);

export const pillow = cut(20, ({ flesh, skin }) =>
  thing(box(23, 16, 14), flesh, stroke('M-11 -9V9M-3 -11V11M5 -11V11M13 -8V8', skin, 2.4)),
);

export const parcel = cut(30, ({ flesh, skin }) =>
  thing(
    box(27, 27, 4),
    flesh,
    around(4, (degrees) => turn(stroke('M-16 -26v5M-8 -26v5M0 -26v5M8 -26v5M16 -26v5', skin, 1.8), degrees)),
    stroke(arc(15, 320, 190), skin, 3),
    gloss(arc(11, 190, 70), 3),
  ),
);

export const crescent = cut(30, ({ flesh, skin }) =>
  thing(
    'M-42 14C-38 -36 38 -36 42 14Q0 28 -42 14Z',
    flesh,
    stroke('M-31 -6l9 6M-18 -17l6 10M0 -22v11M18 -17l-6 10M31 -6l-9 6', skin, 2.4),
    stroke('M-32 14Q0 23 32 14', skin, 5),
  ),
);
