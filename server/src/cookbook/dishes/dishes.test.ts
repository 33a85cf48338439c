import { findUnrecognised, foodById } from '@zestover/core';
import { describe, expect, it } from 'vitest';
import { proofread } from '../../../../bench/accuracy/cookbook';
import { householdFrom, RESTRICTION_SETS } from '../../../../bench/households';
import { DISHES, SLOTS_FOR } from '.';
import { fillDish } from '../choosing/fill-dish';
import { householdOf } from '../choosing/household';
import { stockLarder } from '../choosing/larder';
import { HANDLING, INGREDIENTS } from '../ingredients';
import { METHODS } from '../writing/methods';
import { slotNamesIn } from '../writing/template';
import { writeRecipe } from '../writing/write-recipe';

const suitedTo = (slot) => [...SLOTS_FOR].filter(([, slots]) => slots.includes(slot)).map(([each]) => each);
const tableFor = (preferences) => ({ ...householdOf(preferences), preferences });
const anyone = tableFor({ ...householdFrom(0, {}).preferences, servings: 2 });

/** The dish with just these foods at home for its slots, and whatever else it cannot do without. */
function cook(dish, chosen, household = anyone) {
  const stars = dish.slotList.filter((slot) => slot.essential && !slot.worthBuying);
  const atHome = [...stars.map((slot) => [slot, suitedTo(slot).find(household.enjoys)]), ...chosen];
  const bySlot = new Map(
    atHome
      .filter(([, ingredient]) => ingredient)
      .map(([slot, ingredient]) => {
        const plenty = { lot: { ingredient, grams: Infinity }, pointsPerGram: 0, bonus: 0 };
        return [slot, stockLarder([plenty], 2).bySlot.get(slot)];
      }),
  );
  const filled = fillDish(dish, { bySlot, widerFoods: new Set() }, household);
  return filled && { ...filled, draft: writeRecipe(filled, household.preferences) };
}

const oneOfEach = (ingredients) => [...new Map(ingredients.map((each) => [each.handling, each])).values()];
const everyVersion = DISHES.flatMap((dish) =>
  dish.slotList.flatMap((slot) =>
    oneOfEach(suitedTo(slot)).flatMap((ingredient) => cook(dish, [[slot, ingredient]]) ?? []),
  ),
);

const faultsIn = (versions, find) => [
  ...new Set(versions.flatMap((version) => find(version).map((fault) => `${version.dish.id}: ${fault}`))),
];

describe('the tables', () => {
  it('hold at least 120 dishes, each under its own id', () => {
    expect(DISHES.length).toBeGreaterThanOrEqual(120);
    expect(new Set(DISHES.map(({ id }) => id)).size).toBe(DISHES.length);
  });

  it('say once how each food of the catalogue is handled', () => {
    const ids = HANDLING.map(([id]) => id);
    expect(ids.filter((id, place) => !foodById(id) || ids.indexOf(id) !== place)).toEqual([]);
  });

  it('ask only for foods that the cookbook can handle', () => {
    const asked = new Set(DISHES.flatMap(({ slotList }) => slotList.flatMap(({ roles }) => roles)));
    expect([...asked].filter((id) => !INGREDIENTS.has(id))).toEqual([]);
  });

  it('name in titles and steps exactly the slots that a dish has', () => {
    const faults = DISHES.flatMap(({ id, title, steps, slots, slotList }) => {
      const named = [title, steps].flat().flatMap(slotNamesIn);
      const unknown = named.filter((name) => !slots[name]);
      const unused = Object.keys(slots).filter((name) => !named.includes(name));
      const shared = new Set(slotList).size < slotList.length ? ['one slot under two names'] : [];
      return [...unknown, ...unused, ...shared].map((fault) => `${id}: ${fault}`);
    });
    expect(faults).toEqual([]);
  });

  it('know how long every food takes by the method that a dish cooks it', () => {
    const faults = DISHES.flatMap(({ id, steps, slots }) =>
      [...steps.join().matchAll(/\{([a-z-]+) ([\w+]+)\}/g)].flatMap(([, verb, names]) =>
        (METHODS[verb] ? names.split('+') : [])
          .flatMap((name) => suitedTo(slots[name]))
          .filter(({ handling }) => !METHODS[verb].minutes(handling, 1))
          .map(({ food }) => `${id}: ${verb} ${food.id}`),
      ),
    );
    expect(faults).toEqual([]);
  });
});

describe('every dish, with every food that suits each of its slots', () => {
  it('names each ingredient in its steps, and no other food', () => {
    expect(faultsIn(everyVersion, ({ draft }) => proofread(draft))).toEqual([]);
  });

  it('adds nothing in a step that the allergy check would not vouch for', () => {
    const strangers = ({ draft: { ingredients, steps } }) =>
      findUnrecognised({ addIngredients: ingredients, steps }).filter(
        (text) => !ingredients.some(({ name }) => name === text),
      );
    expect(faultsIn(everyVersion, strangers)).toEqual([]);
  });

  it('reads as whole sentences', () => {
    const broken = /[{}[\]|#@]|undefined|NaN|Infinity| [,.]|\.\.|\b(\w+) \1\b|\b0 minutes|^\p{Ll}/u;
    const faults = faultsIn(everyVersion, ({ draft }) => [
      ...[draft.title, ...draft.steps].filter((text) => broken.test(text)),
      ...draft.steps.filter((step) => !step.endsWith('.')),
      ...draft.steps.slice(0, 1).filter((step) => step.startsWith('Meanwhile')),
    ]);
    expect(faults).toEqual([]);
  });

  it('says that poultry, pork and mince must be cooked through', () => {
    const faults = faultsIn(everyVersion, ({ helpings, draft }) =>
      helpings
        .filter(({ ingredient }) => ingredient.handling.mustBe?.includes('cooked through'))
        .filter(() => !draft.steps.join().includes('cooked through'))
        .map(({ ingredient }) => ingredient.food.id),
    );
    expect(faults).toEqual([]);
  });

  it('heats leftover rice until piping hot', () => {
    const faults = faultsIn(everyVersion, ({ helpings, draft }) =>
      helpings
        .filter(
          ({ ingredient }) => ingredient.role === 'cooked-rice' && !draft.steps.join().includes('piping hot'),
        )
        .map(({ ingredient }) => ingredient.food.id),
    );
    expect(faults).toEqual([]);
  });

  it('is never lost to a restriction for its wording alone', () => {
    const versions = RESTRICTION_SETS.flatMap((restricted) => {
      const household = tableFor({ ...anyone.preferences, ...restricted });
      return DISHES.flatMap((dish) => cook(dish, [], household) ?? []).map((each) => ({
        ...each,
        restricted,
      }));
    });
    expect(
      faultsIn(versions, ({ draft, restricted }) => (draft ? [] : [JSON.stringify(restricted)])),
    ).toEqual([]);
  });
});
