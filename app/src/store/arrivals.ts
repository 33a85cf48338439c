import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Device } from '../device/device';
import { STORAGE_PREFIX } from './stored-rows';

const SOCIAL_ERRORS = ['cancelled', 'expired', 'unverified-email', 'failed'] as const;

/** What brought the cook into the app, kept until a screen can act on it. */
interface Arrivals {
  sharedCode?: string;
  tappedAlert?: boolean;
  /** Proves that a returning social sign-in began on this phone. */
  socialSecret?: string;
  /** Without a code, the provider or our server refused the sign-in. */
  socialReturn?: { code?: string; error?: (typeof SOCIAL_ERRORS)[number] };
}

export const useArrivals = create(
  persist((): Arrivals => ({}), {
    name: `${STORAGE_PREFIX}arrivals`,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ sharedCode, socialSecret }) => ({ sharedCode, socialSecret }),
    skipHydration: true,
  }),
);

function readLink(url: string): Arrivals {
  const sharedCode = /\/r\/([\w-]+)/.exec(url)?.[1];
  if (sharedCode) return { sharedCode };
  const answer = /\/sign-in\?([^#]*)/.exec(url)?.[1];
  if (!answer) return {};
  const fields = new URLSearchParams(answer);
  const code = fields.get('code');
  if (code) return { socialReturn: { code } };
  return {
    socialReturn: { error: SOCIAL_ERRORS.find((error) => error === fields.get('error')) ?? 'failed' },
  };
}

export async function listenForArrivals({ links, alerts }: Device): Promise<void> {
  await useArrivals.persist.rehydrate();
  links.onOpen((url) => useArrivals.setState(readLink(url)));
  alerts.onTap(() => useArrivals.setState({ tappedAlert: true }));
}
