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

const LARGER_UNIT = { g: 'kg', ml: 'l' } as const;

/** Grams, millilitres or pieces, so that amounts of one kind can be added up. */
export function inSmallestUnit(amount: Amount): Amount<'g' | 'ml' | 'pcs'> {
  if (amount.unit === 'pcs') return { quantity: amount.quantity, unit: 'pcs' };
  return { quantity: weigh(amount), unit: ['g', 'kg', 'pinch'].includes(amount.unit) ? 'g' : 'ml' };
}

/** 1,500 g becomes 1.5 kg, and 20 cl becomes 200 ml. */
export function inHandiestUnit(amount: Amount): Amount<Unit> {
  const { quantity, unit } = inSmallestUnit(amount);
  if (unit === 'pcs' || quantity < 1000) return { quantity, unit };
  return { quantity: roundTo(quantity / 1000, 3), unit: LARGER_UNIT[unit] };
}
