import type { Helping } from '../choosing/fill-dish';
import type { Handling } from '../ingredients/handling';
import { duration, isOrAre, listOf, shortName } from './wording';

interface Method {
  minutes(handling: Handling, kilograms: number): number | undefined;
  /** For the first foods to go in, and for those that follow. `#` is the foods and `@` the time. */
  first: string;
  next: string;
  /** For fish that follows, which would break up if stirred. */
  nextGently?: string;
  done: string;
}

type NameFoods = (helpings: readonly Helping[]) => string;

/** Over a high heat, thin slices of vegetable take this share of their frying time. */
const STIR_FRY_SHARE = 0.6;
/** Foods go in together when one needs at least this share of the other's time. */
const SIMILAR_TIME = 0.75;
const LONG_SIMMER_MINUTES = 45;

export const METHODS: Record<string, Method> = {
  fry: {
    minutes: ({ fry }) => fry,
    first: 'add # and fry for @',
    next: 'add # and cook for @ more',
    done: 'tender',
  },
  'stir-fry': {
    minutes: ({ fry, mustBe }) => (mustBe ? fry : fry && Math.ceil(fry * STIR_FRY_SHARE)),
    first: 'add # and stir-fry for @',
    next: 'add # and toss for @ more',
    done: 'just tender',
  },
  sear: {
    minutes: ({ sear }) => sear,
    first: 'add # and fry for @ on each side',
    next: 'add # and fry for @ on each side',
    done: 'golden',
  },
  simmer: {
    minutes: ({ simmer }) => simmer,
    first: 'add #, cover and simmer for @',
    next: 'add # and simmer for @ more',
    done: 'tender',
  },
  boil: {
    minutes: ({ simmer }) => simmer,
    first: 'add # and cook for @',
    next: 'add # and cook for @ more',
    done: 'just tender',
  },
  roast: {
    minutes: ({ roast, roastPerKg = 0 }, kilograms) =>
      roast && roast + Math.ceil((roastPerKg * kilograms) / 5) * 5,
    first: 'add #, turn to coat and roast for @',
    next: 'toss in # and roast for @ more',
    nextGently: 'lay # on top and roast for @ more',
    done: 'tender and browned at the edges',
  },
};

export function isBrownedFirst({ ingredient }: Helping): boolean {
  return ingredient.food.category === 'meat' && ingredient.handling.isRaw === true;
}

export function brown(meat: readonly Helping[], name: NameFoods): string | undefined {
  return meat.length > 0 ? `add ${name(meat)} and brown for 5 minutes` : undefined;
}

function howToTell(helpings: readonly Helping[], method: Method, isAlone: boolean): string {
  const musts = new Set(helpings.flatMap(({ ingredient }) => ingredient.handling.mustBe ?? []));
  const signs = [...musts].map((mustBe) => {
    const names = helpings.filter(({ ingredient }) => ingredient.handling.mustBe === mustBe).map(shortName);
    return isAlone ? mustBe : `the ${listOf(names)} ${isOrAre(names)} ${mustBe}`;
  });
  if (signs.length > 0) return listOf(signs);
  const [sign = method.done, ...others] = new Set(helpings.map(({ ingredient }) => ingredient.handling.done));
  const isDry = method !== METHODS.simmer && method !== METHODS.boil;
  if (sign === 'golden' && !isDry) return others.length === 0 ? 'hot through' : method.done;
  return others.length === 0 ? sign : method.done;
}

function minutesFor({ ingredient, amount }: Helping, method: Method): number {
  const gramsEach = amount.unit === 'pcs' ? amount.grams / Math.max(1, amount.quantity) : amount.grams;
  return method.minutes(ingredient.handling, gramsEach / 1000) ?? 0;
}

/** Puts the slowest food in first, so that all are ready together. What is `inPan` is there from the start. */
export function cookInTurn(
  method: Method,
  helpings: readonly Helping[],
  { name, inPan }: { name: NameFoods; inPan: ReadonlySet<Helping> },
): string {
  const turns: { minutes: number; added: Helping[] }[] = [];
  for (const helping of helpings.toSorted((a, b) => minutesFor(b, method) - minutesFor(a, method))) {
    const minutes = minutesFor(helping, method);
    const added = inPan.has(helping) ? [] : [helping];
    const turn = turns.at(-1);
    const joins =
      turn && (inPan.has(helping) || minutes >= Math.min(turn.minutes * SIMILAR_TIME, turn.minutes - 1));
    if (joins) turn.added.push(...added);
    else turns.push({ minutes, added });
  }

  const sentences = turns.map(({ minutes, added }, place) => {
    const isFish = added.some(({ ingredient }) => ingredient.food.category === 'fish');
    const wording = place === 0 ? method.first : (isFish && method.nextGently) || method.next;
    const alone = minutes - (turns[place + 1]?.minutes ?? 0);
    const isLong = alone >= LONG_SIMMER_MINUTES;
    const time = duration(isLong ? Math.ceil(alone / 5) * 5 : alone);
    const mayRunDry = isLong && method === METHODS.simmer;
    return (
      (added.length > 0 ? wording.replace('#', name(added)) : wording.replace('add #, ', '')).replace(
        '@',
        time,
      ) + (mayRunDry ? ', topping up with water as needed' : '')
    );
  });
  const text = sentences.reduce(
    (sofar, sentence, place) => `${sofar}${place % 2 ? ', then' : '.'} ${sentence}`,
  );
  const isAlone = helpings.length === 1 && !helpings.some((helping) => inPan.has(helping));
  return `${text}, until ${howToTell(helpings, method, isAlone)}`;
}
