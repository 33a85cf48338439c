import type { Session } from '@zestover/core';
import type { AxiosAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createClient } from '../api/client';
import type { TokenStore } from '../device/device';
import { openAccount, type Account, type AccountParts } from './account';
import { STORAGE_PREFIX } from './shelf';

const USER_ID_KEY = `${STORAGE_PREFIX}user-id`;

type SessionState =
  | { status: 'opening' | 'signed-out' | 'expired'; account?: undefined }
  | { status: 'signed-in'; account: Account };

interface SessionParts extends AccountParts {
  apiUrl: string;
  tokenStore: TokenStore;
  adapter?: AxiosAdapter;
}

export type PhoneSession = ReturnType<typeof createSession>;

export function createSession(parts: SessionParts) {
  const { storage, tokenStore } = parts;
  const apiFor = createClient(parts.apiUrl, parts.adapter);
  const store = createStore<SessionState>(() => ({ status: 'opening' }));

  async function open(userId: string, token: string): Promise<Account> {
    const onRefused = () => {
      if (store.getState().account === account) void leave('expired');
    };
    const account = await openAccount(userId, apiFor({ token, onRefused }), parts);
    return account;
  }

  /** An expired session keeps its cache and edits for when the same user signs in again. */
  async function leave(status: 'signed-out' | 'expired') {
    const { account } = store.getState();
    store.setState({ status }, true);
    await Promise.all([
      tokenStore.clear(),
      storage.multiRemove([USER_ID_KEY]),
      account?.close({ erase: status === 'signed-out' }),
    ]);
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
      } catch (error) {
        parts.onStorageFailure(error);
      }
      store.setState({ status: 'signed-out' });
    },

    async signIn({ token, user }: Session) {
      await Promise.all([tokenStore.write(token), storage.multiSet([[USER_ID_KEY, user.id]])]);
      const account = await open(user.id, token);
      // The cache must not run ahead of edits that are still waiting from an expired session.
      account.learn('user', (cached) => cached ?? user);
      store.setState({ status: 'signed-in', account });
    },

    /** Forgets the account on this phone, unsent edits included. */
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
