import { isHeldBack, LIMITS, toFinishSoon, type FridgeItem } from '@zestover/core';
import { useMemo } from 'react';
import { whenOnline } from '../../hooks/use-online';
import { commonWords } from '../../i18n/common';
import { fridgeWords } from '../../i18n/fridge';
import { useRoutes } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { showToast } from '../../store/toast';

export function useFinishSoon(items: FridgeItem[] | undefined) {
  const routes = useRoutes();
  const today = useToday();
  const urgent = useMemo(() => items && toFinishSoon(items, today), [items, today]);

  function finishSoon() {
    if (!urgent) return showToast(commonWords.needsInternet);
    if (urgent.length === 0) return showToast(fridgeWords.nothingUrgent);
    const cookable = urgent.filter((item) => !item.leftoverOf && !isHeldBack(item, today));
    if (cookable.length === 0) return routes.navigate('Urgent');

    // What is held back goes along, so that the results can list it for review.
    const ingredients = [...new Set([...cookable, ...urgent])]
      .slice(0, LIMITS.ingredientsPerRequest)
      .map(({ id, name }) => ({ name, fridgeItemId: id }));
    whenOnline(() => routes.navigate('RecipeResults', { ingredients }));
  }

  return { urgent, finishSoon };
}
