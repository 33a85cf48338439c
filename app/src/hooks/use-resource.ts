import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { User } from '@zestover/core';
import { use, useCallback, useDeferredValue, useState, useSyncExternalStore } from 'react';
import { asProblem, type Problem } from '../api/problem';
import type { ResourceName, Resources } from '../api/resource';
import { useAccount } from './contexts';

export interface Loading<Data> {
  /** Undefined until the phone has had it once. */
  data: Data | undefined;
  problem?: Problem;
  reload(): Promise<unknown>;
}

/** Part of what the phone knows now, waiting edits included. A hidden screen catches up when it returns. */
export function useKnownPart<Name extends ResourceName, Part>(
  name: Name,
  pick: (data?: Resources[Name]) => Part,
): Part {
  const account = useAccount();
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      if (!screen) return account.subscribe(redraw);
      const stops = [
        account.subscribe(() => screen.isFocused() && redraw()),
        screen.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [account, screen],
  );
  return useSyncExternalStore(subscribe, () => pick(account.view(name)));
}

export function useKnown<Name extends ResourceName>(name: Name): Resources[Name] | undefined {
  return useKnownPart(name, (data) => data);
}

/** For a screen that is about this resource: it is read again when the screen comes into view. */
export function useResource<Name extends ResourceName>(name: Name): Loading<Resources[Name]> {
  const { queries, queryFor } = useAccount();
  const { error, refetch } = useQuery(queryFor(name));
  useFocusEffect(useCallback(() => void queries.prefetchQuery(queryFor(name)), [queries, queryFor, name]));
  return { data: useKnown(name), problem: error ? asProblem(error) : undefined, reload: refetch };
}

/** The same a moment later, for a list whose rows show an edit by themselves. */
export function useSettledResource<Name extends ResourceName>(name: Name): Loading<Resources[Name]> {
  const resource = useResource(name);
  return { ...resource, data: useDeferredValue(resource.data) ?? resource.data };
}

export function useUser(): User {
  const user = useKnown('user');
  if (!user) throw new Error('A signed-in screen was drawn before its user was known.');
  return user;
}

/** The props that let a list be pulled down to read it again. */
export function usePullToReload(reload: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    },
  };
}
