import { randomUUID } from 'node:crypto';
import {
  completeItem,
  completeShoppingItem,
  cookMeal,
  type FridgeItem,
  type NewItem,
  type Recipe,
} from '@zestover/core';
import type { AxiosAdapter } from 'axios';
import { afterEach, beforeEach, vi } from 'vitest';
import type { Removal } from '../../app/src/api/fridge';
import type { Alerts, PendingAlert, TokenStore } from '../../app/src/device/device';
import type { Account } from '../../app/src/store/account';
import { createSession } from '../../app/src/store/session';
import type { MemoryServer } from '../memory-server';
import { createDisk, never } from './storage';

export const SAM = 'sam@example.test';
export const TODAY = '2027-04-06';
export const NOON = new Date(`${TODAY}T12:00:00Z`);

/** Time stands still in this file's tests, unless they `wait`. */
export function useStillClock(): void {
  beforeEach(() => void vi.useFakeTimers({ now: NOON, toFake: ['Date', 'setTimeout', 'clearTimeout'] }));
  afterEach(() => void vi.useRealTimers());
}

/** Lets time pass, and everything finish that can. */
export const wait = async (ms = 0) => void (await vi.advanceTimersByTimeAsync(ms));

export type Phone = ReturnType<typeof createPhone>;

/** The app's own session, cache and queue, on a phone that can be switched off at any moment. */
export function createPhone(
  server: MemoryServer,
  { adapter = server.adapter as AxiosAdapter, newId = randomUUID as () => string, disk = createDisk() } = {},
) {
  const keychain = { token: null as string | null };
  const storageFailures: unknown[] = [];
  const pendingAlerts = new Map<string, PendingAlert>();
  const alerts: Alerts = {
    permission: async () => 'granted',
    askPermission: async () => 'granted',
    pending: async () => [...pendingAlerts.values()],
    schedule: async (alert) => void pendingAlerts.set(alert.at, alert),
    cancel: async (at) => void pendingAlerts.delete(at),
    onTap: () => undefined,
  };

  function launch() {
    const power = { isOn: true, writesLeft: Infinity };
    const mayWrite = () => (power.isOn &&= power.writesLeft-- > 0);
    const setToken = async (token: string | null) =>
      mayWrite() ? void (keychain.token = token) : never<undefined>();
    const tokenStore: TokenStore = {
      read: async () => keychain.token,
      write: setToken,
      clear: () => setToken(null),
    };
    const session = createSession({
      apiUrl: '',
      adapter: (config) => (power.isOn ? adapter(config) : never()),
      storage: disk.storageFor(mayWrite),
      tokenStore,
      alerts,
      newId,
      onStorageFailure: (error) => storageFailures.push(error),
    });
    return { power, session };
  }

  let run = launch();
  const account = () => run.session.store.getState().account!;
  const edit: Account['edit'] = (name, details) => account().edit(name, details);

  /** What the app does on opening, returning to the front and reconnecting. */
  async function catchUp() {
    void account()?.queue.send();
    void account()?.refresh();
    await wait();
  }

  return {
    disk,
    keychain,
    alerts,
    storageFailures,
    account,
    edit,
    catchUp,
    session: () => run.session,
    status: () => run.session.store.getState().status,
    view: ((name) => account().view(name)) as Account['view'],
    queue: () => account().queue.store.getState(),
    fridge: () =>
      account()
        .view('fridge')
        ?.map((item) => item.name),

    async signIn(email = SAM) {
      await run.session.signIn(server.startSession(email));
      await catchUp();
    },
    async restart() {
      run.power.isOn = false;
      run = launch();
      await run.session.resume();
      await catchUp();
    },
    losePowerAfter: (writes: number) => void (run.power.writesLeft = writes),
    isOn: () => run.power.isOn,

    add(food: NewItem) {
      const item = completeItem({ ...food, id: newId() }, TODAY);
      edit('addItem', { item });
      return item;
    },
    remove(item: FridgeItem, status: Removal['status']) {
      const removal = { item, status, statusAt: new Date().toISOString() };
      edit('removeItem', removal);
      return removal;
    },
    addToList(name: string) {
      const row = completeShoppingItem({ id: newId(), name, quantity: 500, unit: 'g' });
      edit('addToList', { row });
      return row;
    },
    cook({ id, title }: Recipe, item: FridgeItem, grams: number) {
      const meal = {
        id: newId(),
        cookedAt: new Date().toISOString(),
        uses: [{ fridgeItemId: item.id, grams }],
      };
      edit('cookRecipe', { id, title, meal, savings: cookMeal([item], meal, newId).savings });
      return meal;
    },
  };
}
