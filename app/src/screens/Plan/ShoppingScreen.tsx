import { AISLES, unpackedItems, type ShoppingItem } from '@zestover/core';
import { SectionList, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen, useScrollingBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { useAccount, useDevice } from '../../hooks/contexts';
import { usePullToReload, useResource, useUser } from '../../hooks/use-resource';
import { capitalised } from '../../i18n/formats';
import { fridgeWords } from '../../i18n/fridge';
import { paywallWords } from '../../i18n/membership';
import { shoppingWords, weekWords } from '../../i18n/plan';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { showToast } from '../../store/toast';
import { space } from '../../styles/theme';
import { AddToList } from './AddToList';
import { ShoppingRow } from './ShoppingRow';

function byAisle(rows: ShoppingItem[]) {
  return AISLES.map((aisle) => ({
    key: aisle,
    title: shoppingWords.aisles[aisle],
    data: rows.filter((row) => row.aisle === aisle),
  })).filter(({ data }) => data.length > 0);
}

function asText(rows: ShoppingItem[]): string {
  const line = (row: ShoppingItem) => `- ${capitalised(row.name)}, ${shoppingWords.amount(row)}`;
  return byAisle(rows)
    .map(({ title, data }) => [title, ...data.map(line)].join('\n'))
    .join('\n\n');
}

export function ShoppingScreen({ navigation }: ScreenProps<'Shopping'>) {
  const account = useAccount();
  const { share, crashReports } = useDevice();
  const { subscription } = useUser();
  const today = useToday();
  const { data: rows, ...loading } = useResource('shopping');
  const { contentContainerStyle, ...scrolling } = useScrollingBody();
  const bought = rows?.filter((row) => row.bought) ?? [];
  const toBuy = rows?.filter((row) => !row.bought) ?? [];

  function unpack() {
    account.edit('unpackShopping', { bought, addedOn: today });
    showToast(fridgeWords.addedMany(unpackedItems(bought, today).length));
  }

  const empty = subscription
    ? {
        message: shoppingWords.empty,
        action: { label: weekWords.title, onPress: () => navigation.popTo('Week') },
      }
    : {
        message: shoppingWords.locked,
        action: {
          label: paywallWords.seePlans,
          onPress: () => navigation.navigate('Paywall', { reason: 'shopping' }),
        },
      };

  return (
    <Screen
      title={shoppingWords.title}
      corner={
        toBuy.length > 0 && (
          <IconButton
            icon="share-outline"
            label={shoppingWords.share}
            onPress={() => share(asText(toBuy)).catch(crashReports.report)}
          />
        )
      }
      actions={
        bought.length > 0 && <Button grow label={shoppingWords.unpack(bought.length)} onPress={unpack} />
      }
    >
      <SectionList
        {...scrolling}
        {...usePullToReload(loading.reload)}
        contentContainerStyle={[contentContainerStyle, styles.joined]}
        sections={byAisle(rows ?? [])}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        windowSize={5}
        renderSectionHeader={({ section }) => (
          <Column style={styles.aisle}>
            <Section title={section.title} />
          </Column>
        )}
        renderItem={({ item, index, section }) => (
          <ShoppingRow row={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  joined: { gap: 0 },
  aisle: { paddingVertical: space.md },
});
