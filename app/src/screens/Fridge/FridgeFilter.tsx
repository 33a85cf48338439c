import type { Category } from '@zestover/core';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipChoice } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { categoryWords, fridgeWords } from '../../i18n/fridge';
import { space } from '../../styles/theme';

export interface Filter {
  search: string;
  category: Category | 'all';
}

interface Props {
  filter: Filter;
  categories: Category[];
  onChange(filter: Filter): void;
}

const isUnchanged = (before: Props, after: Props) =>
  before.filter === after.filter &&
  before.onChange === after.onChange &&
  before.categories.join() === after.categories.join();

export const FridgeFilter = memo(function FridgeFilter({ filter, categories, onChange }: Props) {
  return (
    <>
      <SearchField
        label={fridgeWords.search}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}
      >
        <ChipChoice
          wrap={false}
          label={fridgeWords.categories}
          options={['all', ...categories] as const}
          nameOf={(option) => (option === 'all' ? fridgeWords.all : categoryWords[option])}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
      </ScrollView>
    </>
  );
}, isUnchanged);

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.side },
  chips: { paddingHorizontal: space.side },
});
