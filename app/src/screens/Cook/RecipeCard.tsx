import { isCupboardBasic, type Recipe } from '@zestover/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { recipeWords } from '../../i18n/cook';
import { capitalised } from '../../i18n/formats';
import { useRoutes } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { RecipeFacts } from './RecipeText';
import { RecipeImage } from './RecipeImage';
import { RecipeWarnings } from './RecipeWarnings';
import { useLinkedRecipe } from './use-recipe';

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const routes = useRoutes();
  const { haveIngredients, addIngredients } = useLinkedRecipe(recipe).linked;
  const have = haveIngredients.map(({ name }) => name);
  const toAdd = addIngredients.map(({ name }) => {
    if (isCupboardBasic(name)) return recipeWords.plusBasics;
    return have.includes(name) ? recipeWords.more(name) : name;
  });
  return (
    <Card testID="recipe-card" style={styles.card} onPress={() => routes.navigate('Recipe', { recipe })}>
      <RecipeImage recipe={recipe} size="card" />
      <Column gap="md" style={styles.words}>
        <Text preset="heading">{recipe.title}</Text>
        <RecipeFacts recipe={recipe} />
        <RecipeWarnings recipe={recipe} />
        <Names testID="you-have" label={recipeWords.have} names={have} />
        <Names testID="to-add" label={recipeWords.toAdd} names={toAdd} />
      </Column>
    </Card>
  );
}

function Names({ label, names, testID }: { label: string; names: string[]; testID: string }) {
  return (
    <Column testID={testID}>
      <Text preset="label" colour="mintText">
        {label}
      </Text>
      <Text preset="small" colour="body">
        {capitalised([...new Set(names)].join(', ')) || recipeWords.nothing}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  words: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
