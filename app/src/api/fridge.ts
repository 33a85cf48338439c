import {
  addWaste,
  changeItem,
  inFridge,
  takeFromItem,
  tickedItems,
  wasteOf,
  type FridgeItem,
  type ItemChange,
  type Portion,
  type Receipt,
} from '@zestover/core';
import { commonWords } from '../i18n/common';
import type { Api } from './client';
import { editKind, withRowChanged, withRows } from './resource';

export interface Removal {
  item: FridgeItem;
  status: Exclude<FridgeItem['status'], 'active'>;
  statusAt: string;
}

export const fridgeReads = {
  fridge: async (api: Api) => inFridge((await api('listItems', {})).items),
};

const itemName = ({ item }: { item: FridgeItem }) => item.name;
const itemId = ({ item }: { item: FridgeItem }) => [item.id];

export const fridgeEdits = {
  addItem: editKind<{ item: FridgeItem }>({
    send: (api, { item }) => api('addItem', { body: item }),
    about: itemName,
    records: itemId,
    shows: { fridge: (items, { item }) => inFridge(withRows(items, [item])) },
  }),

  changeItem: editKind<{ item: FridgeItem; change: Omit<ItemChange, 'status' | 'statusAt'> }>({
    send: (api, { item, change }) => api('changeItem', { params: { id: item.id }, body: change }),
    about: itemName,
    records: itemId,
    shows: {
      fridge: (items, { item, change }) =>
        inFridge(withRowChanged(items, item.id, (row) => changeItem(row, change, new Date()))),
    },
  }),

  removeItem: editKind<Removal>({
    send: (api, { item, ...body }) => api('changeItem', { params: { id: item.id }, body }),
    about: itemName,
    records: itemId,
    shows: {
      fridge: (items, { item }) => items.filter((row) => row.id !== item.id),
      impact: (impact, { item, status }) =>
        status === 'wasted' ? addWaste(impact, [wasteOf(item)]) : impact,
    },
  }),

  undoRemoval: editKind<Removal>({
    send: (api, { item, statusAt }) =>
      api('changeItem', { params: { id: item.id }, body: { status: 'active', statusAt } }),
    about: itemName,
    records: itemId,
    shows: {
      fridge: (items, { item }) => inFridge(withRows(items, [item])),
      impact: (impact, { item, status }) =>
        status === 'wasted' ? addWaste(impact, [wasteOf(item, -1)]) : impact,
    },
  }),

  takePortion: editKind<{ item: FridgeItem; portion: Required<Portion> }>({
    send: (api, { item, portion }) => api('takePortion', { params: { id: item.id }, body: portion }),
    about: itemName,
    records: itemId,
    shows: {
      fridge: (items, { item, portion }) =>
        inFridge(withRowChanged(items, item.id, (row) => split(row, portion))),
      impact: (impact, { item, portion }) =>
        portion.status === 'wasted' ? addWaste(impact, [wasteOf(split(item, portion)[0])]) : impact,
    },
  }),

  confirmReceipt: editKind<Pick<Receipt, 'id' | 'purchasedOn' | 'lines'>>({
    send: (api, { id, purchasedOn, lines }) =>
      api('confirmReceipt', { params: { id }, body: { purchasedOn, lines } }),
    about: () => commonWords.yourReceipt,
    records: ({ id, lines }) => [id, ...lines.map((line) => line.id)],
    shows: { fridge: (items, receipt) => inFridge(withRows(items, tickedItems(receipt))) },
  }),
};

function split(item: FridgeItem, { id, grams, ...fate }: Required<Portion>) {
  return takeFromItem(item, { id, grams }, fate);
}
