import type { DetectedIngredient, Receipt } from '@zestover/core';
import { createStore } from 'zustand/vanilla';
import {
  AS_BEFORE,
  layOver,
  READS,
  RESOURCE_NAMES,
  touchedBy,
  type Edit,
  type EditDetails,
  type EditName,
} from '../api';
import type { Api } from '../api/client';
import { needsInternet, type Problem } from '../api/problem';
import type { ResourceName, Resources } from '../api/resource';
import { openCache } from './cache';
import { createEditQueue, type QueuedEdits } from './edit-queue';
import { openShelf } from './shelf';
import type { Storage } from './stored-rows';
import { createViews } from './views';

/** Scans that the cook has not finished checking. */
interface Reviews {
  fridge?: { ingredients: DetectedIngredient[]; removed: string[] };
  receipt?: Receipt;
}

export interface AccountParts {
  storage: Storage;
  newId(): string;
  onStorageFailure(error: unknown): void;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/**
 * One user's data on this phone: the server's last word, with the waiting edits laid over it.
 * The cache never holds an edit that is still waiting, so no edit can show twice.
 */
export async function openAccount(
  userId: string,
  api: Api,
  { storage, newId, onStorageFailure }: AccountParts,
) {
  const shelf = await openShelf<Resources & { queue: QueuedEdits; reviews: Reviews }>(
    storage,
    userId,
    onStorageFailure,
  );
  const cache = openCache(shelf);
  const reviews = createStore<Reviews>(() => shelf.get('reviews') ?? {});
  reviews.subscribe((state) => shelf.save('reviews', state));

  const changesMade = new Map<ResourceName, number>();
  const noteChange = (name: ResourceName) => changesMade.set(name, (changesMade.get(name) ?? 0) + 1);
  const outdated = new Set<ResourceName>();
  const views = createViews();
  let isMovingAnEdit = false;

  function moveIntoCache(edit: Edit) {
    // Until the edit has left the queue too, a screen would see it twice.
    isMovingAnEdit = true;
    for (const name of touchedBy(edit)) {
      const before = cache.get(name);
      if (before === undefined) continue;
      cache.set(name, layOver(name, before, [edit]));
      views.moveIntoCache(name, edit, { before, after: cache.get(name) });
    }
    isMovingAnEdit = false;
  }

  const queue = createEditQueue({
    api,
    shelf,
    onAnswered(edit, accepted) {
      if (accepted) moveIntoCache(edit);
      touchedBy(edit).forEach(noteChange);
      touchedBy(edit).forEach((name) => outdated.add(name));
    },
    onSent() {
      outdated.forEach((name) => void renew(name));
      outdated.clear();
    },
  });

  const editsOf = (name: ResourceName) =>
    queue.store.getState().waiting.filter((edit) => touchedBy(edit).includes(name));

  /** Rejects if an edit of one of these resources is left waiting. */
  async function sendEdits(needed: readonly ResourceName[] = RESOURCE_NAMES) {
    const problem = await queue.send();
    if (needed.some((name) => editsOf(name).length > 0)) throw problem ?? needsInternet();
  }

  /** An answer that a change overtook may or may not hold that change, so it is asked for again. */
  async function read<Name extends ResourceName>(name: Name): Promise<Resources[Name]> {
    if (editsOf(name).length > 0) {
      await sendEdits([name]).catch((problem: Problem) => {
        if (problem.code !== 'internal') throw problem;
      });
    }
    const changesBefore = changesMade.get(name);
    const data = await READS[name](api);
    if (changesMade.get(name) !== changesBefore) return read(name);
    const [cached, failing] = [cache.get(name), editsOf(name)];
    return cached && failing.length > 0 ? (AS_BEFORE[name]?.(data, cached, failing) ?? data) : data;
  }

  const queryFor = <Name extends ResourceName>(name: Name) => ({
    queryKey: [name],
    queryFn: () => read(name),
  });

  /** Joins a read that is under way. */
  function renew(name: ResourceName): Promise<void> {
    return cache.queries.prefetchQuery({ ...queryFor(name), staleTime: 0 });
  }

  /** Reads everything again, or only what a direct request has just changed on the server. */
  async function refresh(changed?: readonly ResourceName[]) {
    changed?.forEach(noteChange);
    await Promise.all((changed ?? RESOURCE_NAMES).map(renew));
  }

  return {
    userId,
    api,
    queries: cache.queries,
    queue,
    reviews,
    queryFor,
    refresh,
    sendEdits,

    view<Name extends ResourceName>(name: Name): Resources[Name] | undefined {
      const cached = cache.get(name);
      return cached === undefined ? undefined : views.of(name, cached, queue.store.getState().waiting);
    },

    subscribe(listener: () => void) {
      const stops = [queue.store.subscribe(listener), cache.onChange(() => isMovingAnEdit || listener())];
      return () => stops.forEach((stop) => stop());
    },

    edit<Name extends EditName>(name: Name, details: EditDetails<Name>) {
      const edit = { id: newId(), name, details };
      touchedBy(edit).forEach(noteChange);
      queue.add(edit);
    },

    /** Takes in what the server answered to a direct request. */
    learn<Name extends ResourceName>(name: Name, merge: (cached?: Resources[Name]) => Resources[Name]) {
      noteChange(name);
      const cached = cache.get(name);
      const merged = merge(cached);
      // A few rows must not pass for a list that the phone has never had.
      if (cached === undefined && Array.isArray(merged)) void renew(name);
      else cache.set(name, merged);
    },

    async close({ erase }: { erase: boolean }) {
      queue.close();
      await (erase ? shelf.erase() : shelf.close());
    },
  };
}
