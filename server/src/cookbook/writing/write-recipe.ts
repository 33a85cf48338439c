import { findConflicts, type Preferences } from '@zestover/core';
import type { RecipeDraft } from '../../parts/recipe-writer';
import type { FilledDish, Helping } from '../choosing/fill-dish';
import { brown, cookInTurn, isBrownedFirst, METHODS } from './methods';
import { fillTemplate, type Speak } from './template';
import { fullName, listOf, minutesIn, shortName } from './wording';

const MINUTES_TO_PREPARE_A_FOOD = 1.5;
const MINUTES_TO_HEAT_AND_SERVE = 3;
const FOODS_NAMED_IN_TITLE = 2;

function helpingsIn({ dish, helpings }: FilledDish, slotNames: readonly string[]): Helping[] {
  return slotNames.flatMap((name) => helpings.filter(({ slot }) => slot === dish.slots[name]));
}

function prepOf({ ingredient, slot }: Helping): string | undefined {
  const { prep } = ingredient.handling;
  return typeof prep === 'object' ? prep[slot.cut ?? 'dice'] : prep;
}

/** The knife work. Raw meat and fish come last, so that nothing else touches their board. */
function prepStep(helpings: readonly Helping[]): string {
  const isRaw = ({ ingredient }: Helping) => Number(ingredient.handling.isRaw === true);
  const namesByPrep = new Map<string, string[]>();
  for (const helping of helpings.toSorted((a, b) => isRaw(a) - isRaw(b))) {
    const prep = prepOf(helping) ?? '';
    namesByPrep.set(prep, [...(namesByPrep.get(prep) ?? []), fullName(helping)]);
  }
  return [...namesByPrep].map(([prep, names]) => `${prep.replace('#', `the ${listOf(names)}`)}.`).join(' ');
}

const isWater = ({ ingredient }: Helping) => ingredient.role === 'water';

function writeSteps(filled: FilledDish): string[] {
  const introduced = new Set(filled.helpings.filter(prepOf));
  const inPan = new Set<Helping>();
  const nameOf = (helping: Helping) => (introduced.has(helping) ? shortName(helping) : fullName(helping));

  function name(helpings: readonly Helping[]): string {
    const [first, ...others] = helpings.filter((helping) => !isWater(helping)).map(nameOf);
    // Tap water is in neither list, so the step gives its amount.
    const water = helpings.filter(isWater).map(({ amount }) => `${amount.quantity} ml of water`);
    return listOf([...(first ? [`the ${first}`] : []), ...others, ...water]);
  }

  const speak: Speak = (slotNames, verb) => {
    const helpings = helpingsIn(filled, slotNames);
    if (helpings.length === 0) return undefined;
    if (verb === 'if') return '';
    if (verb === 'bare') return listOf(helpings.map(nameOf));
    if (verb === 'precook' && helpings.every(({ ingredient }) => ingredient.handling.leftover))
      return undefined;
    if (verb === 'cook' || verb === 'precook') {
      const sentences = helpings.flatMap(
        (each) => each.ingredient.handling.cook?.replace('#', name([each])) ?? [],
      );
      return sentences.join('. ') || undefined;
    }
    if (verb === 'brown') return brown(helpings.filter(isBrownedFirst), name);
    const method = METHODS[verb ?? ''];
    return method ? cookInTurn(method, helpings, { name, inPan }) : name(helpings);
  };

  function introduce(slotNames: string[], verb: string | undefined) {
    if (verb === 'if') return;
    for (const helping of helpingsIn(filled, slotNames)) {
      if (verb === 'brown' && !isBrownedFirst(helping)) continue;
      introduced.add(helping);
      if (verb === 'brown') inPan.add(helping);
    }
  }

  const oven = filled.dish.oven;
  const preheat = oven ? `Heat the oven to ${oven}°C (${Math.round((oven * 1.8 + 32) / 25) * 25}°F). ` : '';
  return [preheat + prepStep([...introduced]), ...filled.dish.steps]
    .map((step) => fillTemplate(step, speak, introduce))
    .filter((step) => step !== '');
}

function writeTitle(template: string, filled: FilledDish): string {
  return fillTemplate(template, (slotNames, verb) => {
    const names = helpingsIn(filled, slotNames).map(
      ({ ingredient }) => ingredient.titled[verb === 'some' ? 'several' : 'one'],
    );
    if (names.length === 0) return undefined;
    return verb === 'if'
      ? ''
      : listOf([...new Set(names)].slice(0, verb === 'one' ? 1 : FOODS_NAMED_IN_TITLE));
  });
}

function totalMinutes({ dish, helpings }: FilledDish, steps: readonly string[]): number {
  const isAlongside = (step: string) => step.startsWith('Meanwhile');
  const inTurn = steps.filter((step) => !isAlongside(step)).reduce((sum, step) => sum + minutesIn(step), 0);
  const cooking = Math.max(inTurn, ...steps.filter(isAlongside).map(minutesIn)) + (dish.untimedMinutes ?? 0);
  const preparing = helpings.filter(prepOf).length * MINUTES_TO_PREPARE_A_FOOD + MINUTES_TO_HEAT_AND_SERVE;
  return Math.ceil((preparing + cooking) / 5) * 5;
}

/** Words a dish for its ingredients. Gives nothing if any of the words would break a restriction. */
export function writeRecipe(filled: FilledDish, preferences: Preferences): RecipeDraft | undefined {
  const { dish, helpings } = filled;
  const title = [dish.title]
    .flat()
    .map((template) => writeTitle(template, filled))
    .find((title) => findConflicts({ title }, preferences).length === 0);
  const steps = writeSteps(filled);
  const ingredients = helpings
    .filter((helping) => !isWater(helping))
    .map((helping) => ({
      name: fullName(helping),
      quantity: helping.amount.quantity,
      unit: helping.amount.unit,
    }));
  if (!title || findConflicts({ addIngredients: ingredients, steps }, preferences).length > 0)
    return undefined;
  const minutes = totalMinutes(filled, steps);
  return {
    dish: dish.id,
    kind: dish.kind,
    title,
    minutes,
    servings: preferences.servings,
    ingredients,
    steps,
  };
}
