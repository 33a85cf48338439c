import { APP_TIMEOUT_MS } from '@zestover/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from '../../app/src/api/client';
import { createMemoryServer } from '.';

const photo = new Blob(['jpeg']);

async function connect(transport) {
  const server = createMemoryServer();
  const { token, user } = server.startSession('sam@example.test');
  const http = transport === 'over HTTP' ? await server.listen() : undefined;
  onTestFinished(() => http?.close());
  const apiFor = http ? createClient(http.url) : createClient('', server.adapter);
  return { server, user, api: apiFor({ token, onRefused: () => undefined }) };
}

describe.each(['over HTTP', 'as an axios adapter'])('%s', (transport) => {
  test('a dropped request changes nothing, and one whose reply is lost is carried out', async () => {
    const { server, api } = await connect(transport);
    for (const failure of ['unreachable', 'lost-reply']) {
      server.fail(failure, { times: 1 });
      await expect(api('addItem', { body: { name: failure } })).rejects.toMatchObject({
        message: 'Needs internet',
      });
    }
    expect((await api('listItems', {})).items).toMatchObject([{ name: 'lost-reply' }]);
  });

  test('a refusal that is set for one route leaves the others working, and costs no scan', async () => {
    const { server, api } = await connect(transport);
    server.fail('no-food-found', { route: 'scanFridge' });
    await expect(api('scanFridge', { photo })).rejects.toMatchObject({ code: 'no-food-found' });
    expect(await api('getUsage', {})).toMatchObject({ fridgeScansLeft: 2 });
    server.recover();
    expect((await api('scanFridge', { photo })).ingredients).not.toEqual([]);
  });

  test('with the scans set to used up, the next is refused', async () => {
    const { server, user, api } = await connect(transport);
    server.useScans(user.id, 'fridge', 2);
    await expect(api('scanFridge', { photo })).rejects.toMatchObject({ code: 'quota-used' });
  });

  test('leaving the screen cancels a request that gets no answer', async () => {
    const { server, api } = await connect(transport);
    server.fail('no-answer');
    const leaving = new AbortController();
    const request = api('getUsage', { signal: leaving.signal });
    await vi.waitUntil(() => server.requests.length > 0, { timeout: 10_000 });
    leaving.abort();
    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test.each([
  [APP_TIMEOUT_MS - 1, { fridgeScansLeft: 2 }],
  [APP_TIMEOUT_MS + 1, { code: 'timeout' }],
])('a reply that is delayed by %i ms gives %o', async (ms, outcome) => {
  const { server, api } = await connect('as an axios adapter');
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  server.delay(ms);
  const request = api('getUsage', {}).catch((problem) => problem);
  await vi.advanceTimersByTimeAsync(ms);
  expect(await request).toMatchObject(outcome);
});
