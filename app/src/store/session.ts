import type { Session } from '@zestover/core';
import type { AxiosAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createClient } from '../api/client';
import type { Problem } from '../api/problem';
import { scheduleAlerts } from '../device/alert-schedule';
import type { Alerts, TokenStore } from '../device/device';
import { openAccount, type Account, type AccountParts } from './account';
import { clearOthersCaches } from './shelf';
import { STORAGE_PREFIX } from './stored-rows';
import { showToast } from './toast';

const USER_ID_KEY = `${STORAGE_PREFIX}user-id`;

type SessionState =
  | { status: 'opening' | 'signed-out' | 'expired'; account?: undefined }
  | { status: 'signed-in'; account: Account };

interface SessionParts extends AccountParts {
  apiUrl: string;
  tokenStore: TokenStore;
  alerts: Alerts;
  adapter?: AxiosAdapter;
}

export type PhoneSession = ReturnType<typeof createSession>;

export function createSession(parts: SessionParts) {
  const { storage, tokenStore, alerts } = parts;
  const apiFor = createClient(parts.apiUrl, parts.adapter);
  const store = createStore<SessionState>(() => ({ status: 'opening' }));

  async function open(userId: string, token: string): Promise<Account> {
    const onRefused = ({ accountDeleted, message }: Problem) => {
      if (store.getState().account !== account) return;
      leave(accountDeleted ? 'signed-out' : 'expired').catch(parts.onStorageFailure);
      if (accountDeleted) showToast(message);
    };
    const account = await openAccount(userId, apiFor({ token, onRefused }), parts);
    return account;
  }

  const forgetToken = () => Promise.all([tokenStore.clear(), storage.multiRemove([USER_ID_KEY])]);

  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Arriving and leaving take turns, so that a slow sign-out cannot clear the next sign-in. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  /** An expired session keeps its cache and edits for when the same user signs in again. */
  function leave(status: 'signed-out' | 'expired') {
    const { account } = store.getState();
    store.setState({ status }, true);
    const erase = status === 'signed-out';
    const cancelAlerts = async () => (erase ? scheduleAlerts(alerts, []) : undefined);
    // The token goes last: were the app stopped in between, nobody would be left to erase the rest.
    return inTurn(() =>
      cancelAlerts()
        .finally(() => account?.close({ erase }))
        .finally(forgetToken),
    );
  }

  return {
    store,
    /** For the routes that need no session. */
    api: apiFor(),

    async resume() {
      try {
        // The keychain can outlive a reinstall, so a token counts only beside its user's id.
        const [token, [row]] = await Promise.all([tokenStore.read(), storage.multiGet([USER_ID_KEY])]);
        const userId = row?.[1];
        const account = token && userId ? await open(userId, token) : undefined;
        if (account?.view('user')) return store.setState({ status: 'signed-in', account });
        if (token || userId) await forgetToken();
      } catch (error) {
        parts.onStorageFailure(error);
      }
      store.setState({ status: 'signed-out' });
    },

    signIn: ({ token, user }: Session) =>
      inTurn(async () => {
        await store.getState().account?.close({ erase: false });
        // One user's id must never stand beside another's token, wherever this is cut short.
        await storage.multiRemove([USER_ID_KEY]);
        await clearOthersCaches(storage, user.id);
        await tokenStore.write(token);
        await storage.multiSet([[USER_ID_KEY, user.id]]);
        const account = await open(user.id, token);
        account.learn('user', () => user);
        store.setState({ status: 'signed-in', account });
      }),

    /** Forgets the account on this phone, unsent edits included. */
    forget: () => leave('signed-out'),

    /** The same, and ends the session on the server. */
    signOut() {
      // With no signal the server is not told, but the token leaves this phone all the same.
      store
        .getState()
        .account?.api('signOut', {})
        .catch(() => undefined);
      return leave('signed-out');
    },
  };
}
