import type { Day, ShoppingItem } from '@zestover/core';
import { EntitySchema } from 'typeorm';
import { day, decimal, flag, json, key, optional, ownedId, owner, text, uuid, type Owned } from './columns';

interface WeekPlanRow extends Owned {
  id: string;
  weekStart: Day;
  days: { date: Day; recipeId: string | null }[];
  /** The dishes that the cook has turned down, which a redo does not offer again. */
  passedOver: string[];
}

/** A user has one plan, and the next replaces it. */
export const WeekPlans = new EntitySchema<WeekPlanRow>({
  name: 'week_plans',
  columns: { userId: key(owner), id: uuid, weekStart: day, days: json, passedOver: json },
});

export interface ShoppingRow extends Owned, ShoppingItem {
  /** A row that has left the list stays, so that a late replay of its creation cannot bring it back. */
  status: 'listed' | 'deleted' | 'unpacked';
  /** Whether the shopper has changed more than its tick. */
  edited: boolean;
}

export const ShoppingItems = new EntitySchema<ShoppingRow>({
  name: 'shopping_items',
  columns: {
    ...ownedId,
    name: text,
    quantity: decimal,
    unit: text,
    aisle: text,
    bought: flag,
    fromPlanId: optional(uuid),
    status: text,
    edited: flag,
  },
  indices: [{ name: 'shopping_items_by_status', columns: ['userId', 'status', 'fromPlanId'] }],
});
