import { inAisleOrder, inFridge, unpackedItems, type Day, type ShoppingItem } from '@zestover/core';
import { commonWords } from '../i18n/common';
import type { Api } from './client';
import { editKind, withRowChanged, withRows } from './resource';

export const shoppingReads = {
  shopping: async (api: Api) => (await api('listShopping', {})).items,
};

const rowName = ({ row }: { row: ShoppingItem }) => row.name;
const rowId = ({ row }: { row: ShoppingItem }) => [row.id];

export const shoppingEdits = {
  addToList: editKind<{ row: ShoppingItem }>({
    send: (api, { row }) => api('addShoppingItem', { body: row }),
    about: rowName,
    records: rowId,
    shows: { shopping: (rows, { row }) => inAisleOrder(withRows(rows, [row])) },
  }),

  tickOnList: editKind<{ row: ShoppingItem; bought: boolean }>({
    send: (api, { row, bought }) => api('changeShoppingItem', { params: { id: row.id }, body: { bought } }),
    about: rowName,
    records: rowId,
    shows: {
      shopping: (rows, { row, bought }) => withRowChanged(rows, row.id, (stored) => ({ ...stored, bought })),
    },
  }),

  deleteFromList: editKind<{ row: ShoppingItem }>({
    send: (api, { row }) => api('deleteShoppingItem', { params: { id: row.id } }),
    about: rowName,
    records: rowId,
    shows: { shopping: (rows, { row }) => rows.filter(({ id }) => id !== row.id) },
  }),

  unpackShopping: editKind<{ bought: ShoppingItem[]; addedOn: Day }>({
    send: (api, { bought, addedOn }) =>
      api('unpackShopping', { body: { ids: bought.map(({ id }) => id), addedOn } }),
    about: () => commonWords.yourShopping,
    records: ({ bought }) => bought.map(({ id }) => id),
    shows: {
      shopping: (rows, { bought }) => rows.filter((row) => !bought.some(({ id }) => id === row.id)),
      fridge: (items, { bought, addedOn }) => inFridge(withRows(items, unpackedItems(bought, addedOn))),
    },
  }),
};
