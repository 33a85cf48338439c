import { useQuery } from '@tanstack/react-query';
import type { Recipe } from '@zestover/core';
import { asProblem } from '../../api/problem';
import { withRows } from '../../api/resource';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Body, Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { commonWords } from '../../i18n/common';
import { communityWords } from '../../i18n/membership';
import { useRoutes, type ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';
import { RecipeImage } from '../Cook/RecipeImage';
import { RecipeText } from '../Cook/RecipeText';
import { useWarningFirst } from '../Cook/RecipeWarnings';
import { useLinkedRecipe } from '../Cook/use-recipe';

export function SharedRecipeScreen({ route, navigation }: ScreenProps<'SharedRecipe'>) {
  const { code } = route.params;
  const { api } = useAccount();
  const {
    data: recipe,
    error,
    refetch,
  } = useQuery({ queryKey: ['shared', code], queryFn: () => api('getSharedRecipe', { params: { code } }) });
  const problem = error ? asProblem(error) : undefined;
  const isGone = problem?.code === 'not-found';

  if (recipe && !isGone) return <SharedRecipe code={code} recipe={recipe} />;
  return (
    <Screen title={communityWords.sharedRecipe}>
      <Body>
        {isGone ? (
          <EmptyState
            picture="takeout-box"
            message={communityWords.gone}
            action={{ label: commonWords.close, onPress: navigation.goBack }}
          />
        ) : (
          <NotLoaded problem={problem} reload={refetch} />
        )}
      </Body>
    </Screen>
  );
}

function SharedRecipe({ code, recipe }: { code: string; recipe: Recipe }) {
  const routes = useRoutes();
  const account = useAccount();
  const linked = useLinkedRecipe(recipe);
  const { afterWarning, dialog } = useWarningFirst(recipe, communityWords.adoptAnyway);
  const adopting = useRequest(() => account.api('adoptRecipe', { params: { code } }), {
    onDone(adopted) {
      account.learn('recipes', (known = []) => withRows([adopted], known));
      showToast(communityWords.adopted);
      routes.replace('Recipe', { recipe: adopted });
    },
    onProblem: toastProblem,
  });

  return (
    <Screen
      title={communityWords.sharedRecipe}
      actions={
        <Button
          grow
          icon="heart"
          label={communityWords.adopt}
          busy={adopting.isRunning}
          onPress={() => afterWarning(adopting.start)}
        />
      }
    >
      <Body>
        <RecipeImage recipe={recipe} size="hero" isOwn={false} />
        <RecipeText {...linked} />
      </Body>
      {dialog}
    </Screen>
  );
}
