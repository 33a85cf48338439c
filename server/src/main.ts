import { createServer } from './create-server';
import { connectDatabase, migrate } from './database';
import { keepRunning, listen, runUntilStopped } from './lifecycle';
import { createLog } from './log';
import { partsFromSettings } from './parts-from-settings';
import { readSettings } from './settings';

await runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const log = createLog('info');
  const database = await connectDatabase(settings.DATABASE_URL, log);
  await migrate(database);

  const parts = { ...partsFromSettings(settings), database, log };
  const server = await listen(settings.PORT, settings.HOST);
  server.on('request', createServer(parts));
  log.info({ listening: server.address() }, 'Zestover is ready');
  return { stop: keepRunning(server, parts) };
});
