import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../test/server/databases';
import { connectDatabase, migrate } from './database';
import { MIGRATIONS } from './migrations';

test('servers that start together migrate once, to exactly what the entities describe, and can go back', async () => {
  const empty = await createDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => connectDatabase(empty.url)));
  onTestFinished(() => Promise.all(servers.map((server) => server.destroy())).then(empty.drop));
  await Promise.all(servers.map(migrate));

  const [database] = servers;
  expect(await database.query('TABLE migrations')).toHaveLength(MIGRATIONS.length);
  const { upQueries } = await database.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);

  for (let left = MIGRATIONS.length; left > 0; left--) await database.undoLastMigration();
  expect(await database.query('SELECT relname FROM pg_stat_user_tables')).toEqual([
    { relname: 'migrations' },
  ]);
});
