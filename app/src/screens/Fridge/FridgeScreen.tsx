import { CATEGORIES, matchesSearch, type FridgeItem } from '@zestover/core';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useListBody } from '../../components/list-body';
import { NotLoaded } from '../../components/NotLoaded';
import { Page } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { usePullToReload, useSettledResource, type Loading } from '../../hooks/use-resource';
import { fridgeWords } from '../../i18n/fridge';
import { FridgeFilter, type Filter } from './FridgeFilter';
import { FridgeHeader } from './FridgeHeader';
import { FridgeRow } from './FridgeRow';

const EVERYTHING: Filter = { search: '', category: 'all' };

const drawRow = ({ item }: { item: FridgeItem }) => <FridgeRow item={item} />;

export function FridgeScreen() {
  return <FridgeList {...useSettledResource('fridge')} />;
}

const FridgeList = memo(function FridgeList({ data: items, ...loading }: Loading<FridgeItem[]>) {
  const [filter, setFilter] = useState(EVERYTHING);
  const { search, category } = useDeferredValue(filter);

  const shown = useMemo(
    () =>
      items?.filter(
        (item) =>
          (category === 'all' || item.category === category) && (!search || matchesSearch(item.name, search)),
      ),
    [items, search, category],
  );
  const stocked = CATEGORIES.filter(
    (option) => option === filter.category || items?.some((item) => item.category === option),
  );

  return (
    <Page>
      <FlatList
        {...useListBody()}
        {...usePullToReload(loading.reload)}
        data={shown}
        renderItem={drawRow}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        ListHeaderComponent={
          <Column gap="md">
            <FridgeHeader items={items} />
            {Boolean(items?.length) && (
              <FridgeFilter filter={filter} categories={stocked} onChange={setFilter} />
            )}
          </Column>
        }
        ListEmptyComponent={
          !items ? (
            <NotLoaded {...loading} />
          ) : items.length === 0 ? (
            <EmptyState picture="shopping-bags" message={fridgeWords.empty} />
          ) : (
            <EmptyState
              picture="magnifying-glass-tilted-left"
              message={fridgeWords.noMatch}
              action={{ label: fridgeWords.showAll, onPress: () => setFilter(EVERYTHING) }}
            />
          )
        }
      />
    </Page>
  );
});
