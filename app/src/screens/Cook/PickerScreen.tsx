import { foodKey, LIMITS, type FridgeItem, type ListedIngredient } from '@zestover/core';
import { memo, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FoodDisc, pictureOf } from '../../components/FoodPicture';
import { Icon } from '../../components/Icon';
import { useListBody } from '../../components/list-body';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row, Spread } from '../../components/Stack';
import { ExpiryBadge } from '../../components/Tag';
import { Text } from '../../components/Text';
import { whenOnline } from '../../hooks/use-online';
import { useResource } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { cookWords, pickerWords } from '../../i18n/cook';
import { amountText } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';
import { foodsInFridge, useFridgeActions } from '../Fridge/use-fridge-actions';
import { FoodSearch } from './FoodSearch';

const keyOf = ({ name, fridgeItemId }: ListedIngredient) => fridgeItemId ?? name;

export function PickerScreen({ route, navigation }: ScreenProps<'Picker'>) {
  const { data: fridge, ...loading } = useResource('fridge');
  const items = fridge ?? [];
  const { addUnlessThere } = useFridgeActions();
  const [chosen, setChosen] = useState(route.params?.chosen ?? []);
  const chosenKeys = new Set(chosen.map(keyOf));
  const searched = chosen.filter(({ fridgeItemId }) => !fridgeItemId);
  const there = foodsInFridge(searched.length > 0 ? items : []);

  const toggle = useCallback((ingredient: ListedIngredient) => {
    setChosen((before) => {
      const others = before.filter((other) => keyOf(other) !== keyOf(ingredient));
      return others.length < before.length ? others : [...before, ingredient];
    });
  }, []);

  function findRecipes() {
    if (chosen.length > LIMITS.ingredientsPerRequest)
      showToast(pickerWords.tooMany(LIMITS.ingredientsPerRequest));
    else whenOnline(() => navigation.navigate('RecipeResults', { ingredients: chosen }));
  }

  return (
    <Screen
      title={cookWords.picker.title}
      actions={
        <Button
          grow
          icon="flash"
          label={pickerWords.cook(chosen.length)}
          disabled={chosen.length === 0}
          onPress={findRecipes}
        />
      }
    >
      <FlatList
        {...useListBody()}
        data={items}
        numColumns={2}
        columnWrapperStyle={styles.pair}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        renderItem={({ item }) => (
          <FridgeTile item={item} isChosen={chosenKeys.has(item.id)} onToggle={toggle} />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <FoodSearch onPick={(name) => chosenKeys.has(name) || toggle({ name })} />
            {searched.length > 0 && (
              <Row wrap>
                {searched.map((ingredient) => (
                  <Chip
                    key={ingredient.name}
                    look="mint"
                    icon="close"
                    picture={pictureOf(ingredient)}
                    label={ingredient.name}
                    aria-label={commonWords.remove(ingredient.name)}
                    onPress={() => toggle(ingredient)}
                  />
                ))}
                {searched.some(({ name }) => !there.has(foodKey(name))) && (
                  <Button
                    small
                    look="link"
                    label={pickerWords.saveToFridge}
                    onPress={() => addUnlessThere(searched.map(({ name }) => ({ name })))}
                  />
                )}
              </Row>
            )}
            {items.length > 0 && <Section title={pickerWords.fromFridge} />}
          </Column>
        }
        ListEmptyComponent={
          fridge ? (
            <EmptyState picture="magnifying-glass-tilted-left" message={pickerWords.emptyFridge} />
          ) : (
            <NotLoaded {...loading} />
          )
        }
      />
    </Screen>
  );
}

interface TileProps {
  item: FridgeItem;
  isChosen: boolean;
  onToggle(ingredient: ListedIngredient): void;
}

const FridgeTile = memo(function FridgeTile({ item, isChosen, onToggle }: TileProps) {
  const picture = pictureOf(item);
  return (
    <Card
      role="checkbox"
      aria-checked={isChosen}
      watermark={picture}
      style={styles.tile}
      onPress={() => onToggle({ name: item.name, fridgeItemId: item.id })}
    >
      <Spread>
        <FoodDisc picture={picture} size={40} />
        <ExpiryBadge expiresOn={item.expiresOn} />
      </Spread>
      <Column>
        <Text preset="name" numberOfLines={2}>
          {item.name}
        </Text>
        <Row>
          <Text preset="small" colour="body" grow>
            {amountText(item)}
          </Text>
          {isChosen && <Icon name="checkmark-circle" size={18} colour="mintText" />}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between' },
  tile: { width: '48.2%', padding: 10, justifyContent: 'space-between' },
});
