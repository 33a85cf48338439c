import { randomUUID } from 'node:crypto';
import { ROUTES, type RouteName } from '@zestover/core';
import { afterAll } from 'vitest';
import { createMemoryServer } from '../memory-server';
import { createClient, type Client } from '../server/client';
import { TODAY, useServer } from '../server/harness';
import { fixedReceiptReader } from '../server/lived-in-account';

interface Running {
  url: string;
  visitor(): Client;
  codeSentTo(email: string): string;
  subscribe(userId: string): unknown;
}

async function startReal(): Promise<Running> {
  const server = await useServer({ parts: { receiptReader: fixedReceiptReader } });
  return { ...server, subscribe: (userId) => server.billingFor(userId).purchase('monthly') };
}

async function startInMemory(): Promise<Running> {
  const server = createMemoryServer({ now: () => new Date(`${TODAY}T12:00:00Z`) });
  const { url, close } = await server.listen();
  afterAll(close);
  return { ...server, url, visitor: () => createClient(url) };
}

function underTest(name: string, server: Running) {
  const reached = new Set<RouteName>();

  /** The client checks each reply against its schema. This notes which routes have answered with success. */
  function noting(client: Client): Client {
    const calls = (Object.keys(ROUTES) as RouteName[]).map((route) => {
      const call = client[route] as (request?: object) => Promise<unknown>;
      return [route, (request?: object) => call(request).then((reply) => reached.add(route) && reply)];
    });
    return { ...client, ...Object.fromEntries(calls) };
  }

  const visitor = () => noting(server.visitor());

  async function signIn({ email = `${randomUUID()}@example.test`, subscribed = false } = {}) {
    await visitor().requestCode({ body: { email } });
    const { token, user } = await visitor().verifyCode({ body: { email, code: server.codeSentTo(email) } });
    if (subscribed) await server.subscribe(user.id);
    return { ...noting(createClient(server.url, { Authorization: `Bearer ${token}` })), email };
  }

  return { name, reached, visitor, signIn, codeSentTo: server.codeSentTo };
}

export type ServerUnderTest = ReturnType<typeof underTest>;

export async function useBothServers(): Promise<ServerUnderTest[]> {
  return [
    underTest('the real server', await startReal()),
    underTest('the in-memory server', await startInMemory()),
  ];
}

/** The code that a request was refused with. */
export const refusalOf = (request: Promise<unknown>) =>
  request.then(
    () => 'none',
    (refusal: { code: string }) => refusal.code,
  );
