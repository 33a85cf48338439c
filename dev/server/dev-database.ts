import pg from 'pg';
import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { connectDatabase, openDatabase } from '../../server/src/database';
import { StartFailure } from '../../server/src/start-failure';

const NO_SUCH_DATABASE = '3D000';

async function createDatabase(address: string): Promise<void> {
  const url = new URL(address);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const cluster = await connectDatabase(url.href);
  try {
    await cluster.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (cause) {
    throw new StartFailure(
      `Cannot create the database ${name} (${(cause as Error).message}): create it with createdb, or set DATABASE_URL to one that exists.`,
      { cause },
    );
  } finally {
    await cluster.destroy();
  }
}

export function openDevDatabase(address: string, log: Logger): Promise<DataSource> {
  return openDatabase(address, log).catch(async (error: Error) => {
    if ((error.cause as pg.DatabaseError | undefined)?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(address);
    return openDatabase(address, log);
  });
}
