import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { tally } from '../server/client';
import { plainPhoto, recipeWith } from '../server/samples';
import { openSite } from '../server/site';
import { startDatabaseProxy } from './database-proxy';

const site = await openSite();
afterAll(site.close);
const other = await site.start();

/** Two of these wait out the database's real time limits, so they run side by side. */
const outage = (name, story) =>
  test.concurrent(
    name,
    async ({ onTestFinished }) => {
      const network = await startDatabaseProxy(site.database.url);
      const server = await site.start({ settings: { ...site.allServices, DATABASE_URL: network.url } });
      onTestFinished(() => server.kill().then(network.close));
      const sam = await server.signIn();
      await story({ network, server, sam, elsewhere: other.clientFor(sam.token) });
    },
    60_000,
  );

const MILK = { body: { name: 'milk' }, key: 'milk' };
const namesIn = async (cook) => (await cook.listItems()).items.map(({ name }) => name).sort();

outage(
  'a silent database fails /health and an edit, and the server recovers unaided',
  async ({ network, sam, elsewhere }) => {
    const silenced = network.fail('silence', 'before', 'COMMIT');
    const adding = tally([sam.addItem(MILK)]);
    await silenced;
    network.playDead();
    expect(await tally([sam.getHealth()])).toEqual({ unavailable: 1 });
    expect(await adding).toEqual({ unavailable: 1 });

    network.revive();
    await vi.waitFor(() => sam.getHealth(), 30_000);
    await sam.addItem(MILK);
    expect(await namesIn(elsewhere)).toEqual(['milk']);
  },
);

outage(
  'a server that vanishes in mid-edit does not lock its user out of the others',
  async ({ network, server, sam, elsewhere }) => {
    const vanished = network.fail('silence', 'before', 'COMMIT').then(() => server.kill());
    await expect(sam.addItem(MILK)).rejects.toThrow('fetch failed');
    await vanished;

    await vi.waitFor(() => elsewhere.addItem(MILK), 30_000);
    expect(await namesIn(elsewhere)).toEqual(['milk']);
  },
);

outage(
  'edits whose connection is cut just before or after the commit are done once',
  async ({ network, sam }) => {
    const friend = await other.signIn();
    const { id } = await sam.addItem({ body: { name: 'leek', quantity: 1000, unit: 'g' } });
    const recipe = await sam.addRecipe({ body: recipeWith([{ name: 'leek', quantity: 100, unit: 'g' }]) });
    for (const when of ['before', 'after']) {
      const link = await friend.shareRecipe({ params: await friend.addRecipe({ body: recipeWith([]) }) });
      const edits = {
        addItem: { body: { name: when } },
        cookRecipe: { params: recipe },
        takePortion: { params: { id }, body: { id: randomUUID(), grams: 10, status: 'wasted' } },
        adoptRecipe: { params: link },
      };
      for (const [name, request] of Object.entries(edits)) {
        network.fail('cut', when, 'COMMIT');
        expect(await tally([sam[name]({ ...request, key: when })]), name).toEqual({ unavailable: 1 });
        await sam[name]({ ...request, key: when });
      }
    }
    expect(await namesIn(sam)).toEqual(['after', 'before', 'leek']);
    expect((await sam.getItem({ params: { id } })).quantity).toBe(780);
    expect(await sam.getImpact()).toMatchObject({ meals: 2, savedKg: 0.2, wastedKg: 0.02 });
    expect((await friend.getUser()).points).toBe(20);
  },
);

outage(
  'a server killed between its commit and its reply keeps the edit, once',
  async ({ network, server, sam, elsewhere }) => {
    network.fail('silence', 'after', 'COMMIT').then(() => server.kill());
    await expect(sam.addItem(MILK)).rejects.toThrow('fetch failed');
    const { items } = await elsewhere.listItems();
    expect([await elsewhere.addItem(MILK)]).toEqual(items);
    expect(await namesIn(elsewhere)).toEqual(['milk']);
  },
);

outage(
  'a scan held by a server that was killed comes back within a minute',
  async ({ server, sam, elsewhere }) => {
    site.model.replyWith(() => server.kill());
    await expect(sam.scanFridge({ photo: await plainPhoto() })).rejects.toThrow('fetch failed');
    expect((await elsewhere.getUsage()).fridgeScansLeft).toBe(1);
    await site.db.query(`UPDATE scan_slots SET "heldUntil" = "heldUntil" - interval '1 minute'`);
    expect((await elsewhere.getUsage()).fridgeScansLeft).toBe(2);
  },
);
