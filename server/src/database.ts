import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';
import {
  DataSource,
  DefaultNamingStrategy,
  MigrationExecutor,
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
  type Table,
} from 'typeorm';
import * as entities from './entities';
import { MIGRATIONS } from './migrations';
import { StartFailure } from './start-failure';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const PATIENCE_MS = 10_000;
/** Longer, so that the pool has closed an idle connection, and PostgreSQL has ended a slow query, by then. */
const SILENCE_MS = PATIENCE_MS + 1000;

/** pg's own `query_timeout` would hand the connection back to the pool, with its transaction still open. */
function socketThatHangsUp(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () =>
    socket.destroy(Object.assign(new Error('The database has gone silent.'), { code: 'ETIMEDOUT' })),
  );
}

const TIME_LIMITS: pg.PoolConfig = {
  stream: socketThatHangsUp,
  idleTimeoutMillis: PATIENCE_MS,
  statement_timeout: PATIENCE_MS,
  // A server that loses power in mid-transaction would otherwise keep its user's turn for hours.
  idle_in_transaction_session_timeout: PATIENCE_MS,
};

/** Gives raw rows the contract's types. By default, pg turns a day into midnight on the server's clock. */
function contractTypes() {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const readInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => readInstant(text).toISOString());
  return types;
}

/** Expects the names that PostgreSQL itself gives to keys, so that migrations need not spell any out. */
class PostgresKeyNames extends DefaultNamingStrategy {
  override primaryKeyName(table: Table | string): string {
    return `${this.getTableName(table)}_pkey`;
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return `${this.getTableName(table)}_${columns.join('_')}_fkey`;
  }
}

/** Without `pool`, a query may take as long as it needs. */
export async function connectDatabase(
  address: string,
  log?: Logger,
  pool?: pg.PoolConfig,
): Promise<DataSource> {
  const url = new URL(address);
  // As psql does, take the system user's name when nothing else names one.
  if (!url.username && !url.searchParams.has('user')) pg.defaults.user ||= userInfo().username;
  const database = new DataSource({
    type: 'postgres',
    url: address,
    entities: Object.values(entities),
    migrations: MIGRATIONS,
    namingStrategy: new PostgresKeyNames(),
    applicationName: 'zestover',
    installExtensions: false,
    poolSize: POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: (err: unknown) => log?.warn({ err }, 'A database connection was lost'),
    extra: { types: contractTypes(), keepAlive: true, ...pool },
  });
  try {
    return await database.initialize();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartFailure(
      `Cannot open the database at ${url.host}${url.pathname} (${message || code}): start PostgreSQL, or set DATABASE_URL to an address such as postgres://user:password@host:5432/name.`,
      { cause },
    );
  }
}

/** Under a lock, so that several servers can start at the same moment. */
export async function migrate(address: string): Promise<void> {
  const database = await connectDatabase(address);
  try {
    await database.transaction(async (db) => {
      await db.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
      await new MigrationExecutor(database, db.queryRunner).executePendingMigrations();
    });
  } finally {
    await database.destroy();
  }
}

/** Migrates, which may take minutes, and then connects for requests, which must never wait for long. */
export async function openDatabase(address: string, log: Logger): Promise<DataSource> {
  await migrate(address);
  return connectDatabase(address, log, TIME_LIMITS);
}

const FOREIGN_KEY_VIOLATION = '23503';

/** Whether a write lost a race with the deletion of its account or recipe. */
export function isOwnerGone(error: unknown): boolean {
  return error instanceof QueryFailedError && 'code' in error && error.code === FOREIGN_KEY_VIOLATION;
}

/** A socket's errors, then PostgreSQL's for connections, failovers, timeouts, deadlocks, resources and shutdowns. */
const OUTAGE_CODE = /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|\w+UNREACH|AI_AGAIN)|08|25006|25P03|40|53|55000|57)/;
/** pg gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Whether the same request may well succeed in a moment. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    ('code' in error && OUTAGE_CODE.test(String(error.code))) ||
    OUTAGE_MESSAGE.test(error.message)
  );
}
