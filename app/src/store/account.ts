import type { DetectedIngredient, Receipt } from '@zestover/core';
import { createStore } from 'zustand/vanilla';
import {
  layOver,
  READS,
  RESOURCE_NAMES,
  touchedBy,
  type Edit,
  type EditDetails,
  type EditName,
} from '../api';
import type { Api } from '../api/client';
import { needsInternet } from '../api/problem';
import type { ResourceName, Resources } from '../api/resource';
import { openCache } from './cache';
import { createEditQueue, type QueuedEdits } from './edit-queue';
import { openShelf, type Storage } from './shelf';

/** Scans that the cook has not finished checking. */
export interface Reviews {
  fridge?: { photoUri: string; ingredients: DetectedIngredient[]; removed: string[] };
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
  const reviews = createStore<Reviews>(() => shelf.found('reviews') ?? {});
  reviews.subscribe((state) => shelf.save({ reviews: state }));

  const changesMade = new Map<ResourceName, number>();
  const noteChange = (name: ResourceName) => changesMade.set(name, (changesMade.get(name) ?? 0) + 1);
  const outdated = new Set<ResourceName>();
  const views = new Map<ResourceName, { cached: unknown; waiting: Edit[]; view: unknown }>();

  const queue = createEditQueue({
    api,
    shelf,
    onAnswered(edit, accepted) {
      for (const name of touchedBy(edit)) {
        const cached = cache.get(name);
        if (accepted && cached !== undefined) cache.set(name, layOver(name, cached, [edit]));
        outdated.add(name);
      }
    },
    onEmpty() {
      void refresh([...outdated]);
      outdated.clear();
    },
  });

  async function sendEdits() {
    const problem = await queue.send();
    if (problem || queue.store.getState().waiting.length > 0) throw problem ?? needsInternet();
  }

  /** An answer that a change overtook may or may not hold that change, so it is asked for again. */
  async function read<Name extends ResourceName>(name: Name): Promise<Resources[Name]> {
    const changesBefore = changesMade.get(name);
    if (queue.store.getState().waiting.some((edit) => touchedBy(edit).includes(name))) await sendEdits();
    const data = await READS[name](api);
    return changesMade.get(name) === changesBefore ? data : read(name);
  }

  const queryFor = <Name extends ResourceName>(name: Name) => ({
    queryKey: [name],
    queryFn: () => read(name),
  });

  async function refresh(names: readonly ResourceName[] = RESOURCE_NAMES) {
    await Promise.all(names.map((name) => cache.queries.prefetchQuery({ ...queryFor(name), staleTime: 0 })));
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
      if (cached === undefined) return undefined;
      const { waiting } = queue.store.getState();
      const last = views.get(name);
      if (last?.cached === cached && last.waiting === waiting) return last.view as Resources[Name];
      const view = layOver(name, cached, waiting);
      views.set(name, { cached, waiting, view });
      return view;
    },

    subscribe(listener: () => void) {
      const stops = [queue.store.subscribe(listener), cache.onChange(listener)];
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
      cache.set(name, merge(cache.get(name)));
    },

    async close({ erase }: { erase: boolean }) {
      queue.close();
      await (erase ? shelf.erase() : shelf.close());
    },
  };
}
