import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type Storage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** The number is the version of the stored format. A new version must migrate the rows of every earlier one. */
export const STORAGE_PREFIX = 'zestover/1/';

/** Android cannot read back a row of over 2 MB, and a character takes up to three bytes. */
const ROW_LENGTH = 500_000;

/** Which save wrote each text, and in how many rows. */
type Index = Record<string, [save: number, rows: number]>;

function intoRows(json: string): string[] {
  // Cutting at a comma never splits a character.
  const cut = json.indexOf(',', ROW_LENGTH);
  return cut < 0 ? [json] : [json.slice(0, cut), ...intoRows(json.slice(cut))];
}

export async function storedUserIds(storage: Storage): Promise<string[]> {
  const indexKey = new RegExp(`^${STORAGE_PREFIX}([^/]+)/index$`);
  return (await storage.getAllKeys()).flatMap((key) => indexKey.exec(key)?.[1] ?? []);
}

/** One account's named JSON texts in the phone's storage. */
export function storedRows(storage: Storage, userId: string) {
  const prefix = `${STORAGE_PREFIX}${userId}/`;
  const indexKey = `${prefix}index`;
  const keyOf = (name: string, save: number, row: number) => `${prefix}${name}/${save}/${row}`;
  const keysOf = ([name, [save, rows]]: [string, Index[string]]) =>
    Array.from({ length: rows }, (_, row) => keyOf(name, save, row));

  async function readIndex(): Promise<Index> {
    const [row] = await storage.multiGet([indexKey]);
    return JSON.parse(row?.[1] ?? '{}') as Index;
  }

  async function removeAllBut(kept: readonly string[]) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix) && !kept.includes(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function switchTo(entries: [string, Index[string]][]) {
    await storage.multiSet([[indexKey, JSON.stringify(Object.fromEntries(entries))]]);
    await removeAllBut([indexKey, ...entries.flatMap(keysOf)]);
  }

  return {
    /** Also clears away what a save or an erasure that was cut off has left. */
    async read(): Promise<Map<string, string>> {
      const entries = Object.entries(await readIndex());
      await removeAllBut([indexKey, ...entries.flatMap(keysOf)]);
      const rows = new Map(entries.length > 0 ? await storage.multiGet(entries.flatMap(keysOf)) : []);
      const whole = entries.filter((entry) => keysOf(entry).every((key) => rows.get(key)));
      const textOf = (keys: string[]) => keys.map((key) => rows.get(key)).join('');
      return new Map(whole.map((entry) => [entry[0], textOf(keysOf(entry))]));
    },

    /**
     * Writes all of these or none, and removes those without a text. iOS writes row by row and can be stopped
     * between two, so new rows go under new keys and count only once the index names them.
     */
    async write(texts: Map<string, string | undefined>) {
      const before = Object.entries(await readIndex());
      const save = Math.max(0, ...before.map(([, [save]]) => save)) + 1;
      const after = before.filter(([name]) => !texts.has(name));
      for (const [name, text] of texts) {
        if (text === undefined) continue;
        const rows = intoRows(text);
        await storage.multiSet(rows.map((part, row) => [keyOf(name, save, row), part]));
        after.push([name, [save, rows.length]]);
      }
      await switchTo(after);
    },

    async keepOnly(names: readonly string[]) {
      await switchTo(Object.entries(await readIndex()).filter(([name]) => names.includes(name)));
    },

    async erase() {
      await storage.multiRemove([indexKey]);
      await removeAllBut([]);
    },
  };
}
