import { withinRoom } from './room';
import { storedRows, storedUserIds, type Storage } from './stored-rows';

/** What the server cannot give again. */
const UNSENT = ['queue', 'reviews'];
/** With these alone, the app still opens offline and has lost nothing. */
const ESSENTIAL = [...UNSENT, 'user'];

/** Whoever's session ran out on this phone keeps their unsent work here, and nothing else. */
export async function clearOthersCaches(storage: Storage, userId: string): Promise<void> {
  for (const other of await storedUserIds(storage)) {
    if (other !== userId) await storedRows(storage, other).keepOnly(UNSENT);
  }
}

/** One account's named values, written to the phone's storage as they change. */
export async function openShelf<Values>(
  storage: Storage,
  userId: string,
  onFailure: (error: unknown) => void,
) {
  const rows = storedRows(storage, userId);
  const values = new Map<string, unknown>();
  for (const [name, json] of await rows.read()) {
    try {
      values.set(name, JSON.parse(json));
    } catch (error) {
      onFailure(error);
    }
  }

  const unsaved = new Set<string>();
  let writing = Promise.resolve();
  let isOpen = true;

  const textsOf = (names: string[]) =>
    new Map(names.map((name) => [name, withinRoom(name, values.get(name))]));

  /** For a full storage. The cache gives way to the queue, and comes back if it still fits. */
  async function writeAfresh() {
    const names = [...values.keys()];
    const essential = textsOf(names.filter((name) => ESSENTIAL.includes(name)));
    const cached = textsOf(names.filter((name) => !essential.has(name)));
    try {
      await rows.keepOnly(ESSENTIAL);
      await rows.write(essential);
      await rows.write(cached);
    } catch (error) {
      names.forEach((name) => unsaved.add(name));
      throw error;
    }
  }

  async function writeUnsaved() {
    const texts = textsOf([...unsaved]);
    unsaved.clear();
    if (texts.size > 0) await rows.write(texts).catch(writeAfresh);
  }

  function close() {
    isOpen = false;
    return writing;
  }

  return {
    get: <Name extends keyof Values & string>(name: Name) => values.get(name) as Values[Name] | undefined,

    /** Values saved in the same tick are written together, or not at all. */
    save<Name extends keyof Values & string>(name: Name, value: Values[Name]): void {
      if (!isOpen || values.get(name) === value) return;
      values.set(name, value);
      unsaved.add(name);
      writing = writing.then(writeUnsaved).catch(onFailure);
    },

    written: () => writing,
    close,
    erase: () => close().then(rows.erase),
  };
}

export type Shelf<Values> = Awaited<ReturnType<typeof openShelf<Values>>>;
