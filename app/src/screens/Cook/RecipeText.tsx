import {
  isCupboardBasic,
  isPastDate,
  nutritionPerServing,
  type FridgeItem,
  type Ingredient,
  type Recipe,
} from '@zestover/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FoodPicture, pictureOf } from '../../components/FoodPicture';
import { NutritionPanel } from '../../components/NutritionPanel';
import { Section } from '../../components/Section';
import { Row, Spread } from '../../components/Stack';
import { FactPill } from '../../components/Tag';
import { Text } from '../../components/Text';
import { recipeWords } from '../../i18n/cook';
import { amountText } from '../../i18n/formats';
import { useToday } from '../../store/clock';
import { disc } from '../../styles/theme';
import { NamesToCheck } from './NamesToCheck';
import { RecipeWarnings } from './RecipeWarnings';
import type { useLinkedRecipe } from './use-recipe';

type Props = ReturnType<typeof useLinkedRecipe> & { aboveIngredients?: ReactNode };

/** A whole recipe as its reader's fridge sees it, from the title to the last step. */
export const RecipeText = memo(function RecipeText({
  linked: recipe,
  draws,
  toRename,
  aboveIngredients,
}: Props) {
  const today = useToday();
  const { uncounted, ...nutrition } = nutritionPerServing(recipe);
  const items = draws.map(({ item }) => item);
  const frozen = items.filter((item) => item.freezer === 'frozen').map(({ name }) => name);
  const pastEstimate = items.filter((item) => isPastDate(item, today)).map(({ name }) => name);

  return (
    <>
      <RecipeWarnings recipe={recipe} />
      <Text role="heading" aria-level={2} preset="recipeTitle">
        {recipe.title}
      </Text>
      <RecipeFacts recipe={recipe} />
      {frozen.length > 0 && <Banner tone="note" title={recipeWords.thawFirst(frozen)} />}
      {pastEstimate.length > 0 && <Banner tone="caution" title={recipeWords.checkFirst(pastEstimate)} />}
      <Section title={recipeWords.nutrition}>
        <NutritionPanel figures={nutrition} />
        {uncounted.length > 0 && (
          <Text preset="caption" colour="quiet">
            {recipeWords.uncounted(uncounted)}
          </Text>
        )}
      </Section>
      {aboveIngredients}
      <IngredientList title={recipeWords.have} ingredients={recipe.haveIngredients} items={items} />
      <IngredientList
        title={recipeWords.toAdd}
        ingredients={recipe.addIngredients}
        firstBasic={recipe.addIngredients.find(({ name }) => isCupboardBasic(name))}
      />
      <NamesToCheck title={recipeWords.mayHave} items={toRename} />
      <Text preset="caption" colour="quiet">
        {recipeWords.checkLabels}
      </Text>
      <Section title={recipeWords.steps}>
        {recipe.steps.map((step, index) => (
          <Card key={index} row style={styles.step}>
            <View style={disc(28, 'panel')}>
              <Text preset="label" colour="white" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text grow>{step}</Text>
          </Card>
        ))}
      </Section>
    </>
  );
});

export function RecipeFacts({ recipe }: { recipe: Recipe }) {
  return (
    <Row wrap>
      <FactPill icon="time-outline" label={recipeWords.minutes(recipe.minutes)} />
      <FactPill icon="people-outline" label={recipeWords.servings(recipe.servings)} />
      <FactPill icon="flame-outline" label={recipeWords.kcal(recipe.kcalPerServing)} />
    </Row>
  );
}

function IngredientList({
  title,
  ingredients,
  items = [],
  firstBasic,
}: {
  title: string;
  ingredients: Ingredient[];
  items?: FridgeItem[];
  firstBasic?: Ingredient;
}) {
  if (ingredients.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {ingredients.map((ingredient, index) => [
          ingredient === firstBasic && (
            <Text key="basics" preset="overline" colour="quiet">
              {recipeWords.basics}
            </Text>
          ),
          <Row key={index} gap="md">
            <FoodPicture picture={pictureOf(ingredient)} size={24} />
            <Spread grow>
              <Text>
                {recipeWords.ingredient(
                  ingredient.name,
                  items.find(({ id }) => id === ingredient.fridgeItemId)?.name,
                )}
              </Text>
              <Text preset="label" colour="body">
                {amountText(ingredient)}
              </Text>
            </Spread>
          </Row>,
        ])}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
