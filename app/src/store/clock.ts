import { localDay } from '@zestover/core';
import { AppState } from 'react-native';
import { create } from 'zustand';

const MINUTE_MS = 60_000;

const readClock = () => ({ today: localDay(new Date()), utcOffset: new Date().getTimezoneOffset() });

/** `returns` counts the times that the app has come back to the front. */
export const useClock = create(() => ({ ...readClock(), returns: 0 }));

export const useToday = () => useClock((clock) => clock.today);

/** Looks each minute rather than once at midnight, since the phone's time and zone can jump. */
export function startClock(): void {
  const tick = () => {
    useClock.setState(readClock());
    setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') useClock.setState(({ returns }) => ({ ...readClock(), returns: returns + 1 }));
  });
}
