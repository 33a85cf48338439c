import type { FilledDish, Helping } from '../choosing/fill-dish';
import { brown, cookInTurn, isBrownedFirst, METHODS } from './methods';
import { fillTemplate, type Speak } from './template';
import { fullName, helpingsIn, isWater, listOf, shortName } from './wording';

const CROWD = 5;

export function prepOf({ ingredient, slot, supply }: Helping): string | undefined {
  if (supply?.isCutUp) return undefined;
  const { prep } = ingredient.handling;
  return typeof prep === 'object' ? prep[slot.cut] : prep;
}

/** The oven and the knife work. Raw meat and fish come last, so that nothing else touches their board. */
function gettingReady({ dish: { oven, kind }, helpings }: FilledDish, servings: number): string {
  const isRaw = ({ ingredient }: Helping) => ingredient.handling.isRaw === true;
  const knifeWork = [helpings.filter((each) => !isRaw(each)), helpings.filter(isRaw)].flatMap((board) =>
    [...new Set(board.flatMap((helping) => prepOf(helping) ?? []))].map((prep) => {
      const names = board.filter((helping) => prepOf(helping) === prep).map(fullName);
      return `${prep.replace('#', `the ${listOf(names)}`)}.`;
    }),
  );
  const preheat = oven ? [`Heat the oven to ${oven}°C (${Math.round((oven * 1.8 + 32) / 25) * 25}°F).`] : [];
  const room =
    servings >= CROWD && kind !== 'salad'
      ? [`For ${servings} people, use two pans wherever one would be crowded.`]
      : [];
  return [...preheat, ...knifeWork, ...room].join(' ');
}

export function writeSteps(filled: FilledDish, servings: number): string[] {
  const introduced = new Set(filled.helpings.filter(prepOf));
  const inPan = new Set<Helping>();
  const isDistinct = (helping: Helping) =>
    !filled.helpings.some((other) => other !== helping && shortName(other) === shortName(helping));
  const nameOf = (helping: Helping) =>
    introduced.has(helping) && isDistinct(helping) ? shortName(helping) : fullName(helping);

  function name(helpings: readonly Helping[]): string {
    const [first, ...others] = helpings.filter((helping) => !isWater(helping)).map(nameOf);
    // Tap water is in neither list, so the step gives its amount.
    const water = helpings.filter(isWater).map(({ amount }) => `${amount.quantity} ml of water`);
    return listOf([...(first ? [`the ${first}`] : []), ...others, ...water]);
  }

  function cookAlone(helpings: readonly Helping[]): string | undefined {
    const sentences = helpings.flatMap(
      (each) => each.ingredient.handling.cook?.replace('#', name([each])) ?? [],
    );
    return sentences.join('. ') || undefined;
  }

  const speak: Speak = (slotNames, verb = '') => {
    const helpings = helpingsIn(filled, slotNames);
    if (helpings.length === 0) return undefined;
    if (verb === 'if') return '';
    if (verb === 'bare') return listOf(helpings.map(nameOf));
    if (verb === 'cook') return cookAlone(helpings);
    if (verb === 'precook')
      return cookAlone(helpings.filter(({ ingredient }) => !ingredient.handling.leftover));
    if (verb === 'brown') return brown(helpings, { name, inPan });
    const method = METHODS[verb];
    return method ? cookInTurn(helpings, method, { name, inPan }) : name(helpings);
  };

  function remember(slotNames: string[], verb: string | undefined) {
    for (const helping of helpingsIn(filled, slotNames)) {
      if (verb === 'if' || (verb === 'brown' && !isBrownedFirst(helping))) continue;
      introduced.add(helping);
      if (verb === 'brown') inPan.add(helping);
    }
  }

  return [gettingReady(filled, servings), ...filled.dish.steps]
    .map((step) => fillTemplate(step, speak, remember))
    .filter((step) => step !== '');
}
