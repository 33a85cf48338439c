import { completeItem, foodKey, LIMITS, type FridgeItem, type NewItem, type Portion } from '@zestover/core';
import { useMemo } from 'react';
import type { Removal } from '../../api/fridge';
import { newId } from '../../device/new-id';
import { useAccount } from '../../hooks/contexts';
import { fridgeWords } from '../../i18n/fridge';
import { useClock } from '../../store/clock';
import { showToast } from '../../store/toast';

export const REMOVALS = [
  { status: 'eaten', label: fridgeWords.removals.eaten, icon: 'restaurant', colour: 'mint' },
  { status: 'wasted', label: fridgeWords.removals.wasted, icon: 'trash-bin', colour: 'orange' },
  { status: 'deleted', label: fridgeWords.removals.deleted, icon: 'close-circle', colour: 'red' },
] as const;

export function foodsInFridge(items: FridgeItem[] = []): Set<string> {
  return new Set(items.filter((item) => !item.leftoverOf).map((item) => foodKey(item.name)));
}

export function useFridgeActions() {
  const account = useAccount();
  return useMemo(() => {
    /** Says whether there was room. */
    function add(foods: NewItem[], message = fridgeWords.addedMany(foods.length)): boolean {
      const hasRoom = (account.view('fridge')?.length ?? 0) + foods.length <= LIMITS.activeItems;
      showToast(hasRoom ? message : fridgeWords.full);
      if (!hasRoom) return false;
      for (const food of foods) {
        account.edit('addItem', { item: completeItem({ ...food, id: newId() }, useClock.getState().today) });
      }
      return true;
    }

    return {
      add,

      addUnlessThere(foods: NewItem[]): boolean {
        const there = foodsInFridge(account.view('fridge'));
        const missing = foods.filter(({ name }) => !there.has(foodKey(name)));
        return missing.length > 0 ? add(missing) : add([], fridgeWords.allThere);
      },

      remove(item: FridgeItem, status: Removal['status']) {
        const removal = { item, status, statusAt: new Date().toISOString() };
        account.edit('removeItem', removal);
        showToast(fridgeWords.removed[status](item.name), () => account.edit('undoRemoval', removal));
      },

      takePortion(item: FridgeItem, portion: Pick<Portion, 'grams' | 'status'>) {
        account.edit('takePortion', {
          item,
          portion: { ...portion, id: newId(), statusAt: new Date().toISOString() },
        });
      },
    };
  }, [account]);
}
