import type { ResourceName } from '../api/resource';

/** Bytes of storage for whatever can grow. Android allows 6 MB in all, and the edit queue must have room. */
const ROOM: Record<string, number | undefined> = {
  fridge: 2_400_000,
  recipes: 800_000,
  shopping: 300_000,
  community: 200_000,
  dishScans: 150_000,
  week: 100_000,
} satisfies Partial<Record<ResourceName, number>>;

/** A history is known to go on past its end. Half a fridge or list would pass for the whole of it. */
const HISTORIES: readonly string[] = ['recipes', 'dishScans'] satisfies ResourceName[];

const bytesOf = (json: string) => new TextEncoder().encode(json).length;

/** The JSON to store: all of the value, or the start of a history, or nothing. */
export function withinRoom(name: string, value: unknown): string | undefined {
  const json = JSON.stringify(value);
  const room = ROOM[name];
  if (room === undefined || bytesOf(json) <= room) return json;
  if (!HISTORIES.includes(name) || !Array.isArray(value)) return undefined;
  let used = 0;
  return JSON.stringify(value.filter((row) => (used += bytesOf(JSON.stringify([row]))) <= room));
}
