import { LIMITS, type LeftOut, type ListedIngredient } from '@zestover/core';
import { useEffect, useState } from 'react';
import { withRows } from '../../api/resource';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { WaitingCard } from '../../components/WaitingCard';
import { useAccount } from '../../hooks/contexts';
import { useRequest } from '../../hooks/use-request';
import { commonWords } from '../../i18n/common';
import { resultWords } from '../../i18n/cook';
import { fridgeWords, nameCheckWords } from '../../i18n/fridge';
import { useRoutes, type ScreenProps } from '../../navigation/routes';
import { NamesToCheck } from './NamesToCheck';
import { RecipeCard } from './RecipeCard';
import { useListedFood } from './use-listed-food';

interface Wish {
  /** The dishes already offered. */
  avoid?: string[];
  /** Narrows the request to food that the cook has just let in. */
  around?: ListedIngredient[];
}

export function RecipeResultsScreen({ route, navigation }: ScreenProps<'RecipeResults'>) {
  const { ingredients, without, usable, leftovers, toRename, ruledOut } = useListedFood(route.params);
  const account = useAccount();
  const [cookedFrom, setCookedFrom] = useState(usable);

  const {
    start,
    retry,
    input: asked,
    result,
    problem,
  } = useRequest(async ({ avoid = [], around = ingredients }: Wish, signal) => {
    setCookedFrom(usable);
    // The server must know of a new allergy, and of new food, before it writes.
    await account.sendEdits(['user', 'fridge']);
    const suggestions = await account.api('suggestRecipes', {
      body: { ingredients: around, without, avoid },
      signal,
    });
    account.learn('recipes', (known = []) => withRows(suggestions.items, known));
    return suggestions;
  });
  useEffect(() => start({}), [start]);

  function askForOthers() {
    if (ingredients.length === 0) return editIngredients();
    const offered = result?.items.flatMap((recipe) => recipe.dish ?? []) ?? [];
    start({ avoid: [...(asked?.avoid ?? []), ...offered].slice(-LIMITS.ingredientsPerRequest) });
  }

  function editIngredients() {
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (cameFrom === 'Picker' || cameFrom === 'DetectionReview') navigation.goBack();
    else navigation.replace('Picker', { chosen: ingredients });
  }

  const foundNone = problem?.code === 'no-safe-recipe';
  const hasAnswer = result !== undefined || foundNone;
  const unused =
    result?.leftOut.filter(({ name, reason }) => reason === 'unused' && usable.includes(name)) ?? [];
  const letIn = usable.filter((name) => !cookedFrom.includes(name));
  const cookWithLetIn = () => start({ around: ingredients.filter(({ name }) => letIn.includes(name)) });

  return (
    <Screen
      title={resultWords.title}
      actions={
        hasAnswer && letIn.length > 0 ? (
          <Button grow icon="flash" label={resultWords.withLetIn(letIn)} onPress={cookWithLetIn} />
        ) : (
          result && (
            <Button grow look="plain" icon="refresh" label={resultWords.otherIdeas} onPress={askForOthers} />
          )
        )
      }
    >
      <Body>
        {!result && !problem && <WaitingCard message={resultWords.writing} onCancel={navigation.goBack} />}
        {problem && (
          <EmptyState
            picture={foundNone ? 'cook' : 'satellite-antenna'}
            title={problem.message}
            action={
              foundNone
                ? { label: resultWords.editIngredients, onPress: editIngredients }
                : { label: commonWords.retry, onPress: retry }
            }
          />
        )}
        {hasAnswer && (
          <>
            <LeftOutBanner foods={ruledOut} />
            {result?.items.map((recipe) => (
              <RecipeCard key={recipe.id} recipe={recipe} />
            ))}
            <NamesToCheck title={nameCheckWords.leftOut} items={toRename} />
            {leftovers.length > 0 && (
              <Banner tone="note" title={resultWords.eatAsTheyAre}>
                {leftovers.map(({ name }) => name).join('\n')}
              </Banner>
            )}
            <LeftOutBanner foods={unused} />
          </>
        )}
      </Body>
    </Screen>
  );
}

function LeftOutBanner({ foods }: { foods: LeftOut[] }) {
  const routes = useRoutes();
  if (foods.length === 0) return null;
  const review = { label: fridgeWords.review, onPress: () => routes.navigate('Urgent') };
  return (
    <Banner
      tone="note"
      title={resultWords.leftOut}
      actions={foods.some(({ reason }) => reason === 'past-date') ? [review] : []}
    >
      {resultWords.reasons(foods)}
    </Banner>
  );
}
