import { datesToPlan, hasEnded, linkWeek, type Day, type FridgeItem, type WeekPlan } from '@zestover/core';
import { useEffect, useMemo } from 'react';
import type { Problem } from '../../api/problem';
import { useAccount } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { useUser } from '../../hooks/use-resource';
import { useRoutes } from '../../navigation/routes';
import { useToday } from '../../store/clock';

const PROGRESS_POLL_MS = 2000;

/** The days of a plan that is still running, each with its share of the fridge. */
export function useLinkedWeek(week: WeekPlan | null | undefined, items: FridgeItem[] | undefined) {
  const { preferences } = useUser();
  const today = useToday();
  return useMemo(
    () =>
      week && items && !hasEnded(week, today)
        ? linkWeek(week.days, { items, restrictions: preferences, today })
        : [],
    [week, items, preferences, today],
  );
}

export function usePlanning() {
  const account = useAccount();
  const routes = useRoutes();
  const today = useToday();

  async function plan(request: () => Promise<WeekPlan>): Promise<WeekPlan> {
    await account.sendEdits();
    try {
      const week = await request();
      account.learn('week', () => week);
      return week;
    } finally {
      // Even a failure may have filled some days.
      void account.refresh(['week', 'shopping', 'recipes']);
    }
  }

  function offerPro(problem: Problem): boolean {
    if (problem.code !== 'paid-only') return false;
    void account.refresh(['user']);
    routes.navigate('Paywall', { reason: 'week' });
    return true;
  }

  /** A slow model fills a few days with each request, so this asks again while there is progress. */
  async function fill(startAgain: boolean, signal: AbortSignal, emptyBefore = Infinity): Promise<void> {
    const week = await plan(() => account.api('planWeek', { body: { startAgain }, signal }));
    const empty = datesToPlan(week.days, today).length;
    if (empty > 0 && empty < emptyBefore) await fill(false, signal, empty);
  }

  const filling = useRequest(fill, { onProblem: offerPro });
  const redoing = useRequest(
    (date: Day, signal) => plan(() => account.api('redoDay', { params: { date }, signal })),
    {
      onProblem: (problem) => offerPro(problem) || toastProblem(problem),
    },
  );

  useEffect(() => {
    if (!filling.isRunning) return;
    const timer = setInterval(() => account.refresh(['week']), PROGRESS_POLL_MS);
    return () => clearInterval(timer);
  }, [account, filling.isRunning]);

  return { filling, redoing };
}
