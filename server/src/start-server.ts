import { destination } from 'pino';
import { createServer } from './create-server';
import { openDatabase } from './database';
import { keepRunning, listen } from './lifecycle';
import { createLog } from './log';
import { partsFromSettings } from './parts-from-settings';
import type { ServerParts } from './parts/server-parts';
import { readSettings, type Environment } from './settings';

/** Saves a system call on every request. What is waiting is written when the process ends, unless it is killed. */
const LOG_IN_BATCHES = { sync: false, minLength: 4096, periodicFlush: 250 };

export async function startServer(environment: Environment, billingFor: ServerParts['billingFor']) {
  const settings = readSettings(environment);
  const log = createLog('info', destination(LOG_IN_BATCHES));
  const database = await openDatabase(settings.DATABASE_URL, log);

  const parts = { ...partsFromSettings(settings), billingFor, database, log };
  const server = await listen(settings.PORT, settings.HOST);
  server.on('request', createServer(parts));
  log.info({ listening: server.address() }, 'Zestover is ready');
  return { stop: keepRunning(server, parts) };
}
