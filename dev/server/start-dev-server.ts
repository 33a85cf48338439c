import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { createServer } from '../../server/src/create-server';
import { keepRunning, listen } from '../../server/src/lifecycle';
import { createLog } from '../../server/src/log';
import { partsFromSettings } from '../../server/src/parts-from-settings';
import type { ServerParts } from '../../server/src/parts/server-parts';
import { readSettings, type Environment } from '../../server/src/settings';
import { openDevDatabase } from './dev-database';
import { devRouter } from './dev-router';
import { openLocalBilling } from './local-billing';
import { startIdentityProvider } from './local-identity-provider';
import { startMailInbox, type CodeMail } from './mail-inbox';
import { samplePhotoReader } from './sample-photo-reader';
import { seedTestLogins, TEST_LOGINS } from './test-logins';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions {
  /** The production settings, plus PREVIEW_URL. With PORT at 0, the server takes any free port. */
  environment?: Environment;
  /** Used in place of those that the settings give. */
  parts?: Partial<ServerParts>;
  /** Whether to seed the test logins. */
  testLogins?: boolean;
  onMail?(mail: CodeMail): void;
}

type Close = () => Promise<unknown>;

async function assemble(options: DevServerOptions, onStop: (...steps: Close[]) => void) {
  const { testLogins = true, parts: { log = createLog('warn'), now = () => new Date() } = {} } = options;
  const given = Object.fromEntries(
    Object.entries(options.environment ?? process.env).filter(([, value]) => value),
  );
  const [inbox, identityProvider] = await Promise.all([
    startMailInbox(options.onMail),
    startIdentityProvider(),
  ]);
  onStop(inbox.close, identityProvider.close);
  const settings = readSettings({
    DATABASE_URL: 'postgres://localhost/zestover_dev',
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Zestover <hello@zestover.test>',
    HOST: '127.0.0.1',
    OIDC_LOCAL_ISSUER: identityProvider.issuer,
    OIDC_LOCAL_CLIENT_ID: 'zestover',
    OIDC_LOCAL_NAME: 'Test provider',
    ...given,
  });

  const database = await openDevDatabase(settings.DATABASE_URL, log);
  onStop(async () => database.isInitialized && database.destroy());
  const billingFor = await openLocalBilling(database, now);
  const real = partsFromSettings(settings);
  const parts: ServerParts = {
    ...real,
    database,
    log,
    now,
    billingFor,
    photoReader: real.photoReader ?? samplePhotoReader,
    appUrl: (given.PREVIEW_URL ?? 'http://localhost:8081').replace(/\/?$/, '/'),
    ...options.parts,
  };
  if (testLogins) await seedTestLogins(parts);

  const server = await listen(settings.PORT, settings.HOST);
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;
  if (!given.PUBLIC_URL) parts.publicUrl = url;

  const status = {
    samplePhotos: parts.photoReader === samplePhotoReader,
    logins: testLogins ? TEST_LOGINS.map(({ email }) => email) : [],
    mail: inbox.mail,
  };
  const withStandIns = express()
    .use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }))
    .use('/dev', devRouter(parts, billingFor, status))
    .use(createServer(parts));
  server.on('request', withStandIns);
  onStop(keepRunning(server, parts));
  return { url, ...status, parts, billingFor, identityProvider };
}

/** The real server, with a stand-in for each outside service that the settings do not name. */
export async function startDevServer(options: DevServerOptions = {}) {
  const opened: Close[] = [];
  async function stop() {
    for (const close of opened.splice(0).reverse()) await close();
  }
  try {
    return { ...(await assemble(options, (...steps) => opened.push(...steps))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
