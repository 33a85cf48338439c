import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type Storage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** The number is the version of the stored format. A new version must migrate the rows of every earlier one. */
export const STORAGE_PREFIX = 'zestover/1/';

/** Android cannot read back a row of over 2 MB. */
const ROW_LENGTH = 500_000;

function intoRows(json: string): string[] {
  // Cutting at a comma never splits a character.
  const cut = json.indexOf(',', ROW_LENGTH);
  return cut < 0 ? [json] : [json.slice(0, cut), ...intoRows(json.slice(cut))];
}

/** One account's named values in the phone's storage. */
export async function openShelf<Values>(
  storage: Storage,
  userId: string,
  onFailure: (error: unknown) => void,
) {
  const prefix = `${STORAGE_PREFIX}${userId}/`;
  const keyOf = (name: string, row: number) => `${prefix}${name}/${row}`;
  const keys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  const found = new Map(keys.size > 0 ? await storage.multiGet([...keys]) : []);

  let unsaved: Partial<Values> = {};
  let writing = Promise.resolve();
  let isOpen = true;

  function rowsFor([name, value]: [string, unknown]): [string, string][] {
    const rows = intoRows(JSON.stringify(value));
    while (keys.has(keyOf(name, rows.length))) rows.push('');
    return rows.map((text, row) => [keyOf(name, row), text]);
  }

  async function writeUnsaved() {
    const rows = Object.entries(unsaved).flatMap(rowsFor);
    unsaved = {};
    for (const [key] of rows) keys.add(key);
    if (rows.length > 0) await storage.multiSet(rows);
  }

  function close() {
    isOpen = false;
    return writing;
  }

  return {
    /** What was stored when the shelf was opened. */
    found<Name extends keyof Values & string>(name: Name): Values[Name] | undefined {
      let json = '';
      for (let row = 0; found.has(keyOf(name, row)); row++) json += found.get(keyOf(name, row)) ?? '';
      try {
        return json ? (JSON.parse(json) as Values[Name]) : undefined;
      } catch (error) {
        onFailure(error);
      }
    },

    /** Values saved in the same tick are written together. */
    save(values: Partial<Values>): void {
      if (!isOpen) return;
      Object.assign(unsaved, values);
      writing = writing.then(writeUnsaved).catch(onFailure);
    },

    written: () => writing,
    close,

    async erase() {
      await close();
      if (keys.size > 0) await storage.multiRemove([...keys]);
    },
  };
}

export type Shelf<Values> = Awaited<ReturnType<typeof openShelf<Values>>>;
