import { useEffect } from 'react';
import { useClock } from '../store/clock';
import { useAccount } from './contexts';
import { useOnline } from './use-online';

/** The screen in view reads its own data at once, and should not queue behind the rest. */
const SCREEN_FIRST_MS = 500;

/** Sends what waits and renews the whole cache on opening, returning and reconnecting. */
export function useKeepingUp(): void {
  const account = useAccount();
  const isOnline = useOnline();
  const { today, utcOffset, returns } = useClock();

  useEffect(() => {
    const timer = setTimeout(() => {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      if (account.view('user')?.timeZone !== timeZone) account.edit('changeUser', { timeZone });
    }, SCREEN_FIRST_MS);
    return () => clearTimeout(timer);
  }, [account, utcOffset, returns]);

  useEffect(() => {
    if (!isOnline) return;
    void account.queue.send();
    const timer = setTimeout(() => account.refresh(), SCREEN_FIRST_MS);
    return () => clearTimeout(timer);
  }, [account, isOnline, today, returns]);
}
