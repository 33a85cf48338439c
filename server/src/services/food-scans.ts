import { randomUUID } from 'node:crypto';
import { NO_FOOD_FOUND, Refusal, scoreDish, type DishComponent, type DishScan } from '@zestover/core';
import { DishScans, Photos, type DishScanRow } from '../entities';
import type { FoodPhotoReader } from '../parts/photo-readers';
import { refuseAsMissing, type Caller } from './caller';
import { unlessAborted } from './deadline';
import { readPage, type PageQuery } from './history';
import { deleteWithPhoto, photoPath, type Upload } from './photos';
import { countAgainst } from './rate-limits';
import { withScanSlot } from './scan-quota';
import { changeOnce, commitOnce } from './transactions';

const KEPT_PIXELS = 600_000;

async function readerFor(caller: Caller): Promise<FoodPhotoReader> {
  const { photoReader } = caller.parts;
  if (!photoReader)
    throw new Refusal('no-model', 'This server is not set up to read fridge and dish photos.');
  await countAgainst(caller, 'photos', caller.user.id);
  return photoReader;
}

/** The photo is not kept. */
export async function scanFridge(caller: Caller, upload: Upload, signal: AbortSignal) {
  const reader = await readerFor(caller);
  return withScanSlot(caller, 'fridge', async (countScan) => {
    const ingredients = await unlessAborted(signal, async () => reader.readFridge(await upload(), signal));
    if (ingredients.length === 0) throw new Refusal('no-food-found', NO_FOOD_FOUND);
    return commitOnce(caller, async (caller) => {
      await countScan(caller);
      return { ingredients };
    });
  });
}

export async function scanDish(caller: Caller, upload: Upload, signal: AbortSignal): Promise<DishScan> {
  const { user, now } = caller;
  const reader = await readerFor(caller);
  return withScanSlot(caller, 'dish', async (countScan) => {
    const photo = await unlessAborted(signal, upload);
    const jpeg = await photo.toJpeg(KEPT_PIXELS);
    const { title, components } = await unlessAborted(signal, () => reader.readDish(photo, signal));
    if (components.length === 0) throw new Refusal('no-food-found', NO_FOOD_FOUND);

    const id = randomUUID();
    const scan = {
      id,
      title,
      components,
      ...scoreDish(components, user.preferences),
      createdAt: now.toISOString(),
    };
    return commitOnce(caller, async (caller) => {
      await countScan(caller);
      await caller.db.insert(DishScans, { ...scan, userId: user.id });
      await caller.db.insert(Photos, { userId: user.id, id, jpeg });
      return { ...scan, imageRef: photoPath(id) };
    });
  });
}

function toDishScan({ userId, sequence, ...scan }: DishScanRow): DishScan {
  return { ...scan, imageRef: photoPath(scan.id) };
}

export function listDishScans({ db, user }: Caller, query: PageQuery) {
  return readPage(db.createQueryBuilder(DishScans, 'scan').where({ userId: user.id }), query, toDishScan);
}

export async function getDishScan({ db, user }: Caller, id: string): Promise<DishScan> {
  return toDishScan((await db.findOneBy(DishScans, { userId: user.id, id })) ?? refuseAsMissing('dish scan'));
}

export async function correctDishScan(
  caller: Caller,
  id: string,
  components: DishComponent[],
): Promise<DishScan> {
  await changeOnce(caller, async ({ db, user }) => {
    const scored = { components, ...scoreDish(components, user.preferences) };
    const { affected } = await db.update(DishScans, { userId: user.id, id }, scored);
    if (!affected) refuseAsMissing('dish scan');
  });
  return getDishScan(caller, id);
}

export function deleteDishScan(caller: Caller, id: string): Promise<undefined> {
  return deleteWithPhoto(caller, DishScans, id);
}
