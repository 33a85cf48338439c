import { findConflicts, passesCheck, type Preferences, type RecipeDraft } from '@zestover/core';
import type { FilledDish, Helping } from '../choosing/fill-dish';
import { prepOf, writeSteps } from './steps';
import { writeTitle } from './title';
import { fullName, isWater, minutesIn } from './wording';

const MINUTES_TO_PREPARE_A_FOOD = 1.5;
const MINUTES_TO_HEAT_AND_SERVE = 3;

function totalMinutes({ dish, helpings }: FilledDish, steps: readonly string[], servings: number): number {
  const isAlongside = (step: string) => step.startsWith('Meanwhile');
  const inTurn = steps.filter((step) => !isAlongside(step)).reduce((sum, step) => sum + minutesIn(step), 0);
  const cooking = Math.max(inTurn, ...steps.filter(isAlongside).map(minutesIn));
  const preparing = helpings.filter(prepOf).length * MINUTES_TO_PREPARE_A_FOOD + MINUTES_TO_HEAT_AND_SERVE;
  return Math.ceil((preparing + cooking + (dish.minutesPerServing ?? 0) * servings) / 5) * 5;
}

function listed(helping: Helping): RecipeDraft['ingredients'][number] {
  const { quantity, unit } = helping.amount;
  return { name: fullName(helping), quantity, unit };
}

/** Words a dish for its ingredients. Gives nothing if any of the words would break a restriction. */
export function writeRecipe(filled: FilledDish, preferences: Preferences): RecipeDraft | undefined {
  const { dish, helpings } = filled;
  const { servings } = preferences;
  const title = [dish.title]
    .flat()
    .map((template) => writeTitle(template, filled, servings))
    .find((title) => findConflicts({ title }, preferences).length === 0);
  if (!title) return undefined;
  const steps = writeSteps(filled, servings);
  const ingredients = helpings.filter((helping) => !isWater(helping)).map(listed);
  const minutes = totalMinutes(filled, steps, servings);
  const draft = { dish: dish.id, kind: dish.kind, title, minutes, servings, ingredients, steps };
  return passesCheck(draft, preferences) ? draft : undefined;
}
