import type { Food, Nutrients } from '../food';
import { foldText } from '../fold-text';
import type { Unit } from '../units';

type Per100g = readonly [
  kcal: number,
  proteinG: number,
  carbsG: number,
  sugarsG: number,
  fatG: number,
  saturatesG: number,
  fibreG: number,
  saltG: number,
];

/** What the foods of a group share. An entry's own value replaces the group's. */
type Shared = Pick<Food, 'category' | 'aisle' | 'picture' | 'pieceGrams'> &
  Partial<
    Pick<Food, 'kindOf' | 'madeWith' | 'allergens' | 'dietClasses' | 'traits' | 'openedDays' | 'drainedShare'>
  > & {
    pack: readonly [quantity: number, unit: Unit];
  };

type Entry = Partial<Shared> &
  Pick<Food, 'name' | 'plural' | 'french'> & {
    /** English and French, separated by commas. */
    synonyms?: string;
    per100g: Per100g;
    cooked?: Per100g;
  };

function nameNutrients(figures: Per100g): Nutrients {
  const [kcal, proteinG, carbsG, sugarsG, fatG, saturatesG, fibreG, saltG] = figures;
  return { kcal, proteinG, carbsG, sugarsG, fatG, saturatesG, fibreG, saltG };
}

export function foodGroup(shared: Shared, entries: readonly Entry[]): Food[] {
  return entries.map((entry) => {
    const { per100g, cooked, synonyms, pack, ...facts } = { ...shared, ...entry };
    return {
      allergens: [],
      dietClasses: [],
      traits: [],
      ...facts,
      id: foldText(entry.name).replaceAll(' ', '-'),
      synonyms: synonyms?.split(/,\s+/) ?? [],
      pack: { quantity: pack[0], unit: pack[1] },
      nutrients: nameNutrients(per100g),
      cooked: cooked && nameNutrients(cooked),
    };
  });
}
