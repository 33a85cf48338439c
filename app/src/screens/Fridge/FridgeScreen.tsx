import { CATEGORIES, matchesSearch, type Category, type FridgeItem } from '@zestover/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { ChipChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Page, useScrollingBody } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import { usePullToReload, useResource } from '../../hooks/use-resource';
import { categoryWords, fridgeWords } from '../../i18n/fridge';
import { space } from '../../styles/theme';
import { FridgeHeader } from './FridgeHeader';
import { FridgeRow } from './FridgeRow';

const EVERYTHING = { search: '', category: 'all' as Category | 'all' };

const drawRow = ({ item }: { item: FridgeItem }) => <FridgeRow item={item} />;

export function FridgeScreen() {
  const { data: items, ...loading } = useResource('fridge');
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
        {...useScrollingBody()}
        {...usePullToReload(loading.reload)}
        data={shown}
        renderItem={drawRow}
        initialNumToRender={7}
        windowSize={5}
        ListHeaderComponent={
          <Column gap="md">
            <FridgeHeader />
            {Boolean(items?.length) && (
              <>
                <SearchField
                  label={fridgeWords.search}
                  value={filter.search}
                  onChangeText={(text) => setFilter({ ...filter, search: text })}
                />
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  keyboardShouldPersistTaps="handled"
                  style={{ marginHorizontal: -space.side }}
                  contentContainerStyle={{ paddingHorizontal: space.side }}
                >
                  <ChipChoice
                    wrap={false}
                    label={fridgeWords.categories}
                    options={['all', ...stocked] as const}
                    nameOf={(option) => (option === 'all' ? fridgeWords.all : categoryWords[option])}
                    value={filter.category}
                    onChange={(option) => setFilter({ ...filter, category: option })}
                  />
                </ScrollView>
              </>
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
}
