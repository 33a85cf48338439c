import { FlatList } from 'react-native';
import { KEPT_DISH_SCANS } from '../../api/dish-scans';
import { withRows } from '../../api/resource';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { useListBody } from '../../components/list-body';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/contexts';
import { useOlderPages } from '../../hooks/use-older-pages';
import { useResource } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { dishWords } from '../../i18n/scan';
import { useWaysToAdd } from '../Fridge/use-ways-to-add';
import { DishScanRow, IndicativeNotice } from './DishScanRow';

export function DishHistoryScreen() {
  const { api } = useAccount();
  const { dish } = useWaysToAdd();
  const { data: kept, ...loading } = useResource('dishScans');
  const older = useOlderPages((after) => api('listDishScans', { query: { limit: KEPT_DISH_SCANS, after } }));
  const scans = withRows(kept ?? [], older.rows);
  const mayHaveOlder = scans.length >= KEPT_DISH_SCANS && !older.isComplete;
  const scanDish = { label: dish.title, onPress: dish.onPress };

  return (
    <Screen
      title={dishWords.history}
      corner={scans.length > 0 && <IconButton look="mint" icon="camera" {...scanDish} />}
      actions={<IndicativeNotice />}
    >
      <FlatList
        {...useListBody()}
        data={scans}
        renderItem={({ item }) => <DishScanRow scan={item} />}
        ListEmptyComponent={
          kept ? (
            <EmptyState picture="green-salad" message={dishWords.empty} action={scanDish} />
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
