import type { FridgeItem } from '@zestover/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { FoodDisc, pictureOf } from '../../components/FoodPicture';
import { Column, Spread } from '../../components/Stack';
import { SwipeRow } from '../../components/SwipeRow';
import { ExpiryBadge } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useKnownPart } from '../../hooks/use-resource';
import { fridgeWords } from '../../i18n/fridge';
import { openItemSheet } from '../../store/item-sheet';
import { corners, space } from '../../styles/theme';
import { REMOVALS, useFridgeActions } from './use-fridge-actions';

export const FridgeRow = memo(function FridgeRow({ item }: { item: FridgeItem }) {
  const { remove } = useFridgeActions();
  const isInFridge = useKnownPart('fridge', (items) => items?.some(({ id }) => id === item.id));
  if (!isInFridge) return null;
  const actions = REMOVALS.map((removal) => ({ ...removal, onPress: () => remove(item, removal.status) }));
  return (
    <SwipeRow actions={actions} onPress={() => openItemSheet(item)}>
      {(press) => (
        <Card row testID="fridge-row" watermark={pictureOf(item)} style={styles.row} onPress={press}>
          <ItemSummary item={item} />
        </Card>
      )}
    </SwipeRow>
  );
});

export function ItemSummary({ item }: { item: FridgeItem }) {
  return (
    <>
      <FoodDisc picture={pictureOf(item)} />
      <Spread grow>
        <Column style={styles.words}>
          <Text preset="name" numberOfLines={2}>
            {item.name}
          </Text>
          <Text preset="small" colour="body">
            {fridgeWords.itemFacts(item)}
          </Text>
        </Column>
        <ExpiryBadge expiresOn={item.expiresOn} />
      </Spread>
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: corners.row, padding: space.md, paddingRight: space.lg },
  // A long name leaves the badge in its place. Only large text sends it below.
  words: { flexGrow: 1, flexBasis: '52%' },
});
