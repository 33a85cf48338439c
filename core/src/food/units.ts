/** What food is stored and bought in. */
export const UNITS = ['g', 'kg', 'ml', 'l', 'pcs'] as const;
export type Unit = (typeof UNITS)[number];

/** What a recipe may measure in. */
export const MEASURES = [...UNITS, 'cl', 'tbsp', 'tsp', 'pinch'] as const;
export type Measure = (typeof MEASURES)[number];

export interface Amount<In extends Measure = Measure> {
  quantity: number;
  unit: In;
}

/** A millilitre counts as a gram. */
const GRAMS_IN = { g: 1, kg: 1000, ml: 1, cl: 10, l: 1000, tbsp: 15, tsp: 5, pinch: 0.5 };
const UNKNOWN_PIECE_GRAMS = 100;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export function weigh({ quantity, unit }: Amount, pieceGrams = UNKNOWN_PIECE_GRAMS): number {
  return roundTo(quantity * (unit === 'pcs' ? pieceGrams : GRAMS_IN[unit]), 3);
}
