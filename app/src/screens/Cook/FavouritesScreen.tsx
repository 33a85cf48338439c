import { LIMITS } from '@zestover/core';
import { FlatList } from 'react-native';
import { withRows } from '../../api/resource';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { useListBody } from '../../components/list-body';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/contexts';
import { useOlderPages } from '../../hooks/use-older-pages';
import { useResource } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { cookWords } from '../../i18n/cook';
import type { ScreenProps } from '../../navigation/routes';
import { RecipeRow } from './RecipeRow';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>) {
  const { api } = useAccount();
  const { data: recipes, ...loading } = useResource('recipes');
  const older = useOlderPages((after) =>
    api('listRecipes', { query: { favourite: 'true', limit: LIMITS.pageSize, after } }),
  );
  const favourites = withRows(recipes ?? [], older.rows).filter((recipe) => recipe.favourite);
  const mayHaveOlder = favourites.length >= LIMITS.pageSize && !older.isComplete;

  return (
    <Screen title={cookWords.favourites}>
      <FlatList
        {...useListBody()}
        data={favourites}
        renderItem={({ item }) => <RecipeRow recipe={item} />}
        ListEmptyComponent={
          recipes ? (
            <EmptyState
              picture="red-heart"
              message={cookWords.noFavourites}
              action={{ label: cookWords.picker.title, onPress: () => navigation.navigate('Picker') }}
            />
          ) : (
            <NotLoaded {...loading} />
          )
        }
        ListFooterComponent={
          mayHaveOlder ? (
            <Button
              look="plain"
              label={commonWords.showOlder}
              busy={older.isReading}
              onPress={older.readMore}
            />
          ) : null
        }
      />
    </Screen>
  );
}
