import type { Amount } from '@zestover/core';

export type Portion = Amount<'g' | 'ml' | 'pcs' | 'tbsp' | 'tsp' | 'pinch'>;

/** How a dish wants a food cut. Each food decides what that means for it. */
export type Cut = 'dice' | 'chunks' | 'slices' | 'grated' | 'whole';

/** Minutes, for the cut that suits the method. Searing is timed for each side. */
type Timings = Partial<Record<'fry' | 'sear' | 'simmer' | 'roast', number>>;

/** What a cook knows about a food. In an instruction, `#` stands for the food. */
export interface Handling extends Timings {
  /** A usual helping for one, in the unit that a recipe gives it in. */
  portion: Portion;
  /** The id of a food whose place it can take in any dish. */
  like?: string;
  /** A joint is roasted whole, for this much longer. */
  roastPerKg?: number;
  /** Raw meat or fish. */
  isRaw?: boolean;
  /** Comes to no harm if it goes in early. */
  forgiving?: boolean;
  /** Spoilt by a minute too many. */
  punctual?: boolean;
  /** Too hard to soften in oil alone. */
  needsSteam?: boolean;
  /** Small shops do not sell it. */
  hardToFind?: boolean;
  /** Never halved, as an egg is not. */
  indivisible?: boolean;
  /** Used up when it is at home, but never worth buying. */
  leftover?: boolean;
  prep?: string | Partial<Record<Cut, string>>;
  /** How it is cooked on its own. */
  cook?: string;
  /** How to tell that it is ready, if it is not simply tender. */
  done?: string;
  /** How to tell that it is fit to eat. A step that cooks the food always says this. */
  mustBe?: string;
}

/** Keyed by the ids, separated by spaces, of foods that are handled alike. Their narrower kinds follow them. */
export type HandlingTable = Record<string, Handling>;

const portionIn = (unit: Portion['unit']) => (quantity: number) => ({ quantity, unit });
export const g = portionIn('g');
export const ml = portionIn('ml');
export const pcs = portionIn('pcs');
export const tbsp = portionIn('tbsp');
export const tsp = portionIn('tsp');
export const pinch = portionIn('pinch');

/** The usual cuts, after peeling, trimming or whatever else comes first. */
export function cuts(...first: string[]): Partial<Record<Cut, string>> {
  const before = first.length > 0 ? `${first.join(', ')} and ` : '';
  return {
    dice: `${before}dice #`,
    chunks: before ? `${first.join(' and ')} #, then cut into chunks` : 'cut # into chunks',
    slices: `${before}thinly slice #`,
    grated: `${before}coarsely grate #`,
  };
}

export function splitIds(ids: string): string[] {
  return ids.trim().split(/\s+/);
}
