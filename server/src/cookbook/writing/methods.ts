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
  heat: 'pan' | 'water' | 'oven';
  done: string;
}

interface Turn {
  /** From when these foods go in until everything is ready. */
  minutes: number;
  added: Helping[];
}

interface Stove {
  name(helpings: readonly Helping[]): string;
  /** Meat that was browned and left in the pan. */
  inPan: ReadonlySet<Helping>;
}

/** Over a high heat, thin slices of vegetable take this share of their frying time. */
const STIR_FRY_SHARE = 0.6;
/** Foods go in together when one needs at least this share of the other's time. */
const SIMILAR_TIME = 0.7;
/** A forgiving food would burn in any longer than this. */
const FORGIVEN_MINUTES = 12;
const LONG_MINUTES = 45;

export const METHODS: Record<string, Method> = {
  fry: {
    minutes: ({ fry }) => fry,
    first: 'add # and fry for @',
    next: 'add # and cook for @ more',
    heat: 'pan',
    done: 'tender',
  },
  'stir-fry': {
    minutes: ({ fry, mustBe }) => (mustBe ? fry : fry && Math.ceil(fry * STIR_FRY_SHARE)),
    first: 'add # and stir-fry for @',
    next: 'add # and toss for @ more',
    heat: 'pan',
    done: 'just tender',
  },
  sear: {
    minutes: ({ sear }) => sear,
    first: 'add # and fry for @ on each side',
    next: 'add # and fry for @ on each side',
    heat: 'pan',
    done: 'golden',
  },
  simmer: {
    minutes: ({ simmer }) => simmer,
    first: 'add #, cover and simmer for @',
    next: 'add # and simmer for @ more',
    heat: 'water',
    done: 'tender',
  },
  boil: {
    minutes: ({ simmer }) => simmer,
    first: 'add # and cook for @',
    next: 'add # and cook for @ more',
    heat: 'water',
    done: 'tender',
  },
  roast: {
    minutes: ({ roast, roastPerKg = 0 }, kilograms) =>
      roast && roast + Math.ceil((roastPerKg * kilograms) / 5) * 5,
    first: 'add #, turn to coat and roast for @',
    next: 'toss in # and roast for @ more',
    nextGently: 'lay # on top and roast for @ more',
    heat: 'oven',
    done: 'tender and browned at the edges',
  },
};

export function isBrownedFirst({ ingredient }: Helping): boolean {
  return ingredient.food.category === 'meat' && ingredient.handling.isRaw === true;
}

export function brown(helpings: readonly Helping[], { name }: Stove): string | undefined {
  const meat = helpings.filter(isBrownedFirst);
  return meat.length > 0 ? `add ${name(meat)} and brown for 5 minutes` : undefined;
}

function howToTell(helpings: readonly Helping[], method: Method, { inPan }: Stove): string {
  const isAlone = helpings.length === 1 && !helpings.some((helping) => inPan.has(helping));
  const musts = new Set(helpings.flatMap(({ ingredient }) => ingredient.handling.mustBe ?? []));
  const signs = [...musts].map((mustBe) => {
    const names = [
      ...new Set(helpings.filter(({ ingredient }) => ingredient.handling.mustBe === mustBe).map(shortName)),
    ];
    return isAlone ? mustBe : `the ${listOf(names)} ${isOrAre(names)} ${mustBe}`;
  });
  if (signs.length > 0) return listOf(signs);
  const [sign = method.done, ...others] = new Set(helpings.map(({ ingredient }) => ingredient.handling.done));
  if (others.length > 0) return method.done;
  return sign === 'golden' && method.heat === 'water' ? 'hot through' : sign;
}

function minutesFor({ ingredient, amount }: Helping, method: Method): number {
  const gramsEach = amount.unit === 'pcs' ? amount.grams / Math.max(1, amount.quantity) : amount.grams;
  return method.minutes(ingredient.handling, gramsEach / 1000) ?? 0;
}

/** Slowest first. No food gets less than its own time. */
function turnsFor(helpings: readonly Helping[], method: Method, { inPan }: Stove): Turn[] {
  const turns: Turn[] = [];
  for (const helping of helpings.toSorted((a, b) => minutesFor(b, method) - minutesFor(a, method))) {
    const minutes = minutesFor(helping, method);
    const added = inPan.has(helping) ? [] : [helping];
    const { forgiving, punctual } = helping.ingredient.handling;
    const canWait = ({ minutes: longer }: Turn) =>
      inPan.has(helping) ||
      minutes >= longer - 1 ||
      (!punctual && minutes >= longer * SIMILAR_TIME) ||
      (forgiving && longer <= FORGIVEN_MINUTES);
    const turn = turns.find(canWait);
    if (turn) turn.added.push(...added);
    else turns.push({ minutes, added });
  }
  return turns;
}

function aside(helpings: readonly Helping[], minutes: number, { heat }: Method): string {
  if (heat === 'water' && minutes >= LONG_MINUTES) return '. Top up with water whenever the pot looks dry';
  const isHard = heat === 'pan' && helpings.some(({ ingredient }) => ingredient.handling.needsSteam);
  return isHard ? '. Splash in a little water if the pan gets dry' : '';
}

/** Puts foods in one after another, so that all are ready together. */
export function cookInTurn(helpings: readonly Helping[], method: Method, stove: Stove): string {
  const turns = turnsFor(helpings, method, stove);
  const sentences = turns.map(({ minutes, added }, place) => {
    const isFish = added.some(({ ingredient }) => ingredient.food.category === 'fish');
    const wording = place === 0 ? method.first : (isFish && method.nextGently) || method.next;
    const alone = minutes - (turns[place + 1]?.minutes ?? 0);
    const time = duration(alone >= LONG_MINUTES ? Math.ceil(alone / 5) * 5 : alone);
    const inDishOrder = helpings.filter((helping) => added.includes(helping));
    const text =
      added.length > 0 ? wording.replace('#', stove.name(inDishOrder)) : wording.replace('add #, ', '');
    return text.replace('@', time);
  });
  const text = sentences.reduce(
    (sofar, sentence, place) => `${sofar}${place % 2 ? ', then' : '.'} ${sentence}`,
  );
  return `${text}, until ${howToTell(helpings, method, stove)}${aside(helpings, turns[0]?.minutes ?? 0, method)}`;
}
