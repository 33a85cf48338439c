import type { DishKind } from '@zestover/core';
import { splitIds, type Cut } from '../ingredients/handling';

interface SlotOptions {
  /** How many different foods may share the slot. */
  upTo?: number;
  cut?: Cut;
  /** The dish fails with more or less, as a batter does. */
  exact?: boolean;
  /** A little goes a long way, so a little is enough. */
  accent?: boolean;
}

export interface Slot extends Required<SlotOptions> {
  /** What suits the slot. When none is at home, the first that the household eats is bought. */
  roles: readonly string[];
  /** For each serving, in portions of whichever food fills the slot. */
  portions: number;
  essential: boolean;
  worthBuying: boolean;
}

export interface Dish {
  id: string;
  kind: DishKind;
  /** Of several, the first that the household's restrictions allow. */
  title: string | readonly string[];
  /** In °C. */
  oven?: number;
  /** Work that no step gives a time for, such as further batches. */
  minutesPerServing?: number;
  slots: Record<string, Slot>;
  steps: readonly string[];
}

function slot({ essential, worthBuying }: Pick<Slot, 'essential' | 'worthBuying'>) {
  return (
    ids: string,
    portions = 1,
    { upTo = 1, cut = 'dice', exact = false, accent = false }: SlotOptions = {},
  ): Slot => ({
    essential,
    worthBuying,
    roles: splitIds(ids),
    portions,
    upTo,
    cut,
    exact,
    accent,
  });
}

/** The reason for the dish, which is offered only when one of these is at home. */
export const star = slot({ essential: true, worthBuying: false });
/** Bought if need be. A household that eats none of these is not offered the dish. */
export const need = slot({ essential: true, worthBuying: true });
/** Bought if need be, and left out for a household that eats none of these. */
export const nice = slot({ essential: false, worthBuying: true });
/** Goes in only when it is at home. */
export const spare = slot({ essential: false, worthBuying: false });

export function dishesOf(kind: DishKind, dishes: Record<string, Omit<Dish, 'id' | 'kind'>>): Dish[] {
  return Object.entries(dishes).map(([id, dish]) => ({ id, kind, ...dish }));
}
