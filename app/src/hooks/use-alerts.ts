import { useQuery } from '@tanstack/react-query';
import { alertsFor } from '@zestover/core';
import { useEffect } from 'react';
import { scheduleAlerts } from '../device/alert-schedule';
import { useClock } from '../store/clock';
import { useAccount, useDevice } from './contexts';
import { useKnown, useUser } from './use-resource';

const PERMISSION_KEY = ['alert-permission'];
/** Lets an edit reach the screen first, and a run of edits share one pass. */
const SETTLE_MS = 300;

export function useAlertPermission() {
  const { alerts } = useDevice();
  // The cook may have changed it in the phone's settings while away.
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => alerts.permission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Asks for permission once there is something to be reminded of, and keeps the schedule in line. */
export function useExpiryAlerts(): void {
  const { alerts, crashReports } = useDevice();
  const { queries } = useAccount();
  const { alertLeadDays } = useUser();
  const items = useKnown('fridge');
  const permission = useAlertPermission();
  const { today, utcOffset, returns } = useClock();

  const shouldAsk = permission === 'undetermined' && Boolean(items?.length);
  useEffect(() => {
    if (!shouldAsk) return;
    alerts
      .askPermission()
      .then((answer) => queries.setQueryData(PERMISSION_KEY, answer), crashReports.report);
  }, [shouldAsk, alerts, queries, crashReports]);

  useEffect(() => {
    if (permission !== 'granted' || !items) return;
    const timer = setTimeout(() => {
      scheduleAlerts(alerts, alertsFor(items, alertLeadDays, new Date())).catch(crashReports.report);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [alerts, crashReports, permission, items, alertLeadDays, today, utcOffset, returns]);
}
