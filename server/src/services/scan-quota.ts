import { randomUUID } from 'node:crypto';
import { countScans, Refusal, scanDayAt, type Usage } from '@zestover/core';
import { IsNull, Not } from 'typeorm';
import { ScanSlots, type ScanSlotRow } from '../entities';
import { isSubscriber, type Caller } from './caller';
import { instantAfter, SECOND } from './durations';
import { inTurn } from './transactions';

const HELD_PAST_DEADLINE = 5 * SECOND;

async function scansToday({ db, user, now }: Caller, isPro: boolean) {
  const recent = await db.find(ScanSlots, {
    where: { userId: user.id },
    order: { day: 'DESC', resetsAt: 'DESC' },
  });
  const slots = recent.filter(({ heldUntil }) => !heldUntil || heldUntil > now.toISOString());
  const today = scanDayAt(now, user.timeZone, slots[0]);
  const used = (kind: ScanSlotRow['kind']) =>
    slots.filter((slot) => slot.day === today.day && slot.kind === kind).length;
  const scans = { fridgeScans: used('fridge'), dishScans: used('dish') };
  return { today, counts: countScans({ isPro, points: user.points }, scans) };
}

export async function readUsage(caller: Caller): Promise<Usage> {
  const { today, counts } = await scansToday(caller, await isSubscriber(caller));
  return { ...counts, resetsAt: today.resetsAt, readsPhotos: caller.parts.photoReader !== undefined };
}

/**
 * Holds one of today's scans while the photo is read, so that parallel scans cannot overdraw. The scan is
 * given back unless `count` is called, in the transaction that stores its result.
 */
export async function withScanSlot<Reply>(
  caller: Caller,
  kind: ScanSlotRow['kind'],
  scan: (count: (caller: Caller) => Promise<unknown>) => Promise<Reply>,
): Promise<Reply> {
  const { db, user, now, parts } = caller;
  const isPro = await isSubscriber(caller);
  const slot = { userId: user.id, id: randomUUID() };

  await inTurn(caller, async (caller) => {
    const { today, counts } = await scansToday(caller, isPro);
    if (counts[`${kind}ScansLeft`] === 0)
      throw new Refusal('quota-used', `You have used today's ${kind} scans.`);
    const heldUntil = instantAfter(now, parts.deadlineMs + HELD_PAST_DEADLINE);
    await caller.db.insert(ScanSlots, { ...slot, ...today, kind, heldUntil });
  });
  try {
    return await scan(({ db }) => db.update(ScanSlots, slot, { heldUntil: null }));
  } finally {
    await db
      .delete(ScanSlots, { ...slot, heldUntil: Not(IsNull()) })
      .catch((err: unknown) => parts.log.warn({ err }, 'A held scan is left to expire'));
  }
}
