import {
  FIRST_SETTINGS,
  isPaid,
  Refusal,
  standingAt,
  type CookLog,
  type Day,
  type DishScan,
  type FridgeItem,
  type Receipt,
  type Recipe,
  type ScanDay,
  type ShoppingItem,
  type Subscription,
  type User,
  type WeekPlan,
} from '@zestover/core';
import type { PlainReply } from './router';

export interface ShoppingRow {
  item: ShoppingItem;
  status: 'listed' | 'deleted' | 'unpacked';
  edited?: boolean;
}

/** All that the server holds of one user. Each map keeps its records in the order in which they came. */
export function newHousehold(id: string, email: string, now: Date) {
  return {
    user: { ...FIRST_SETTINGS, id, email, createdAt: now.toISOString(), points: 0 },
    subscription: null as Subscription | null,
    items: new Map<string, FridgeItem>(),
    portionIds: new Set<string>(),
    recipes: new Map<string, Recipe>(),
    /** From the id of an original to that of this household's copy. */
    adopted: new Map<string, string>(),
    meals: new Map<string, { log: CookLog; cookedOn: Day }>(),
    receipts: new Map<string, Receipt>(),
    dishScans: new Map<string, DishScan>(),
    photos: new Map<string, Buffer>(),
    scans: [] as (ScanDay & { kind: 'fridge' | 'dish' })[],
    week: undefined as WeekPlan | undefined,
    shopping: new Map<string, ShoppingRow>(),
    replies: new Map<string, PlainReply>(),
  };
}
export type Household = ReturnType<typeof newHousehold>;

export function newRecords() {
  return {
    /** By e-mail address, as are the codes. */
    households: new Map<string, Household>(),
    codes: new Map<string, string>(),
    sessions: new Map<string, Household>(),
    orphanedSessions: new Set<string>(),
    socialSecrets: new Map<string, string>(),
    exportLinks: new Map<string, Household>(),
    recipeImages: new Map<string, Buffer>(),
  };
}
export type Records = ReturnType<typeof newRecords>;

export function describeUser({ user, subscription }: Household): User {
  return { ...user, subscription, isPro: isPaid(subscription), tier: standingAt(user.points).tier };
}

export function refuseAsMissing(thing: string): never {
  throw new Refusal('not-found', `This ${thing} is no longer there.`);
}

export function put<Row extends { id: string }>(rows: Map<string, Row>, row: Row): Row {
  rows.set(row.id, row);
  return row;
}

export function newestFirst<Row extends { id: string }>(
  rows: Iterable<Row>,
  { after, limit }: { after?: string; limit: number },
) {
  const all = [...rows].reverse();
  const rest = all.slice(all.findIndex((row) => row.id === after) + 1);
  return { items: rest.slice(0, limit), next: rest.length > limit ? rest[limit - 1]!.id : null };
}
