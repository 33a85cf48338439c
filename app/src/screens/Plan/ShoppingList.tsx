import { AISLES, type ShoppingItem } from '@zestover/core';
import { memo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { JoinedCell, useListBody } from '../../components/list-body';
import { NotLoaded } from '../../components/NotLoaded';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { usePullToReload, useUser, type Loading } from '../../hooks/use-resource';
import { paywallWords } from '../../i18n/membership';
import { shoppingWords, weekWords } from '../../i18n/plan';
import { useRoutes } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { AddToList } from './AddToList';
import { ShoppingRow } from './ShoppingRow';

export function byAisle(rows: ShoppingItem[]) {
  return AISLES.map((aisle) => ({
    key: aisle,
    title: shoppingWords.aisles[aisle],
    data: rows.filter((row) => row.aisle === aisle),
  })).filter(({ data }) => data.length > 0);
}

type Props = Loading<ShoppingItem[]>;

/** Each row follows its own data, so the list is drawn again only when rows come, go or move. */
function hasSameLayout(before: Props, after: Props): boolean {
  const layoutOf = ({ data, problem }: Props) => data?.map(({ id, aisle }) => id + aisle).join() ?? problem;
  return layoutOf(before) === layoutOf(after);
}

export const ShoppingList = memo(function ShoppingList({ data: rows, ...loading }: Props) {
  const routes = useRoutes();
  const { subscription } = useUser();

  const empty = subscription
    ? {
        message: shoppingWords.empty,
        action: { label: weekWords.title, onPress: () => routes.popTo('Week') },
      }
    : {
        message: shoppingWords.locked,
        action: {
          label: paywallWords.seePlans,
          onPress: () => routes.navigate('Paywall', { reason: 'shopping' }),
        },
      };

  return (
    <SectionList
      {...useListBody()}
      {...usePullToReload(loading.reload)}
      CellRendererComponent={JoinedCell}
      ListHeaderComponentStyle={null}
      sections={byAisle(rows ?? [])}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      maxToRenderPerBatch={5}
      renderSectionHeader={({ section }) => (
        <Column style={styles.aisle}>
          <Section title={section.title} />
        </Column>
      )}
      renderItem={({ item, index, section }) => (
        <ShoppingRow id={item.id} isFirst={index === 0} isLast={index === section.data.length - 1} />
      )}
      ListHeaderComponent={
        <Column gap="md">
          {subscription && <AddToList />}
          <SyncStatus />
        </Column>
      }
      ListEmptyComponent={
        rows ? <EmptyState picture="shopping-cart" {...empty} /> : <NotLoaded {...loading} />
      }
    />
  );
}, hasSameLayout);

const styles = StyleSheet.create({
  aisle: { paddingVertical: space.md },
});
