import { gloss, type Colours } from '../cuts/cut';
import { darken, lighten } from '../drawing/colour';
import { fill, move, stroke, thing, type Thing } from '../drawing/paint';
import { arc, around, disc, oval, polar, xy } from '../drawing/paths';

/** An ingredient as it was bought, to lie beside the dish. */
export type WholeFood = (colours: Colours) => Thing;

const STEM = '#4C9238';

/** A lighter, smaller copy of the outline makes a flat shape look round. */
function plump(outline: string, colour: string, ...details: string[]): Thing {
  return thing(
    outline,
    darken(colour, 0.13),
    move(fill(outline, colour), { x: -2, y: -3 }, 0, 0.9),
    ...details,
  );
}

export const vineFruit: WholeFood = ({ skin }) =>
  plump(
    disc(44),
    lighten(skin, 0.06),
    fill(
      around(
        5,
        (degrees) =>
          `M${xy(polar(7, degrees - 70))}L${xy(polar(25, degrees))}L${xy(polar(7, degrees + 70))}Z`,
      ),
      STEM,
    ),
    fill(disc(5), darken(STEM, 0.25)),
    gloss(arc(33, 195, 40), 5),
  );

export const treeFruit: WholeFood = ({ skin }) =>
  plump(
    disc(46),
    skin,
    fill(disc(8), darken(skin, 0.3)),
    fill('M2 -2Q14 -34 46 -26Q34 4 2 -2Z', STEM),
    stroke('M0 0L-6 -13', '#63401F', 4),
    gloss(arc(34, 170, 45), 5),
  );

export const citrus: WholeFood = ({ skin }) =>
  plump(
    'M-58 -6C-40 -50 40 -50 56 -7Q66 0 56 7C40 50 -40 50 -58 6Q-63 0 -58 -6Z',
    skin,
    stroke('M14 14h.5M26 6h.5M24 19h.5M4 23h.5M36 10h.5', darken(skin, 0.25), 2.5),
    gloss('M-36 -15Q-22 -29 0 -29', 5),
  );

export const bulb: WholeFood = ({ skin }) =>
  plump(
    'M-6 -56H6C8 -32 46 -28 46 6C46 50 -46 50 -46 6C-46 -28 -8 -32 -6 -56Z',
    skin,
    stroke('M-3 -38C-34 -6 -32 22 -14 36M3 -38C34 -6 32 22 14 36M0 -34Q-8 4 0 37', darken(skin, 0.25), 2),
    stroke('M-8 40l-4 8M0 41v9M8 40l4 8', '#B8925A', 2.5),
  );

export const pepper: WholeFood = ({ skin }) =>
  plump(
    'M0 -40C50 -66 58 -6 38 42Q28 60 13 48Q0 62 -13 48Q-28 60 -38 42C-58 -6 -50 -66 0 -40Z',
    skin,
    stroke('M-12 -30Q-22 8 -13 44M12 -30Q22 8 13 44', darken(skin, 0.2), 3),
    stroke('M-13 -41H13M0 -42Q-2 -60 10 -66', darken(STEM, 0.2), 9),
    gloss('M-32 -28Q-39 -12 -35 6', 5),
  );

export const chilliPod: WholeFood = ({ skin }) =>
  thing(
    'M-50 -20C-10 -26 10 18 74 -2C30 42 -16 10 -52 4Z',
    skin,
    stroke('M-51 -17L-53 2M-54 -8Q-70 -10 -76 -24', STEM, 7),
    gloss('M-40 -14Q-20 -13 -2 -2', 3),
  );

export const longFruit: WholeFood = ({ skin }) =>
  plump(
    'M-76 -17C-30 -18 10 -34 62 -30C100 -26 100 28 60 30C10 32 -30 22 -76 16Z',
    skin,
    stroke('M-56 4Q10 14 72 12M-56 -5Q10 -6 76 -5', lighten(skin, 0.2), 2.5),
    fill('M-62 -20L-70 -7L-58 0L-70 7L-62 20Q-84 18 -86 6H-98V-6H-86Q-84 -18 -62 -20Z', '#7FAE4A'),
    gloss('M10 -18Q40 -24 64 -21', 4),
  );

export const root: WholeFood = ({ flesh, skin }) =>
  thing(
    'M-50 -21Q20 -18 92 0Q20 18 -50 21C-68 18 -68 -18 -50 -21Z',
    flesh,
    stroke('M-34 -19v15M-10 17v-13M14 -14v11M40 10v-8', skin, 3),
    stroke('M-64 0L-100 -20M-64 0H-108M-64 0L-98 22', STEM, 7),
  );

export const stalk: WholeFood = ({ flesh, skin }) =>
  thing(
    'M-92 -12H10L92 -36L98 -20L46 -3L102 2L100 16L44 9L88 32L78 42L10 12H-92Q-104 0 -92 -12Z',
    skin,
    fill('M-92 -12H-4L14 -4L-2 0L12 6L-4 12H-92Q-104 0 -92 -12Z', lighten(flesh, 0.4)),
    stroke('M-99 -4l-11 -6M-100 0h-13M-99 4l-11 7', '#D6BE8E', 2.2),
  );

export const tuber: WholeFood = ({ skin }) =>
  plump(
    'M-56 -4C-56 -44 4 -38 28 -34C70 -26 66 34 20 36C-10 38 -56 40 -56 -4Z',
    lighten(skin, 0.15),
    stroke('M-28 -12l5 -2M14 -16l5 2M-4 14h5M32 8l3 3', darken(skin, 0.35), 3),
  );

export const banana: WholeFood = ({ skin }) =>
  plump(
    'M-90 -28L-78 -34C-40 14 40 12 88 -26C84 50 -66 66 -82 -16Z',
    skin,
    stroke('M-72 -12C-36 36 50 28 82 -16', darken(skin, 0.2), 2.5),
    stroke('M-88 -28l8 -4M87 -24h1', '#63401F', 7),
  );

export const egg: WholeFood = ({ skin }) =>
  plump('M-40 0C-40 -42 28 -40 44 0C28 40 -40 42 -40 0Z', skin, gloss('M-27 -10Q-20 -22 -6 -22', 5));

export const cheeseWedge: WholeFood = ({ flesh, skin }) =>
  thing(
    'M-66 6L48 -42Q70 -6 60 42L-66 22Z',
    skin,
    fill('M-66 6L44 -40Q62 -10 55 26Z', flesh),
    fill(oval(8, 6, { x: 26, y: -10 }) + oval(5, 4, { x: -8, y: 2 }) + oval(5, 4, { x: 38, y: 12 }), skin),
  );
