import type { Preferences } from '../contract/account';
import type { DishComponent, DishScan } from '../contract/scan';
import { MOST_POINTS, nutriScore, type NutriScore } from './nutri-score';
import { macrosOf } from './nutrients';
import { per100gOf, percentOf, plateOf, type Plate } from './plate';
import { chooseTip } from './tips';

const KJ_PER_KCAL = 4.184;
const RED_MEAT_DISH_FROM_PERCENT = 20;

/** Each letter owns a fifth of the scale, so that a score cannot contradict it. */
const BANDS = {
  A: { lowest: 80, highest: 100, bestPoints: -8, worstPoints: MOST_POINTS.A },
  B: { lowest: 60, highest: 79, bestPoints: MOST_POINTS.A, worstPoints: MOST_POINTS.B },
  C: { lowest: 40, highest: 59, bestPoints: MOST_POINTS.B, worstPoints: MOST_POINTS.C },
  D: { lowest: 20, highest: 39, bestPoints: MOST_POINTS.C, worstPoints: MOST_POINTS.D },
  E: { lowest: 0, highest: 19, bestPoints: MOST_POINTS.D, worstPoints: 40 },
};

function outOf100({ points, letter }: NutriScore): number {
  const { lowest, highest, bestPoints, worstPoints } = BANDS[letter];
  const standing = (worstPoints + 1 - points) / (worstPoints + 1 - bestPoints);
  return Math.round(lowest + (highest - lowest) * Math.min(Math.max(standing, 0), 1));
}

function grade(plate: Plate): NutriScore {
  return nutriScore({
    kj: per100gOf(plate, 'kcal') * KJ_PER_KCAL,
    sugarsG: per100gOf(plate, 'sugarsG'),
    saturatesG: per100gOf(plate, 'saturatesG'),
    saltG: per100gOf(plate, 'saltG'),
    fibreG: per100gOf(plate, 'fibreG'),
    proteinG: per100gOf(plate, 'proteinG'),
    fruitVegLegumesPct: percentOf(plate, 'fruit-veg-legume'),
    redMeat: percentOf(plate, 'red-meat') >= RED_MEAT_DISH_FROM_PERCENT,
  });
}

export function scoreDish(
  components: readonly DishComponent[],
  preferences: Preferences,
): Pick<DishScan, 'score' | 'nutriScore' | 'kcal' | 'proteinG' | 'carbsG' | 'fatG' | 'tip'> {
  const plate = plateOf(components);
  const graded = grade(plate);
  return {
    score: outOf100(graded),
    nutriScore: graded.letter,
    ...macrosOf(plate),
    tip: chooseTip(plate, graded.letter, preferences),
  };
}
