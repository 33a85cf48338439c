import { createContext, use, type Context } from 'react';
import type { Device } from '../device/device';
import type { Account } from '../store/account';
import type { PhoneSession } from '../store/session';

export const DeviceContext = createContext<Device | undefined>(undefined);
export const SessionContext = createContext<PhoneSession | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('A screen was drawn outside the provider that it needs.');
  return value;
}

export const useDevice = () => useProvided(DeviceContext);
export const useSession = () => useProvided(SessionContext);
export const useAccount = () => useProvided(AccountContext);
