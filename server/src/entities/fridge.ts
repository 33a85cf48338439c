import type { CookLog, Day, FridgeItem } from '@zestover/core';
import { EntitySchema } from 'typeorm';
import {
  day,
  decimal,
  euros,
  flag,
  instant,
  json,
  optional,
  ownedId,
  text,
  uuid,
  type Owned,
} from './columns';

export const FridgeItems = new EntitySchema<Owned & FridgeItem>({
  name: 'fridge_items',
  columns: {
    ...ownedId,
    name: text,
    category: text,
    quantity: decimal,
    unit: text,
    weightGrams: decimal,
    pricePaidEur: optional(euros),
    addedOn: day,
    expiresOn: day,
    expirySource: text,
    status: text,
    statusAt: optional(instant),
    opened: flag,
    freezer: optional(text),
    leftoverOf: optional(json),
    cookLogId: optional(uuid),
  },
  indices: [{ name: 'fridge_items_by_status', columns: ['userId', 'status'] }],
});

/** The portions already taken. One that takes a whole item leaves no item under its own id. */
export const Portions = new EntitySchema<Owned & { id: string }>({ name: 'portions', columns: ownedId });

export const CookLogs = new EntitySchema<Owned & CookLog & { cookedOn: Day }>({
  name: 'cook_logs',
  columns: {
    ...ownedId,
    recipeId: optional(uuid),
    cookedAt: instant,
    cookedOn: day,
    savedGrams: decimal,
    savedEur: euros,
    savedCo2Kg: decimal,
  },
});
