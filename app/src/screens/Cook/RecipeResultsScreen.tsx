import { LIMITS, screenRequest, type LeftOut } from '@zestover/core';
import { useEffect } from 'react';
import { withRows } from '../../api/resource';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { WaitingCard } from '../../components/WaitingCard';
import { useAccount } from '../../hooks/contexts';
import { useRequest } from '../../hooks/use-request';
import { useKnown, useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { resultWords } from '../../i18n/cook';
import { fridgeWords } from '../../i18n/fridge';
import { useRoutes, type ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { RecipeCard } from './RecipeCard';

export function RecipeResultsScreen({ route, navigation }: ScreenProps<'RecipeResults'>) {
  const { ingredients, without = [] } = route.params;
  const account = useAccount();
  const kitchen = { items: useKnown('fridge') ?? [], restrictions: useUser().preferences, day: useToday() };

  const {
    start,
    retry,
    input: avoided = [],
    result,
    problem,
  } = useRequest(async (avoid: string[], signal) => {
    // The server must know of a new allergy, and of new food, before it writes.
    await account.sendEdits();
    const suggestions = await account.api('suggestRecipes', {
      body: { ingredients, without, avoid },
      signal,
    });
    account.learn('recipes', (known = []) => withRows(suggestions.items, known));
    return suggestions;
  });
  useEffect(() => start([]), [start]);

  function askForOthers() {
    const offered = result?.items.flatMap((recipe) => recipe.dish ?? []) ?? [];
    start([...avoided, ...offered].slice(-LIMITS.ingredientsPerRequest));
  }

  function editIngredients() {
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (cameFrom === 'Picker' || cameFrom === 'DetectionReview') navigation.goBack();
    else navigation.replace('Picker', { chosen: ingredients });
  }

  return (
    <Screen
      title={resultWords.title}
      actions={
        result && (
          <Button grow look="plain" icon="refresh" label={resultWords.otherIdeas} onPress={askForOthers} />
        )
      }
    >
      <Body>
        {!result && !problem && <WaitingCard message={resultWords.writing} onCancel={navigation.goBack} />}
        {result && (
          <>
            <LeftOutBanner foods={result.leftOut.filter(({ reason }) => reason !== 'unused')} />
            {result.items.map((recipe) => (
              <RecipeCard key={recipe.id} recipe={recipe} />
            ))}
            <LeftOutBanner foods={result.leftOut.filter(({ reason }) => reason === 'unused')} />
          </>
        )}
        {problem?.code === 'no-safe-recipe' ? (
          <>
            <LeftOutBanner foods={screenRequest({ ingredients, without }, kitchen).leftOut} />
            <EmptyState
              picture="cook"
              title={problem.message}
              action={{ label: resultWords.editIngredients, onPress: editIngredients }}
            />
          </>
        ) : (
          problem && (
            <EmptyState
              picture="satellite-antenna"
              title={problem.message}
              action={{ label: commonWords.retry, onPress: retry }}
            />
          )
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
