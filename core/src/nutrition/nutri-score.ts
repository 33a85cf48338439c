import type { DishScan } from '../contract/scan';

interface NutriScoreInput {
  kj: number;
  sugarsG: number;
  saturatesG: number;
  saltG: number;
  fibreG: number;
  proteinG: number;
  fruitVegLegumesPct: number;
  redMeat: boolean;
}

export interface NutriScore {
  /** Fewer is better. */
  points: number;
  letter: DishScan['nutriScore'];
}

/** A figure earns a point for each threshold that it exceeds. */
const THRESHOLDS = {
  kj: [335, 670, 1005, 1340, 1675, 2010, 2345, 2680, 3015, 3350],
  sugarsG: [3.4, 6.8, 10, 14, 17, 20, 24, 27, 31, 34, 37, 41, 44, 48, 51],
  saturatesG: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  saltG: [0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.4, 2.6, 2.8, 3, 3.2, 3.4, 3.6, 3.8, 4],
  proteinG: [2.4, 4.8, 7.2, 9.6, 12, 14, 17],
  fibreG: [3, 4.1, 5.2, 6.3, 7.4],
  fruitVegLegumesPct: [40, 60, 80, 80, 80],
};
const PROTEIN_IGNORED_FROM_POINTS = 11;
const MOST_PROTEIN_POINTS_FOR_RED_MEAT = 2;

export const MOST_POINTS = { A: 0, B: 2, C: 10, D: 18 };

/** The 2023 Nutri-Score for general foods. */
export function nutriScore(per100g: NutriScoreInput): NutriScore {
  const pointsFor = (figure: keyof typeof THRESHOLDS) =>
    THRESHOLDS[figure].filter((threshold) => per100g[figure] > threshold).length;

  const against = pointsFor('kj') + pointsFor('sugarsG') + pointsFor('saturatesG') + pointsFor('saltG');
  let protein = against >= PROTEIN_IGNORED_FROM_POINTS ? 0 : pointsFor('proteinG');
  if (per100g.redMeat) protein = Math.min(protein, MOST_PROTEIN_POINTS_FOR_RED_MEAT);
  const points = against - protein - pointsFor('fibreG') - pointsFor('fruitVegLegumesPct');

  const letter = (['A', 'B', 'C', 'D'] as const).find((grade) => points <= MOST_POINTS[grade]) ?? 'E';
  return { points, letter };
}
