import { CREAM, darken, lighten, mix, TOASTED, WHITE } from '../drawing/colour';
import { fill, stroke, thing } from '../drawing/paint';
import { dashes, roundPatch } from '../drawing/patch';
import { arc, blob, box, disc, line, oval, polar, times } from '../drawing/paths';
import { cut, gloss } from './cut';

const YOLK = '#FFB412';

export const curedRound = cut(21, ({ flesh, skin }, chance) =>
  thing(
    disc(21),
    skin,
    fill(disc(18), flesh),
    stroke(dashes(chance, roundPatch(14), 11, 1.5), lighten(flesh, 0.55), 3),
  ),
);

export const meatball = cut(27, ({ flesh, skin }, chance) =>
  thing(
    blob(chance, 28, { roughness: 0.06, corners: 12 }),
    skin,
    fill(blob(chance, 21, { at: { x: -3, y: -3 }, roughness: 0.1 }), flesh),
    stroke(dashes(chance, roundPatch(20), 12, 2), darken(skin, 0.3), 2.5),
    gloss(arc(17, 200, 40)),
  ),
);

export const flake = cut(21, ({ flesh, skin }) =>
  thing(
    'M-25 -12Q-4 -21 20 -15Q30 0 22 15Q0 20 -24 14Q-17 0 -25 -12Z',
    flesh,
    stroke('M-12 -14Q-4 0 -12 15M0 -16Q8 0 0 16M12 -14Q19 0 12 15', skin, 2.2),
  ),
);

export const prawn = cut(25, ({ flesh, skin }) =>
  thing(
    'M14 -26C-30 -38 -42 22 -2 27Q10 28 17 21L13 14C-14 22 -18 -10 12 -6Q24 -14 14 -26Z',
    flesh,
    stroke(
      times(6, (step) => line(polar(13, 110 + step * 32), polar(26, 106 + step * 32))).join(''),
      skin,
      3.5,
    ),
    fill('M11 16L24 2L27 14L35 21L16 24Z', darken(skin, 0.08)),
    gloss(arc(20, 190, 70)),
  ),
);

export const openShell = cut(25, ({ flesh, skin }) =>
  thing(
    'M-36 2C-18 -26 36 -26 36 0S-14 24 -36 2Z',
    skin,
    fill('M-28 1C-14 -19 31 -20 31 0S-10 18 -28 1Z', lighten(skin, 0.65)),
    fill(oval(17, 9.5, { x: 7, y: -1 }), flesh),
    stroke('M-4 -1H18', darken(flesh, 0.3), 1.6),
  ),
);

export const boiledEgg = cut(31, () =>
  thing(
    'M-36 0C-36 -34 26 -34 38 0C26 34 -36 34 -36 0Z',
    WHITE,
    fill(disc(17, { x: -6, y: 0 }), lighten(YOLK, 0.3)),
    fill(disc(12, { x: -6, y: 0 }), YOLK),
  ),
);

export const friedEgg = cut(52, (_, chance) =>
  thing(
    blob(chance, 54, { roughness: 0.13, corners: 10 }),
    '#FFFDF6',
    fill(disc(25, { x: 2, y: 3 }), '#F1E3C4'),
    fill(disc(22), '#F79A0C'),
    fill(disc(19, { x: -1.5, y: -1.5 }), YOLK),
    gloss(arc(13, 195, 55), 4),
  ),
);

function griddleMarks(colour: string): string {
  const marks = 'M-52 -16L-38 20M-28 -28L-8 26M-2 -29L17 22M25 -24L39 12';
  return stroke(marks, darken(colour, 0.4), 6, 0.7);
}

export const cutlet = cut(60, ({ flesh, skin }) =>
  thing(
    'M-78 4C-80 -52 30 -54 84 -8C92 12 40 40 -20 44C-56 46 -76 30 -78 4Z',
    skin,
    fill('M-70 0C-70 -44 28 -46 74 -9C78 6 34 30 -20 34C-52 36 -68 22 -70 0Z', mix(flesh, skin, 0.4)),
    griddleMarks(skin),
    gloss('M-60 -14Q-48 -32 -22 -35', 3),
  ),
);

export const drumstick = cut(52, ({ flesh, skin }, chance) => {
  const meat = 'M42 -11C10 -18 0 -42 -36 -40C-88 -36 -88 36 -36 40C0 42 10 18 42 11Z';
  const bone = 'M36 -7V7H66C80 24 94 6 82 0C94 -6 80 -24 66 -7Z';
  return thing(
    meat + bone,
    '#F6E7C8',
    fill(meat, skin),
    fill(blob(chance, 36, { at: { x: -34, y: -4 }, squash: 0.72 }), mix(flesh, skin, 0.5)),
    stroke(dashes(chance, roundPatch(42, { x: -26, y: 0 }, 26), 22, 2), darken(skin, 0.35), 2.6),
    gloss('M-62 -14Q-52 -30 -32 -30', 3.5),
  );
});

export const fillet = cut(58, ({ flesh, skin }) =>
  thing(
    'M-78 -30Q0 -44 74 -32Q86 0 76 30Q0 42 -76 34Q-86 0 -78 -30Z',
    mix(flesh, TOASTED, 0.45),
    fill('M-73 -27Q0 -40 70 -29Q79 -2 71 23Q0 33 -72 26Q-80 0 -73 -27Z', flesh),
    stroke(times(7, (step) => `M${step * 19 - 64} -27q20 26 0 52`).join(''), skin, 3),
  ),
);

export const sausage = cut(42, ({ flesh, skin }) =>
  thing(
    'M-76 -8Q0 -44 76 -8C94 4 80 30 60 23Q0 -4 -60 23C-80 30 -94 4 -76 -8Z',
    mix(skin, flesh, 0.3),
    stroke('M-50 -10l9 17M-24 -18l8 19M4 -20l7 20M32 -15l6 19M56 -7l4 17', darken(skin, 0.4), 4.5),
    stroke('M-66 -3Q-30 -21 8 -20', CREAM, 3, 0.45),
  ),
);

export const lardon = cut(11, ({ flesh, skin }) =>
  thing(box(14, 7, 2.5), flesh, stroke('M-6 -5V5M6 -5V5', skin, 3.5)),
);

function inBreadcrumbs(size: number) {
  return cut(size, ({ flesh, skin }, chance) => {
    const crumbs = () => dashes(chance, roundPatch(size, undefined, size * 0.55), size * 0.8, 1);
    const shape = { squash: 0.62, roughness: 0.07, corners: 16 };
    return thing(
      blob(chance, size * 1.3, shape),
      skin,
      fill(blob(chance, size * 1.15, { ...shape, at: { x: -1, y: -2 } }), flesh),
      stroke(crumbs(), skin, 2.4),
      stroke(crumbs(), lighten(flesh, 0.5), 2.4),
    );
  });
}

export const crumbed = inBreadcrumbs(28);
export const crumbedCutlet = inBreadcrumbs(60);
