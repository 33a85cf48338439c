import { createServer } from './create-server';
import { openDatabase } from './database';
import { keepRunning, listen } from './lifecycle';
import { createLog } from './log';
import { partsFromSettings } from './parts-from-settings';
import type { ServerParts } from './parts/server-parts';
import { readSettings, type Environment } from './settings';

export async function startServer(environment: Environment, billingFor: ServerParts['billingFor']) {
  const settings = readSettings(environment);
  const log = createLog('info');
  const database = await openDatabase(settings.DATABASE_URL, log);

  const parts = { ...partsFromSettings(settings), billingFor, database, log };
  const server = await listen(settings.PORT, settings.HOST);
  server.on('request', createServer(parts));
  log.info({ listening: server.address() }, 'Zestover is ready');
  return { stop: keepRunning(server, parts) };
}
