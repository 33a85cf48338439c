import { findFood } from '@zestover/core';
import type { FoodAtHome, RecipeBrief, RecipeDraft } from '../../parts/recipe-writer';
import { DISHES } from '../dishes';
import type { Ingredient } from '../ingredients';
import { writeRecipe } from '../writing/write-recipe';
import { fillDish, type FilledDish } from './fill-dish';
import { householdOf, type Household } from './household';
import { judge } from './judge';
import { lotOf, stockLarder, type Lot, type ValuedLot } from './larder';

const POINTS = { food: 100, fullUse: 100, drawback: 45 };
const PRIORITY = { mostUrgent: 4, listed: 1, urgentStock: 0.35, stock: 0.04 };
/** A dish that gives everyone this many portions of a food makes full use of it. */
const FULL_USE_PORTIONS = 2;

type Wanted = Lot & { priority: number };

/** From 1 for today's food down towards 0. Food that the cook named without a date is wanted today. */
function urgency({ daysLeft = 0 }: FoodAtHome): number {
  return 2 / (2 + Math.max(0, daysLeft));
}

function wantedFrom(foods: readonly FoodAtHome[], priorityOf: (urgency: number) => number): Wanted[] {
  return foods.flatMap((food) => {
    const lot = lotOf(food);
    return lot ? [{ ...lot, priority: priorityOf(urgency(food)) }] : [];
  });
}

function value(lot: Lot, priority: number, servings: number): ValuedLot {
  const fullUse = Math.min(lot.grams, lot.ingredient.portionGrams * servings * FULL_USE_PORTIONS);
  return { lot, bonus: priority * POINTS.food, pointsPerGram: (priority * POINTS.fullUse) / fullUse };
}

/** A disliked food is cooked only when the cook has listed nothing else. */
function listedFoods({ listed }: RecipeBrief, household: Household): Wanted[] {
  const allowed = wantedFrom(listed, (soon) => PRIORITY.listed * (0.5 + soon)).filter(({ ingredient }) =>
    household.mayEat(ingredient),
  );
  const enjoyed = allowed.filter(({ ingredient }) => household.enjoys(ingredient));
  return enjoyed.length > 0 ? enjoyed : allowed;
}

function byRank(a: readonly number[], b: readonly number[]): number {
  const place = a.findIndex((figure, index) => figure !== b[index]);
  return (b[place] ?? 0) - (a[place] ?? 0);
}

/** The best dishes for what the cook listed, each of a different kind. */
export function suggest(brief: RecipeBrief): RecipeDraft[] {
  const { preferences, avoid, count } = brief;
  if (!brief.listed.some(({ name }) => findFood(name))) return [];
  const household = householdOf(preferences);
  const listed = listedFoods(brief, household);
  const stock = wantedFrom(brief.stock, (soon) => PRIORITY.stock + PRIORITY.urgentStock * soon).filter(
    ({ ingredient }) => household.enjoys(ingredient),
  );
  const [mostUrgent] = listed;
  const isListed = new Set(listed.map(({ ingredient }) => ingredient));
  const offered = new Set<Ingredient>();
  const drafts: RecipeDraft[] = [];

  function priorityOf(lot: Wanted): number {
    if (lot === mostUrgent) return PRIORITY.mostUrgent / (drafts.length + 1);
    return offered.has(lot.ingredient) ? lot.priority / 2 : lot.priority;
  }

  function rank(filled: FilledDish) {
    const uses = filled.helpings.map(({ ingredient }) => ingredient);
    // One recipe uses the most urgent food whatever it takes. The other does unless most of it must be bought.
    const usesMostUrgent = filled.helpings.some(
      ({ ingredient, amount, supply }) =>
        ingredient === mostUrgent?.ingredient &&
        (!offered.has(ingredient) || amount.grams <= 2 * (supply?.grams ?? 0)),
    );
    const isDinner = filled.dish.kind !== 'dessert';
    if (!isDinner && !usesMostUrgent) return [];
    const fits = uses.some((ingredient) => isListed.has(ingredient));
    const { rescued, bonus, drawbacks } = judge(filled, preferences);
    const musts = [fits, !avoid.includes(filled.dish.id), usesMostUrgent, isDinner].map(Number);
    return [{ filled, rank: [...musts, rescued + bonus - drawbacks * POINTS.drawback] }];
  }

  function nextBest(): RecipeDraft | undefined {
    const lots = [...listed, ...stock].map((lot) => value(lot, priorityOf(lot), preferences.servings));
    const larder = stockLarder(lots, preferences.servings);
    const candidates = DISHES.filter(({ kind }) => !drafts.some((draft) => draft.kind === kind))
      .flatMap((dish) => fillDish(dish, larder, household) ?? [])
      .flatMap(rank)
      .sort((a, b) => byRank(a.rank, b.rank));
    for (const { filled } of candidates) {
      const draft = writeRecipe(filled, preferences);
      if (!draft) continue;
      for (const { ingredient } of filled.helpings) offered.add(ingredient);
      return draft;
    }
  }

  while (drafts.length < count) {
    const draft = nextBest();
    if (!draft) break;
    drafts.push(draft);
  }
  return drafts;
}
