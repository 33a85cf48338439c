import { findFood, type FoodAtHome, type RecipeDraft } from '@zestover/core';
import type { RecipeBrief } from '../../parts/recipe-writer';
import { DISHES } from '../dishes';
import type { Ingredient } from '../ingredients';
import { writeRecipe } from '../writing/write-recipe';
import { fillDish, type FilledDish } from './fill-dish';
import { householdOf, type Household } from './household';
import { judge } from './judge';
import { lotOf, stockLarder, type Lot, type ValuedLot } from './larder';

const POINTS = { anyUse: 100, fullUse: 100, drawback: -45 };
/** What the points for a food are multiplied by. */
const PRIORITY = { mostUrgent: 3, meatOrFish: 1.6, alreadyOffered: 0.35, urgentStock: 0.35, anyStock: 0.04 };
/** A dish that gives everyone this many portions of a food makes full use of it. */
const FULL_USE_PORTIONS = 2;

interface Wanted {
  lot: Lot;
  urgency: number;
  priority: number;
}

/** From 1 for today's food down towards 0. Food that the cook named without a date is wanted today. */
function urgencyOf({ daysLeft = 0 }: FoodAtHome): number {
  return 2 / (2 + Math.max(0, daysLeft));
}

function wantedFrom(foods: readonly FoodAtHome[], priorityOf: (urgency: number) => number): Wanted[] {
  return foods.flatMap((food) => {
    const lot = lotOf(food);
    const worth = lot?.ingredient.handling.isRaw ? PRIORITY.meatOrFish : 1;
    const urgency = urgencyOf(food);
    return lot ? { lot, urgency, priority: worth * priorityOf(urgency) } : [];
  });
}

/** A disliked food is cooked only when the cook has listed nothing else. */
function listedFoods({ listed }: RecipeBrief, { mayEat, enjoys }: Household): Wanted[] {
  const allowed = wantedFrom(listed, (urgency) => 0.5 + urgency).filter(({ lot }) => mayEat(lot.ingredient));
  const enjoyed = allowed.filter(({ lot }) => enjoys(lot.ingredient));
  return enjoyed.length > 0 ? enjoyed : allowed;
}

function otherFoods({ stock }: RecipeBrief, { enjoys }: Household): Wanted[] {
  const all = wantedFrom(stock, (urgency) => PRIORITY.anyStock + PRIORITY.urgentStock * urgency);
  return all.filter(({ lot }) => enjoys(lot.ingredient));
}

/** Meat and fish are held back once past their date, while vegetables of the same date can still be cooked. */
function meatOrFishDueFirst(foods: readonly Wanted[]): Ingredient[] {
  const soonest = Math.max(...foods.map(({ urgency }) => urgency));
  return foods
    .filter(({ lot, urgency }) => urgency === soonest && lot.ingredient.isMeatOrFish)
    .map(({ lot }) => lot.ingredient);
}

function value(lot: Lot, priority: number, servings: number): ValuedLot {
  const fullUse = Math.min(lot.grams, lot.ingredient.portionGrams * servings * FULL_USE_PORTIONS);
  return { lot, pointsPerGram: (priority * POINTS.fullUse) / fullUse, bonus: priority * POINTS.anyUse };
}

/** The first figure that differs decides, highest first. */
function byRank(a: readonly number[], b: readonly number[]): number {
  const place = a.findIndex((figure, index) => figure !== b[index]);
  return (b[place] ?? 0) - (a[place] ?? 0);
}

/** Dishes of different kinds. The first rescues the most urgent food, and the next what the first left. */
export function suggest(brief: RecipeBrief): RecipeDraft[] {
  const { preferences, avoid, count } = brief;
  const knowsNothing = ![...brief.listed, ...brief.stock].some(({ name }) => findFood(name));
  if (brief.listed.length > 0 && knowsNothing) return [];
  const household = householdOf(preferences);
  const listed = listedFoods(brief, household);
  const atHome = [...listed, ...otherFoods(brief, household)];
  const isListed = new Set(listed.map(({ lot }) => lot.ingredient));
  const [mostUrgent] = isListed;
  const offered = new Set<Ingredient>();
  const drafts: RecipeDraft[] = [];

  function valueNow({ lot, priority }: Wanted): ValuedLot {
    const first = lot === listed[0]?.lot ? PRIORITY.mostUrgent : 1;
    return value(
      lot,
      priority * (offered.has(lot.ingredient) ? PRIORITY.alreadyOffered : first),
      preferences.servings,
    );
  }

  function ranked(filled: FilledDish, cannotWait: readonly Ingredient[]) {
    const uses = filled.helpings.map(({ ingredient }) => ingredient).filter((each) => isListed.has(each));
    const usesMostUrgent = uses.some((each) => each === mostUrgent);
    const isDinner = filled.dish.kind !== 'dessert';
    if (!isDinner && !usesMostUrgent) return [];
    const rescues = drafts.length === 0 ? usesMostUrgent : uses.some((each) => !offered.has(each));
    const savesMeat = drafts.length > 0 && uses.some((each) => cannotWait.includes(each));
    const { rescued, bonus, drawbacks } = judge(filled, preferences);
    const musts = [uses.length > 0, !avoid.includes(filled.dish.id), rescues, savesMeat, isDinner].map(
      Number,
    );
    return { filled, rank: [...musts, rescued + bonus + drawbacks * POINTS.drawback] };
  }

  function nextBest(): RecipeDraft | undefined {
    const larder = stockLarder(atHome.map(valueNow), preferences.servings);
    const cannotWait = meatOrFishDueFirst(listed.filter(({ lot }) => !offered.has(lot.ingredient)));
    const candidates = DISHES.filter(({ kind }) => !drafts.some((draft) => draft.kind === kind))
      .flatMap((dish) => fillDish(dish, larder, household) ?? [])
      .flatMap((filled) => ranked(filled, cannotWait))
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
