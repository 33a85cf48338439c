import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { RESOURCE_NAMES } from '../api';
import type { ResourceName, Resources } from '../api/resource';
import type { Shelf } from './shelf';

const FRESH_MS = 15_000;

/** react-query pairs rows by position, so removing one would redraw every row below it. */
function keepUnchangedRows(before: unknown, after: unknown): unknown {
  if (!Array.isArray(before) || !Array.isArray(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.map((row) => [row.id, row]));
  const rows = after.map((row) => replaceEqualDeep(known.get(row.id), row));
  return rows.length === before.length && rows.every((row, index) => row === before[index]) ? before : rows;
}

/** What the server last said, kept in react-query and mirrored to the phone's storage. */
export function openCache(shelf: Shelf<Resources>) {
  const queries = new QueryClient({
    defaultOptions: {
      // NetInfo can be wrong either way, so requests are always tried. Nothing expires by age.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        gcTime: Infinity,
        staleTime: FRESH_MS,
        structuralSharing: keepUnchangedRows,
      },
      mutations: { networkMode: 'always' },
    },
  });

  const get = <Name extends ResourceName>(name: Name) => queries.getQueryData<Resources[Name]>([name]);
  for (const name of RESOURCE_NAMES) queries.setQueryData([name], shelf.get(name), { updatedAt: 0 });

  const onChange = (listener: (name: ResourceName) => void) =>
    queries.getQueryCache().subscribe((event) => {
      const name: ResourceName = event.query.queryKey[0];
      const hasData = event.type === 'updated' && event.action.type === 'success';
      if (hasData && RESOURCE_NAMES.includes(name)) listener(name);
    });
  onChange((name) => shelf.save(name, get(name) ?? null));

  return {
    queries,
    get,
    onChange,
    set<Name extends ResourceName>(name: Name, data: Resources[Name]) {
      queries.setQueryData<unknown>([name], data);
    },
  };
}
