import type { DishScan } from '@zestover/core';
import type { Api } from './client';
import { editKind, withRowChanged } from './resource';

export const KEPT_DISH_SCANS = 50;

export const dishScanReads = {
  dishScans: async (api: Api) => (await api('listDishScans', { query: { limit: KEPT_DISH_SCANS } })).items,
};

export const dishScanEdits = {
  correctDishScan: editKind<DishScan>({
    send: (api, { id, components }) => api('changeDishScan', { params: { id }, body: { components } }),
    about: (scan) => scan.title,
    records: (scan) => [scan.id],
    shows: { dishScans: (scans, corrected) => withRowChanged(scans, corrected.id, () => corrected) },
  }),

  deleteDishScan: editKind<DishScan>({
    send: (api, { id }) => api('deleteDishScan', { params: { id } }),
    about: (scan) => scan.title,
    records: (scan) => [scan.id],
    shows: { dishScans: (scans, { id }) => scans.filter((scan) => scan.id !== id) },
  }),
};
