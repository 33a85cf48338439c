import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../test/server/databases';
import { connectDatabase, migrate } from './database';
import { MIGRATIONS } from './migrations';

test('servers that start together migrate once, to exactly what the entities describe, and can go back', async () => {
  const empty = await createDatabase();
  const database = await connectDatabase(empty.url);
  onTestFinished(() => database.destroy().then(empty.drop));
  await Promise.all([1, 2, 3].map(() => migrate(empty.url)));

  expect(await database.query('TABLE migrations')).toHaveLength(MIGRATIONS.length);
  const { upQueries } = await database.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);

  for (let left = MIGRATIONS.length; left > 0; left--) await database.undoLastMigration();
  expect(await database.query('SELECT relname FROM pg_stat_user_tables')).toEqual([
    { relname: 'migrations' },
  ]);
});
