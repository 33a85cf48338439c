import { randomBytes } from 'node:crypto';
import { connectDatabase } from '../../server/src/database';

const CLUSTER_URL = process.env.TEST_DATABASE_URL || 'postgres://localhost/postgres';

async function onCluster(statement: string): Promise<void> {
  const cluster = await connectDatabase(CLUSTER_URL).catch((error: Error) => {
    throw new Error(error.message.replace('DATABASE_URL', 'TEST_DATABASE_URL'));
  });
  await cluster.query(statement).finally(() => cluster.destroy());
}

/** A new database with a name of its own. It is empty unless it is cloned from a template. */
export async function createDatabase(template = 'template0') {
  const name = `zestover_test_${randomBytes(6).toString('hex')}`;
  await onCluster(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
  const url = new URL(CLUSTER_URL);
  url.pathname = `/${name}`;
  return { name, url: url.href, drop: () => onCluster(`DROP DATABASE ${name} WITH (FORCE)`) };
}

/** Turns a database's clients out and keeps them out, or lets them in again. */
export async function setReachable(name: string, reachable: boolean): Promise<void> {
  await onCluster(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${reachable}`);
  await onCluster(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`);
}
