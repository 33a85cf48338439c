import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { startIdentityProvider } from '../../dev/server/local-identity-provider';
import { startMailInbox } from '../../dev/server/mail-inbox';
import { bundleServer } from '../../server/bundle';
import { connectDatabase } from '../../server/src/database';
import type { Environment } from '../../server/src/settings';
import { startModelServer } from '../model-server';
import type { Gauges } from './child/gauges';
import { createClient } from './client';
import { createDatabase } from './databases';

const CHILD_ENTRIES = ['all-subscribed.ts', 'gauges.ts'].map((file) =>
  join(import.meta.dirname, 'child', file),
);

interface Launch {
  /** `main`, `all-subscribed`, or the name of one of the site's other entries. */
  entry?: string;
  settings?: Environment;
  /** Linux refuses the process any memory past this, native libraries' included. */
  memoryCapMb?: number;
}

function launch(folder: string, { entry = 'main', settings, memoryCapMb }: Launch) {
  const { PGUSER, PGPASSWORD, PGPORT } = process.env;
  const cap = memoryCapMb ? `ulimit -d ${memoryCapMb * 1024} &&` : '';
  const script = join(folder, `${entry}.js`);
  const node = [process.execPath, '--import', join(folder, 'gauges.js'), script];
  const child = spawn('/bin/sh', ['-c', `${cap} exec "$@"`, 'sh', ...node], {
    env: { PGUSER, PGPASSWORD, PGPORT, ...settings },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const ended = Promise.all([once(child, 'close'), text(child.stderr as Readable)]).then(
    ([[code], said]) => ({
      code: code as number | null,
      said,
    }),
  );
  const unlessEnded = <Result>(event: Promise<Result>) =>
    Promise.race([
      event,
      ended.then(({ said }) => Promise.reject(new Error(said || 'The server has ended.'))),
    ]);
  const output: Buffer[] = [];
  const stdout = (child.stdout as Readable).on('data', (chunk: Buffer) => output.push(chunk));

  return {
    script,
    ended,
    log: () => Buffer.concat(output).toString(),
    async address() {
      const lines = createInterface(stdout);
      const [ready] = await unlessEnded(once(lines, 'line'));
      lines.close();
      stdout.resume();
      return `http://127.0.0.1:${JSON.parse(ready).listening.port}`;
    },
    async gauges(): Promise<Gauges> {
      if (child.connected) child.send('gauges');
      return (await unlessEnded(once(child, 'message')))[0];
    },
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}

/** A fresh build of the server, and on loopback all that it needs: an empty database, SMTP, a model and OIDC. */
export async function openSite(otherEntries: string[] = []) {
  // Inside server/, where the build finds the server's packages.
  const scratch = await mkdtemp(join(import.meta.dirname, '../../server/.site-'));
  const folder = join(scratch, 'dist');
  const [database, inbox, model, identityProvider] = await Promise.all([
    createDatabase(),
    startMailInbox(),
    startModelServer(),
    startIdentityProvider(),
    bundleServer(folder, [...CHILD_ENTRIES, ...otherEntries]),
  ]);
  const db = await connectDatabase(database.url);
  const required = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://zestover.example.test',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'hello@example.test',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const children: ReturnType<typeof launch>[] = [];
  const codeSentTo = (email: string) => inbox.mail.find(({ to }) => to === email)?.code ?? '';

  function run(how: Launch = {}) {
    const child = launch(folder, { ...how, settings: { ...required, ...how.settings } });
    children.push(child);
    return child;
  }

  /** Runs a server in a process of its own, and waits until it is ready. */
  async function start(how?: Launch) {
    const child = run(how);
    const url = await child.address();
    const clientFor = (token: string) => createClient(url, { Authorization: `Bearer ${token}` });
    async function signIn(email = `${randomUUID()}@example.test`) {
      await createClient(url).requestCode({ body: { email } });
      const { token, user } = await createClient(url).verifyCode({
        body: { email, code: codeSentTo(email) },
      });
      return { ...clientFor(token), id: user.id, email, token };
    }
    return { ...child, url, clientFor, signIn };
  }

  return {
    database,
    db,
    model,
    identityProvider,
    codeSentTo,
    /** Settings that turn on social sign-in, and send every photo to the model. */
    allServices: {
      AI_BASE_URL: model.baseUrl,
      AI_VISION_MODEL: model.model,
      RECEIPT_READER: 'model',
      OIDC_LOCAL_ISSUER: identityProvider.issuer,
      OIDC_LOCAL_CLIENT_ID: 'zestover',
      TRUST_PROXY: '1',
    },
    run,
    start,
    async close() {
      await Promise.all([db.destroy(), ...children.map((child) => child.kill())]);
      await Promise.all([inbox.close(), model.close(), identityProvider.close()]);
      await Promise.all([database.drop(), rm(scratch, { recursive: true })]);
    },
  };
}

export type Site = Awaited<ReturnType<typeof openSite>>;
export type SiteServer = Awaited<ReturnType<Site['start']>>;
