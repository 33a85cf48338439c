import { expect, test } from 'vitest';
import { plainPhoto, tally, times, useServer } from '../../../test/server/harness';
import { fixedReceiptReader } from '../../../test/server/lived-in-account';

const server = await useServer({ parts: { receiptReader: fixedReceiptReader } });
const photo = await plainPhoto();

test('five lines with one unticked become four dated items, and use no scan', async () => {
  const sam = await server.signIn();
  const receipt = await sam.scanReceipt({ photo });
  expect((await sam.listReceipts()).items).toEqual([receipt]);
  await sam.confirmReceipt({ params: receipt });

  expect((await sam.listItems()).items).toMatchObject([
    { name: 'chicken breast', expiresOn: '2027-04-09', expirySource: 'receipt', pricePaidEur: 6 },
    { name: 'tomato', expiresOn: '2027-04-11' },
    { name: 'milk', expiresOn: '2027-04-13' },
    { name: 'pasta', expiresOn: '2027-10-03' },
  ]);
  expect(await sam.getUsage()).toMatchObject({ fridgeScans: 0, dishScans: 0 });
});

test('"Add ticked" is done once when its reply is lost, and revives nothing', async () => {
  const sam = await server.signIn();
  const params = await sam.scanReceipt({ photo });
  const [{ items }] = await Promise.all(times(4, () => sam.confirmReceipt({ params })));
  await sam.changeItem({ params: items[0], body: { status: 'eaten' } });

  await sam.confirmReceipt({
    params,
    body: { lines: params.lines.map((line) => ({ ...line, included: true })) },
  });
  expect((await sam.listItems()).items).toHaveLength(3);
});

test('a corrected purchase date moves the estimates with it', async () => {
  const sam = await server.signIn();
  const params = await sam.scanReceipt({ photo });
  await sam.changeReceipt({ params, body: { purchasedOn: '2027-04-03' } });
  expect((await sam.confirmReceipt({ params })).items[0]).toMatchObject({
    addedOn: '2027-04-03',
    expiresOn: '2027-04-06',
  });
});

test('a receipt is flagged only once one like it has gone into the same fridge', async () => {
  const [sam, neighbour] = [await server.signIn(), await server.signIn()];
  const first = await sam.scanReceipt({ photo });
  expect((await sam.scanReceipt({ photo })).addedBefore).toBe(false);
  await sam.confirmReceipt({ params: first });
  expect((await sam.scanReceipt({ photo })).addedBefore).toBe(true);
  expect((await neighbour.scanReceipt({ photo })).addedBefore).toBe(false);
});

test('deleting a receipt removes its photo and leaves its food', async () => {
  const sam = await server.signIn();
  const params = await sam.scanReceipt({ photo });
  await sam.confirmReceipt({ params });
  await sam.deleteDishScan({ params });
  expect(await tally([sam.getPhoto({ params })])).toEqual({ ok: 1 });

  await sam.deleteReceipt({ params });
  expect(await tally([sam.getReceipt({ params }), sam.getPhoto({ params })])).toEqual({ 'not-found': 2 });
  expect((await sam.listItems()).items).toHaveLength(4);
});

test('a day has room for 30 receipts, and failed photos take none of it', async () => {
  const sam = await server.signIn();
  await tally(times(3, () => sam.scanReceipt({ photo: Buffer.from('no photo') })));
  expect(await tally(times(32, () => sam.scanReceipt({ photo })))).toEqual({ ok: 30, 'rate-limited': 2 });
});
