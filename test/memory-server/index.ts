import { randomUUID } from 'node:crypto';
import type { RouteName, Subscription } from '@zestover/core';
import { cookbookWriter } from '../../server/src/cookbook';
import { endSessions, startSession } from './account-routes';
import type { Parts } from './call';
import { createConditions } from './conditions';
import { newRecords } from './records';
import { matchRoute, serve, type PlainRequest } from './router';
import { useScan } from './scan-routes';
import { adapterFor, listen, type Answer } from './transports';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/**
 * Every route of the contract, with no database. Each photo reads as the same sample, and nothing is rate
 * limited or expires by itself. test/contract/ holds it to the real server's behaviour.
 */
export function createMemoryServer(given: Partial<Parts> = {}) {
  const parts: Parts = {
    now: () => new Date(),
    newId: randomUUID,
    recipeWriter: cookbookWriter,
    publicUrl: 'http://zestover.test',
    ...given,
  };
  const records = newRecords();
  const conditions = createConditions();
  const requests: (PlainRequest & { route?: RouteName })[] = [];

  const carryOut = (request: PlainRequest) => serve(parts, records, request);
  const answer: Answer = (request) => {
    const route = matchRoute(request)?.name;
    requests.push({ ...request, route });
    return conditions.apply(route, () => carryOut(request));
  };
  const householdOf = (userId: string) =>
    [...records.households.values()].find(({ user }) => user.id === userId)!;

  return {
    ...conditions.settings,
    /** For `createSession` and axios. */
    adapter: adapterFor(answer),
    async listen() {
      const http = await listen(answer);
      parts.publicUrl = http.url;
      return http;
    },
    /** Passes by the settings, for a test that plays the network itself. */
    carryOut,

    /** Every request so far, failed ones too. */
    requests,
    householdOf,
    codeSentTo: (email: string) => records.codes.get(email) ?? '',
    startSession: (email: string) => startSession({ ...parts, records }, email),
    /** The next request of each of this user's phones gets a 401. */
    endSessions: (userId: string) => endSessions(records, userId),

    subscribe(userId: string, status: Subscription['status'] = 'active') {
      householdOf(userId).subscription = { plan: 'monthly', status, expiresAt: '2099-01-01T00:00:00.000Z' };
    },
    useScans(userId: string, kind: 'fridge' | 'dish', count: number) {
      for (let used = 0; used < count; used++) useScan({ ...parts, home: householdOf(userId) }, kind);
    },
  };
}
