import { inFridge, type FridgeItem } from '@zestover/core';
import type { Api } from './client';
import { dishScanEdits, dishScanReads } from './dish-scans';
import { fridgeEdits, fridgeReads } from './fridge';
import { recipeEdits, recipeReads } from './recipes';
import type { EditKind, ResourceName, Resources } from './resource';
import { shoppingEdits, shoppingReads } from './shopping';
import { userEdits, userReads } from './user';
import { weekReads } from './week';

export const READS: { [Name in ResourceName]: (api: Api) => Promise<Resources[Name]> } = {
  ...fridgeReads,
  ...userReads,
  ...recipeReads,
  ...weekReads,
  ...shoppingReads,
  ...dishScanReads,
};
export const RESOURCE_NAMES = Object.keys(READS) as ResourceName[];

// Phones store these names and their details, so changing one is a change of the stored format.
const EDITS = { ...userEdits, ...fridgeEdits, ...recipeEdits, ...shoppingEdits, ...dishScanEdits };

export type EditName = keyof typeof EDITS;
export type EditDetails<Name extends EditName> = Parameters<(typeof EDITS)[Name]['about']>[0];

export interface Edit {
  id: string;
  name: EditName;
  details: unknown;
}

export const kindOf = (edit: Edit) => EDITS[edit.name] as EditKind<unknown>;

export const touchedBy = (edit: Edit) => Object.keys(kindOf(edit).shows) as ResourceName[];

export const recordsOf = (edit: Edit) => kindOf(edit).records(edit.details);

export function layOver<Name extends ResourceName>(
  name: Name,
  data: Resources[Name],
  edits: readonly Edit[],
): Resources[Name] {
  return edits.reduce((shown, edit) => kindOf(edit).shows[name]?.(shown, edit.details) ?? shown, data);
}

type Rewind<Data> = (read: Data, cached: Data, edits: Edit[]) => Data;

/**
 * An earlier try of a failing edit may have been carried out. So that it cannot show twice, the amounts that it
 * changes are taken from the cache. Elsewhere an edit only sets fields.
 */
export const AS_BEFORE: { [Name in ResourceName]?: Rewind<Resources[Name]> } = {
  fridge(read, cached, edits) {
    const edited = new Set(edits.flatMap(recordsOf));
    const isEdited = ({ id }: FridgeItem) => edited.has(id);
    return inFridge([...read.filter((item) => !isEdited(item)), ...cached.filter(isEdited)]);
  },
  impact: (read, cached, edits) => (layOver('impact', cached, edits) === cached ? read : cached),
};
