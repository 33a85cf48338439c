import { darken, WHITE } from '../drawing/colour';
import { fill, stroke, thing, type Thing } from '../drawing/paint';
import { oval } from '../drawing/paths';
import { WOOD } from './vessels';

/** Drawn upright, about 320 long. */
export type Utensil = (metal: string) => Thing;

const HANDLE = 'L11 146Q0 168 -11 146Z';
const SPOON = `M-5 -66C-44 -84 -34 -160 0 -160S44 -84 5 -66${HANDLE}`;
const HANDLE_SHINE = stroke('M-2 10L-5 140', WHITE, 2.5, 0.5);

export const fork: Utensil = (metal) =>
  thing(
    `M-5 -56Q-25 -70 -23 -100L-20 -158h5l2 56h5l1 -58h4.5l1 58h3l1 -58h4.5l1 58h5l2 -56h5L23 -100Q25 -70 5 -56${HANDLE}`,
    metal,
    HANDLE_SHINE,
  );

export const knife: Utensil = (metal) =>
  thing(
    `M-6 0Q-22 -4 -21 -50Q-20 -140 8 -162L7 0${HANDLE}`,
    metal,
    stroke('M-15 -30Q-17 -110 0 -144', WHITE, 3, 0.45),
    HANDLE_SHINE,
  );

export const spoon: Utensil = (metal) =>
  thing(
    SPOON,
    metal,
    fill(oval(22, 34, { x: 0, y: -117 }), darken(metal, 0.14)),
    stroke('M12 -134Q19 -116 11 -98', WHITE, 3.5, 0.55),
    HANDLE_SHINE,
  );

export const woodenSpoon: Utensil = () => spoon(WOOD);

export const chopsticks: Utensil = () =>
  thing(
    'M-9 -170h5L-8 170h-12ZM4 -170h5L20 170h-12Z',
    '#2E2326',
    fill('M-18 104h11l-1 66h-12ZM7 104h11l2 66h-12Z', '#D5402B'),
  );
