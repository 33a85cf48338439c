import { afterEach, expect, it } from 'vitest';
import { PhotoWorker } from './photo-worker';

const besideUrl = new URL('../../../test/photos/receipt-photo.ts', import.meta.url).href;
let worker;
afterEach(() => worker.close());

function start(idleMs = 60_000) {
  worker = new PhotoWorker({ name: 'moody', besideUrl, mostWaiting: 2, idleMs });
  return (order, signal = new AbortController().signal) =>
    worker.run(async () => Buffer.from(order), signal).catch((error) => error);
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

it('replaces a crashed worker, and the photos behind it are still read', async () => {
  const run = start();
  const [before, crashed, after] = await Promise.all([run('read'), run('crash'), run('read')]);
  expect(crashed).toMatchObject({ code: 'unavailable' });
  expect(after).toBeTypeOf('number');
  expect(after).not.toBe(before);
});

it('refuses at once when the line is full, and has room again when someone leaves it', async () => {
  const run = start();
  const [first, second] = [new AbortController(), new AbortController()];
  const line = [run('hang', first.signal), run('hang', second.signal), run('read')];
  expect(await run('read')).toMatchObject({ code: 'unavailable' });

  second.abort('cancelled');
  line.push(run('read'));
  first.abort('too slow');
  expect(await Promise.all(line)).toEqual(['too slow', 'cancelled', expect.any(Number), expect.any(Number)]);
});

it('stops working on a photo that nobody waits for', async () => {
  const run = start();
  const pid = await run('read');
  expect(await run('hang', AbortSignal.timeout(20))).toMatchObject({ name: 'TimeoutError' });
  await expect.poll(() => isRunning(pid), { timeout: 10_000 }).toBe(false);
});

it('gives its memory back when idle, and starts again on demand', async () => {
  const run = start(20);
  const pid = await run('read');
  await expect.poll(() => isRunning(pid), { timeout: 10_000 }).toBe(false);
  expect(await run('read')).toBeTypeOf('number');
});
