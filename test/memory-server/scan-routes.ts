import {
  changeReceipt,
  countScans,
  fillPath,
  Refusal,
  ROUTES,
  scanDayAt,
  scoreDish,
  tickedItems,
  type Receipt,
  type ReceiptChange,
} from '@zestover/core';
import { samplePhotoReader } from '../../dev/server/sample-photo-reader';
import { fixedReceiptReader } from '../server/lived-in-account';
import { todayOf, type Caller, type Handlers } from './call';
import { stockFridge } from './fridge-routes';
import { describeUser, newestFirst, put, refuseAsMissing, type Household } from './records';

const NEVER_ABORTED = new AbortController().signal;
const opened = (jpeg: Buffer) => ({ toJpeg: async () => jpeg });

function scansToday({ home, now }: Pick<Caller, 'home' | 'now'>) {
  const today = scanDayAt(now(), home.user.timeZone, home.scans.at(-1));
  const used = (kind: string) =>
    home.scans.filter((scan) => scan.day === today.day && scan.kind === kind).length;
  return {
    today,
    left: countScans(describeUser(home), { fridgeScans: used('fridge'), dishScans: used('dish') }),
  };
}

export function useScan(caller: Pick<Caller, 'home' | 'now'>, kind: 'fridge' | 'dish'): void {
  const { today, left } = scansToday(caller);
  if (left[`${kind}ScansLeft`] === 0) throw new Refusal('quota-used', `You have used today's ${kind} scans.`);
  caller.home.scans.push({ ...today, kind });
}

function keepPhoto({ home, newId, photo }: Caller & { photo: Buffer }) {
  const id = newId();
  home.photos.set(id, photo);
  return { id, imageRef: fillPath(ROUTES.getPhoto.path, { id }) };
}

/** A confirmed receipt changes no more. */
function review(home: Household, id: string, change: ReceiptChange, confirmedAt: string | null): Receipt {
  const receipt = home.receipts.get(id) ?? refuseAsMissing('receipt');
  return receipt.confirmedAt
    ? receipt
    : put(home.receipts, { ...changeReceipt(receipt, change), confirmedAt });
}

export const scanRoutes = {
  getUsage(call) {
    const { today, left } = scansToday(call);
    return { ...left, resetsAt: today.resetsAt, readsPhotos: true };
  },
  getPhoto: ({ home, params }) => home.photos.get(params.id) ?? refuseAsMissing('photo'),

  async scanFridge(call) {
    useScan(call, 'fridge');
    return { ingredients: await samplePhotoReader.readFridge(opened(call.photo), NEVER_ABORTED) };
  },

  async scanReceipt(call) {
    const { home, now, photo } = call;
    const reading = await fixedReceiptReader.read(opened(photo), todayOf(call), NEVER_ABORTED);
    return put(home.receipts, {
      ...reading,
      ...keepPhoto(call),
      lines: reading.lines.map((line) => ({ ...line, id: call.newId() })),
      scannedAt: now().toISOString(),
      addedBefore: [...home.receipts.values()].some(
        ({ confirmedAt, scannedAt }) => confirmedAt && scannedAt.startsWith(reading.purchasedOn),
      ),
      confirmedAt: null,
    });
  },
  listReceipts: ({ home, query }) => newestFirst(home.receipts.values(), query),
  getReceipt: ({ home, params }) => home.receipts.get(params.id) ?? refuseAsMissing('receipt'),
  changeReceipt: ({ home, params, body }) => review(home, params.id, body, null),
  confirmReceipt: ({ home, now, params, body }) => ({
    items: stockFridge(home, tickedItems(review(home, params.id, body, now().toISOString()))),
  }),
  deleteReceipt: ({ home, params }) =>
    void (home.receipts.delete(params.id) && home.photos.delete(params.id)),

  async scanDish(call) {
    const { home, now, photo } = call;
    useScan(call, 'dish');
    const dish = await samplePhotoReader.readDish(opened(photo), NEVER_ABORTED);
    const score = scoreDish(dish.components, home.user.preferences);
    return put(home.dishScans, { ...dish, ...score, ...keepPhoto(call), createdAt: now().toISOString() });
  },
  listDishScans: ({ home, query }) => newestFirst(home.dishScans.values(), query),
  getDishScan: ({ home, params }) => home.dishScans.get(params.id) ?? refuseAsMissing('dish scan'),
  changeDishScan({ home, params, body: { components } }) {
    const scan = home.dishScans.get(params.id) ?? refuseAsMissing('dish scan');
    return put(home.dishScans, { ...scan, components, ...scoreDish(components, home.user.preferences) });
  },
  deleteDishScan: ({ home, params }) =>
    void (home.dishScans.delete(params.id) && home.photos.delete(params.id)),
} satisfies Partial<Handlers>;
