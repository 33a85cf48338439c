import type { Recipe } from '@zestover/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { recipeWords } from '../../i18n/cook';
import { factsText } from '../../i18n/formats';
import { useRoutes } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { RecipeImage } from './RecipeImage';
import { RecipeWarnings } from './RecipeWarnings';

interface Props {
  recipe: Recipe;
  above?: ReactNode;
  children?: ReactNode;
}

export const RecipeRow = memo(function RecipeRow({ recipe, above, children }: Props) {
  const routes = useRoutes();
  return (
    <Card testID="recipe-row" style={styles.card}>
      {above}
      <Touchable style={styles.link} onPress={() => routes.navigate('Recipe', { recipe })}>
        <RecipeImage recipe={recipe} size="thumbnail" />
        <Column grow>
          <Text preset="name">{recipe.title}</Text>
          <Text preset="small" colour="body">
            {factsText(recipeWords.minutes(recipe.minutes), recipeWords.kcal(recipe.kcalPerServing))}
          </Text>
        </Column>
        <Icon name="chevron-forward" colour="quiet" />
      </Touchable>
      <RecipeWarnings recipe={recipe} />
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
