import { useIsFocused } from '@react-navigation/native';
import { completeItem, fillAmount, foodKey, type DetectedIngredient } from '@zestover/core';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { pictureOf } from '../../components/FoodPicture';
import { FramedImage } from '../../components/FramedImage';
import { Body, Screen } from '../../components/Screen';
import { Sheet, SheetPage } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { whenOnline } from '../../hooks/use-online';
import { useKnown } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { pickerWords } from '../../i18n/cook';
import { amountText } from '../../i18n/formats';
import { detectionWords } from '../../i18n/scan';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { showToast } from '../../store/toast';
import { colours } from '../../styles/theme';
import { FoodSearch } from '../Cook/FoodSearch';
import { AmountFields } from '../Fridge/ItemFields';
import { foodsInFridge, useFridgeActions } from '../Fridge/use-fridge-actions';
import { useItemForm } from '../Fridge/use-item-form';

export function DetectionReviewScreen({ route, navigation }: ScreenProps<'DetectionReview'>) {
  const { reviews } = useAccount();
  const review = useStore(reviews, (all) => all.fridge);
  const there = foodsInFridge(useKnown('fridge'));
  const { addUnlessThere } = useFridgeActions();
  const [sheet, setSheet] = useState<{ food?: DetectedIngredient }>();
  // Saving ends the review, and so does cooking one of its recipes.
  const isOver = useIsFocused() && !review;
  useEffect(() => {
    if (isOver) navigation.popTo('Tabs', { screen: 'Fridge' });
  }, [isOver, navigation]);
  if (!review) return null;
  const { ingredients, removed } = review;

  function keep(food: DetectedIngredient) {
    const isOther = (name: string) => foodKey(name) !== foodKey(food.name);
    reviews.setState(({ fridge }) => ({
      fridge: fridge && {
        ...fridge,
        removed: fridge.removed.filter(isOther),
        ingredients: [
          ...new Set([...fridge.ingredients.map((kept) => (isOther(kept.name) ? kept : food)), food]),
        ],
      },
    }));
    setSheet(undefined);
  }

  function remove(food: DetectedIngredient) {
    reviews.setState({
      fridge: {
        ingredients: ingredients.filter((kept) => kept !== food),
        removed: [...removed, food.name],
      },
    });
    showToast(detectionWords.removed(food.name), () => keep(food));
  }

  function saveToFridge() {
    if (addUnlessThere(ingredients)) reviews.setState({ fridge: undefined });
  }

  const cook = () =>
    whenOnline(() => navigation.navigate('RecipeResults', { ingredients, without: removed }));

  return (
    <Screen
      title={detectionWords.title}
      actions={
        <>
          <Button
            grow
            look="plain"
            label={pickerWords.saveToFridge}
            disabled={ingredients.length === 0}
            onPress={saveToFridge}
          />
          <Button
            grow
            icon="flash"
            label={detectionWords.cook}
            disabled={ingredients.length === 0}
            onPress={cook}
          />
        </>
      }
    >
      <Body>
        <Card row>
          <FramedImage size="thumbnail" uri={route.params?.photoUri} placeholder="camera" />
          <Column grow>
            <Text preset="section">{detectionWords.found(ingredients.length)}</Text>
            <Text preset="small" colour="body">
              {detectionWords.hint}
            </Text>
          </Column>
        </Card>
        <Row wrap>
          {ingredients.map((food) => (
            <Row key={food.name} style={styles.pair}>
              <Chip
                picture={pictureOf(food)}
                icon="close"
                label={food.name}
                aria-label={commonWords.remove(food.name)}
                style={styles.name}
                onPress={() => remove(food)}
              >
                {there.has(foodKey(food.name)) && <Tag look="zest" label={detectionWords.inFridge} />}
              </Chip>
              <Chip
                label={amountText(food)}
                aria-label={detectionWords.changeAmount(food.name, amountText(food))}
                style={styles.amount}
                onPress={() => setSheet({ food })}
              />
            </Row>
          ))}
          <Chip look="dashed" icon="add" label={detectionWords.add} onPress={() => setSheet({})} />
        </Row>
      </Body>
      {sheet && (
        <Sheet label={sheet.food?.name ?? detectionWords.add} onClose={() => setSheet(undefined)}>
          {sheet.food ? (
            <AmountPage food={sheet.food} onSave={keep} />
          ) : (
            <SheetPage title={detectionWords.add}>
              <FoodSearch autoFocus onPick={(name) => keep({ name, ...fillAmount({ name }) })} />
            </SheetPage>
          )}
        </Sheet>
      )}
    </Screen>
  );
}

function AmountPage({ food, onSave }: { food: DetectedIngredient; onSave(food: DetectedIngredient): void }) {
  const form = useItemForm(completeItem({ ...food, id: food.name }, useToday()));
  const save = form.submitTo(({ name, quantity, unit }) => onSave({ name, quantity, unit }));
  return (
    <SheetPage
      title={food.name}
      hasUnsaved={form.isDirty}
      actions={<Button grow label={commonWords.save} onPress={save} />}
    >
      <AmountFields form={form} />
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 0, maxWidth: '100%', alignItems: 'stretch' },
  name: { flexShrink: 1, borderTopRightRadius: 0, borderBottomRightRadius: 0, borderRightWidth: 0 },
  amount: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0, backgroundColor: colours.mintWash },
});
