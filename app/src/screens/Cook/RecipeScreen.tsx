import { cookMeal, localDay, scaleRecipe, type Recipe, type Savings, type StockUse } from '@zestover/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Body, Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { newId } from '../../device/new-id';
import { useAccount, useDevice } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { useKnown } from '../../hooks/use-resource';
import { cookedWords, recipeWords } from '../../i18n/cook';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { AmountsUsedPage } from './AmountsUsedPage';
import { CookedPage } from './CookedPage';
import { RecipeImage } from './RecipeImage';
import { RecipeText } from './RecipeText';
import { useWarningFirst } from './RecipeWarnings';
import { ServingsCard } from './ServingsCard';
import { useOpenPacks } from './use-open-packs';
import { useLinkedRecipe, type Draw } from './use-recipe';

/** The phone's own copy, which shows Favourite and Cooked at once. */
function useLatest(opened: Recipe): Recipe {
  const planned = useKnown('week')?.days.map((day) => day.recipe) ?? [];
  const kept = useKnown('recipes') ?? [];
  return [...planned, ...kept].find((recipe) => recipe?.id === opened.id) ?? opened;
}

export function RecipeScreen({ route, navigation }: ScreenProps<'Recipe'>) {
  const account = useAccount();
  const device = useDevice();
  const today = useToday();
  const recipe = useLatest(route.params.recipe);
  const { id, title, favourite, lastCookedAt } = recipe;
  const [servings, setServings] = useState(recipe.servings);
  const scaled = useMemo(() => scaleRecipe(recipe, servings), [recipe, servings]);
  const servingsCard = useMemo(
    () => <ServingsCard writtenFor={recipe.servings} value={servings} onChange={setServings} />,
    [recipe.servings, servings],
  );
  const linking = useLinkedRecipe(scaled);
  const { draws } = linking;
  // After Cooked the sheet shows first, and the page behind it catches up.
  const shownLinking = useDeferredValue(linking);
  const { afterWarning, ask, dialog } = useWarningFirst(recipe, cookedWords.anyway);
  const [sheet, setSheet] = useState<{ cooked?: { savings: Savings; uses: StockUse[] } }>();
  const { packs, acceptTicked } = useOpenPacks(sheet?.cooked?.uses);

  function closeSheet() {
    acceptTicked();
    setSheet(undefined);
  }

  const sharing = useRequest(
    async () =>
      device.share(
        recipeWords.shareMessage(title, (await account.api('shareRecipe', { params: { id } })).url),
      ),
    { onDone: () => account.refresh(['community']), onProblem: toastProblem },
  );

  function cook(used: Draw[]) {
    const uses = used.map(({ item, grams }) => ({ fridgeItemId: item.id, grams }));
    const meal = { id: newId(), cookedAt: new Date().toISOString(), uses };
    const { savings } = cookMeal(
      used.map(({ item }) => item),
      meal,
      newId,
    );
    account.edit('cookRecipe', { id, title, meal, savings });
    const isFromScan = navigation.getState().routes.some(({ name }) => name === 'DetectionReview');
    if (isFromScan) account.reviews.setState({ fridge: undefined });
    setSheet({ cooked: { savings, uses } });
  }

  function onceSure(action: () => void) {
    const wasCookedToday = lastCookedAt && localDay(new Date(lastCookedAt)) === today;
    afterWarning(wasCookedToday ? () => ask({ ...cookedWords.again, look: 'mint' }, action) : action);
  }

  return (
    <Screen
      title={recipeWords.title}
      actions={
        <>
          <IconButton
            size={52}
            icon={favourite ? 'heart' : 'heart-outline'}
            look={favourite ? 'warning' : 'plain'}
            role="checkbox"
            aria-checked={favourite}
            label={recipeWords.favourite}
            onPress={() => account.edit('markFavourite', { recipe, favourite: !favourite })}
          />
          <IconButton
            size={52}
            icon="share-outline"
            label={recipeWords.share}
            busy={sharing.isRunning}
            onPress={sharing.start}
          />
          <Button
            grow
            icon="checkmark-done"
            label={cookedWords.cooked}
            onPress={() => onceSure(() => cook(draws))}
          />
        </>
      }
    >
      <Body>
        <RecipeImage recipe={recipe} size="hero" />
        <RecipeText {...shownLinking} aboveIngredients={servingsCard} />
        {draws.length > 0 && (
          <Button
            look="plain"
            icon="options"
            label={cookedWords.adjust}
            onPress={() => onceSure(() => setSheet({}))}
          />
        )}
      </Body>
      {sheet && (
        <Sheet label={cookedWords.cooked} onClose={closeSheet}>
          {sheet.cooked ? (
            <CookedPage
              recipe={scaled}
              savings={sheet.cooked.savings}
              openPacks={packs}
              onDone={closeSheet}
            />
          ) : (
            <AmountsUsedPage draws={draws} onCook={cook} />
          )}
        </Sheet>
      )}
      {dialog}
    </Screen>
  );
}
