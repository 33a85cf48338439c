import { expect, test } from 'vitest';
import { setReachable } from '../../../test/server/databases';
import { plainPhoto, tally, useServer } from '../../../test/server/harness';
import { visitorOf } from './caller';
import { sweepExpired } from './upkeep';

const server = await useServer();

test('expired codes, sessions, counters and replay keys are swept, and live ones are not', async () => {
  const sam = await server.signIn();
  await sam.scanFridge({ photo: await plainPhoto(), key: 'scan' });
  await sam.linkToExport();
  await sam.requestCode({ body: { email: sam.email } });
  await sam.startSocialSignIn({ body: { provider: 'local' } });
  const tables = [
    'sessions',
    'sign_in_codes',
    'social_sign_ins',
    'export_links',
    'replays',
    'scan_slots',
    'rate_counters',
  ];
  async function sweptTables() {
    await sweepExpired(visitorOf(server.parts));
    const rows = await Promise.all(tables.map((table) => server.query(`TABLE ${table}`)));
    return tables.filter((_, index) => rows[index].length === 0);
  }

  expect(await sweptTables()).toEqual([]);
  await server.query(
    `INSERT INTO replays SELECT "userId", backlog, reply, "expiresAt" FROM replays, generate_series(1, 6000) AS backlog`,
  );
  server.setTime('2028-01-01T00:00:00Z');
  await server.query('UPDATE rate_counters SET expire = expire - 3600000');
  expect(await sweptTables()).toEqual(tables);
});

test('/health tells the truth while the database is away, and the server recovers unaided', async () => {
  const sam = await server.signIn();
  const probe = () => tally([sam.getHealth(), sam.listItems(), sam.addItem({ body: { name: 'milk' } })]);
  await setReachable(server.database.name, false);
  expect(await probe()).toEqual({ unavailable: 3 });
  await setReachable(server.database.name, true);
  expect(await probe()).toEqual({ ok: 3 });
});
