import { randomUUID } from 'node:crypto';
import type { UserChange } from '@zestover/core';
import { afterAll, beforeEach, inject } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server';
import { createLog } from '../../server/src/log';
import type { ServerParts } from '../../server/src/parts/server-parts';
import type { Environment } from '../../server/src/settings';
import { createClient } from './client';
import { createDatabase } from './databases';

export { tally } from './client';
export { plainPhoto, recipeWith, times } from './samples';

export const TODAY = '2027-04-06';
const NOON = `${TODAY}T12:00:00.000Z`;

let visitors = 0;

/** Each visitor comes from an address of its own, so that tests do not use up one another's sign-ins. */
const newAddress = () => ({ 'X-Forwarded-For': `10.0.${++visitors >> 8}.${visitors & 255}` });

/**
 * Runs the real server for one test file, on a database of its own and with a real SMTP inbox. Await it at
 * the top of the file. Before each test, the clock goes back to noon on TODAY and `parts` to what they were.
 */
export async function useServer(options: { environment?: Environment; parts?: Partial<ServerParts> } = {}) {
  const template = inject('template');
  if ('failure' in template) throw new Error(template.failure);
  const database = await createDatabase(template.name);
  const logLines: string[] = [];
  const running: { stop(): Promise<void> }[] = [];
  let time = new Date(NOON);

  async function start() {
    const log = createLog('info', { write: (line) => logLines.push(line) });
    const server = await startDevServer({
      environment: { DATABASE_URL: database.url, PORT: '0', TRUST_PROXY: '1', ...options.environment },
      parts: { now: () => time, log, ...options.parts },
      testLogins: false,
    });
    running.push(server);
    return server;
  }
  afterAll(async () => {
    await Promise.all(running.map((server) => server.stop()));
    await database.drop();
  });

  const server = await start();
  const firstParts = { ...server.parts };
  beforeEach(() => {
    time = new Date(NOON);
    Object.assign(server.parts, firstParts);
  });

  const visitor = () => createClient(server.url, newAddress());
  const codeSentTo = (email: string) => server.mail.find(({ to }) => to === email)?.code ?? '';

  /** A client for a new user, or for the one with this address. */
  async function signIn(who: UserChange & { email?: string; subscribed?: boolean } = {}) {
    const { email = `${randomUUID()}@example.test`, subscribed, ...settings } = who;
    await visitor().requestCode({ body: { email } });
    const { token, user } = await visitor().verifyCode({ body: { email, code: codeSentTo(email) } });
    const headers = { Authorization: `Bearer ${token}` };
    const client = createClient(server.url, headers);
    if (subscribed) await server.billingFor(user.id).purchase('monthly');
    if (Object.keys(settings).length > 0) await client.changeUser({ body: settings });
    return {
      ...client,
      id: user.id,
      email,
      token,
      on: ({ url }: { url: string }) => createClient(url, headers),
    };
  }

  return {
    ...server,
    database,
    logLines,
    visitor,
    codeSentTo,
    signIn,
    /** Another server on the same database and clock. */
    startTwin: start,
    query: (sql: string, values?: unknown[]) =>
      server.parts.database.query<Record<string, unknown>[]>(sql, values),
    setTime: (instant: string) => void (time = new Date(instant)),
  };
}
