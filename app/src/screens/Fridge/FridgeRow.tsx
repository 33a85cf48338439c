import type { FridgeItem } from '@zestover/core';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** The first picture waits for the catalogue's index to be built, and the fridge should show before that. */
function useLatePicture(item: FridgeItem) {
  return useDeferredValue(true, false) ? pictureOf(item) : undefined;
}

export const FridgeRow = memo(function FridgeRow({ item }: { item: FridgeItem }) {
  const { remove } = useFridgeActions();
  const picture = useLatePicture(item);
  const actions = REMOVALS.map((removal) => ({ ...removal, onPress: () => remove(item, removal.status) }));
  return (
    <WhileInFridge item={item}>
      <SwipeRow actions={actions} onPress={() => openItemSheet(item)}>
        {(press) => (
          <Card row testID="fridge-row" watermark={picture} style={styles.row} onPress={press}>
            <ItemSummary item={item} />
          </Card>
        )}
      </SwipeRow>
    </WhileInFridge>
  );
});

/** A row goes at once, and keeps its place until the list has time to close the gap. */
function WhileInFridge({ item, children }: { item: FridgeItem; children: ReactNode }) {
  const hasGone = useKnownPart('fridge', (items) => !items?.some(({ id }) => id === item.id));
  return (
    <View aria-hidden={hasGone} style={hasGone && styles.gone}>
      {children}
    </View>
  );
}

export function ItemSummary({ item }: { item: FridgeItem }) {
  const picture = useLatePicture(item);
  return (
    <>
      <FoodDisc picture={picture} />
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
  gone: { opacity: 0, pointerEvents: 'none' },
  // A long name leaves the badge in its place. Only large text sends it below.
  words: { flexGrow: 1, flexBasis: '52%' },
});
