import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { User, UserChange } from '@zestover/core';
import type { AlertPermission } from '../../app/src/device/device';
import { startDevServer, type DevServerOptions } from '../../dev/server/start-dev-server';
import { visitorOf } from '../../server/src/services/caller';
import { findOrCreateUser, startSession } from '../../server/src/services/sessions';
import { createClient, type Client } from '../server/client';
import { createDatabase } from '../server/databases';
import { servePreview } from './build';
import { PHONE } from './chromium';

/** A user's own client of the API. */
export type Cook = Client & { id: string; email: string; token: string };

type Who = UserChange & { email?: string; subscribed?: boolean };

export interface Opening {
  /** Such as a share link's `/r/CODE`. */
  path?: string;
  alertPermission?: AlertPermission;
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** In version 1 of the stored format, which every later app must still read. */
const storageAfterSignIn = (user: User) => ({
  'zestover/1/user-id': user.id,
  [`zestover/1/${user.id}/index`]: JSON.stringify({ user: [1, 1] }),
  [`zestover/1/${user.id}/user/1/0`]: JSON.stringify(user),
});

/**
 * Serves a build beside the real server, on a database of its own. With `at`, the clocks of the server and
 * of each page start at that instant and run on. Without it they are real, which timings need.
 */
export async function startPreview(
  build: string,
  { at, ...options }: DevServerOptions & { at?: string } = {},
) {
  let clockShiftMs = 0;
  const now = () => new Date(Date.now() + clockShiftMs);
  const setTime = (instant: string) => void (clockShiftMs = Date.parse(instant) - Date.now());
  if (at) setTime(at);

  const database = await createDatabase();
  const app = await servePreview(build);
  const clearAway = () => app.stop().then(database.drop);
  const server = await startDevServer({
    testLogins: false,
    ...options,
    environment: { DATABASE_URL: database.url, PORT: '0', PREVIEW_URL: app.url, ...options.environment },
    parts: { now, ...options.parts },
  }).catch(async (error: unknown) => {
    await clearAway();
    throw error;
  });

  /** A session for a new user who is past the wizard, or for the one with this address. */
  async function signIn(who: Who = {}): Promise<Cook> {
    const { email = `cook-${randomUUID().slice(0, 8)}@example.test`, subscribed, ...settings } = who;
    const visitor = visitorOf(server.parts);
    const { token, user } = await startSession(visitor, await findOrCreateUser(visitor, email));
    const client = createClient(server.url, { Authorization: `Bearer ${token}` });
    if (subscribed) await server.billingFor(user.id).purchase('monthly');
    await client.changeUser({ body: { onboarded: true, timeZone: PHONE.timezoneId, ...settings } });
    return { ...client, id: user.id, email, token };
  }

  /** Starts the app in a page of a fresh context: as this cook, or else signed out. A reload is a cold start. */
  async function open(page: Page, cook?: Cook, { path = '/', alertPermission }: Opening = {}) {
    const storage = {
      'preview/api-url': server.url,
      'preview/panel': 'hidden',
      'preview/phone': JSON.stringify({ state: { token: cook?.token, alertPermission }, version: 0 }),
      ...(cook && storageAfterSignIn(await cook.getUser())),
    };
    await page.addInitScript(
      `if (origin === '${app.url}' && localStorage.length === 0)
        Object.assign(localStorage, ${JSON.stringify(storage)});`,
    );
    if (clockShiftMs !== 0) await page.clock.install({ time: now() });
    await page.goto(app.url + path);
  }

  return { ...server, appUrl: app.url, setTime, signIn, open, stop: () => server.stop().then(clearAway) };
}
