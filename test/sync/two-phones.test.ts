import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EVENTS, play } from './history';
import { useStillClock } from './phone';
import { TAPS } from './taps';

useStillClock();

const numRuns = Number(process.env.SYNC_HISTORIES ?? 100);
const seed = Number(process.env.SYNC_SEED ?? 1);

const step = fc.record(
  {
    by: fc.constantFrom(0, 1),
    what: fc.constantFrom(...Object.keys(TAPS), ...Object.keys(EVENTS)),
    roll: fc.nat(),
  },
  { noNullPrototype: true },
);
const history = fc.noBias(fc.array(step, { maxLength: 100, size: 'max' }));

test(
  'two phones on a bad network end equal to the server, with nothing lost or doubled',
  { timeout: 5000 * numRuns },
  async ({ annotate }) => {
    const edits = [];
    let setAside = 0;
    const endsWell = fc.asyncProperty(history, async (steps) => {
      const played = await play(steps);
      edits.push(...played.edits);
      setAside += played.setAside;
    });
    // Shrinking a failed history takes minutes. Turn it on here when hunting for a cause.
    await fc.assert(endsWell, { numRuns, seed, endOnFailure: true });
    expect(new Set(edits)).toEqual(new Set(Object.keys(TAPS)));
    await annotate(`${numRuns} histories, ${edits.length} edits, ${setAside} set aside`);
  },
);
