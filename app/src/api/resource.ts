import type {
  Community,
  DishScan,
  FridgeItem,
  Impact,
  Recipe,
  ShoppingItem,
  Usage,
  User,
  WeekPlan,
} from '@zestover/core';
import type { Api } from './client';

/** What the phone keeps of an account. */
export interface Resources {
  user: User;
  fridge: FridgeItem[];
  recipes: Recipe[];
  impact: Impact;
  week: WeekPlan | null;
  shopping: ShoppingItem[];
  dishScans: DishScan[];
  usage: Usage;
  community: Community;
}
export type ResourceName = keyof Resources;

export interface EditKind<Details> {
  /** Must be safe to repeat, however late. */
  send(api: Api, details: Details): Promise<unknown>;
  /** Names the edit in a notice, should the server refuse it. */
  about(details: Details): string;
  /** The ids of what it changes. It never overtakes an edit that names one of them. */
  records(details: Details): string[];
  /** Nor does it overtake any edit of this resource. */
  follows?: ResourceName;
  /** How the edit shows in each resource until the server has it. */
  shows: { [Name in ResourceName]?: (data: Resources[Name], details: Details) => Resources[Name] };
}

export const editKind = <Details>(kind: EditKind<Details>) => kind;

interface Row {
  id: string;
}

/** Adds the rows that are not there yet. */
export function withRows<Item extends Row>(rows: Item[], added: Item[]): Item[] {
  const known = new Set(rows.map((row) => row.id));
  return [...rows, ...added.filter((row) => !known.has(row.id))];
}

export function withRowChanged<Item extends Row>(
  rows: Item[],
  id: string,
  change: (row: Item) => Item | Item[],
): Item[] {
  return rows.flatMap((row) => (row.id === id ? change(row) : row));
}
