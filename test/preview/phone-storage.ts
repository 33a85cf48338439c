import { randomUUID } from 'node:crypto';
import type { Session } from '@zestover/core';
import { createSession } from '../../app/src/store/session';

/** What a phone's storage holds just after signing in, written by the app's own code. */
export async function storageAfterSignIn(session: Session, apiUrl: string): Promise<Record<string, string>> {
  const rows = new Map<string, string>();
  const phone = createSession({
    apiUrl,
    newId: randomUUID,
    onStorageFailure: console.error,
    tokenStore: { read: async () => session.token, write: async () => {}, clear: async () => {} },
    storage: {
      getAllKeys: async () => [...rows.keys()],
      multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
      multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    },
  });
  await phone.signIn(session);
  await phone.store.getState().account?.close({ erase: false });
  return Object.fromEntries(rows);
}
