import { unpackedItems, type ShoppingItem } from '@zestover/core';
import { memo } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAccount, useDevice } from '../../hooks/contexts';
import { useSettledResource, type Loading } from '../../hooks/use-resource';
import { capitalised } from '../../i18n/formats';
import { fridgeWords } from '../../i18n/fridge';
import { shoppingWords } from '../../i18n/plan';
import { useToday } from '../../store/clock';
import { showToast } from '../../store/toast';
import { byAisle, ShoppingList } from './ShoppingList';

function asText(rows: ShoppingItem[]): string {
  const line = (row: ShoppingItem) => `- ${capitalised(row.name)}, ${shoppingWords.amount(row)}`;
  return byAisle(rows)
    .map(({ title, data }) => [title, ...data.map(line)].join('\n'))
    .join('\n\n');
}

function byTick(rows: ShoppingItem[] = []) {
  return { bought: rows.filter((row) => row.bought), toBuy: rows.filter((row) => !row.bought) };
}

export function ShoppingScreen() {
  return <ShoppingPage {...useSettledResource('shopping')} />;
}

const ShoppingPage = memo(function ShoppingPage(list: Loading<ShoppingItem[]>) {
  const account = useAccount();
  const { share, crashReports } = useDevice();
  const today = useToday();
  const { bought, toBuy } = byTick(list.data);

  function unpack() {
    const { bought } = byTick(account.view('shopping'));
    account.edit('unpackShopping', { bought, addedOn: today });
    showToast(fridgeWords.addedMany(unpackedItems(bought, today).length));
  }

  return (
    <Screen
      title={shoppingWords.title}
      corner={
        toBuy.length > 0 && (
          <IconButton
            icon="share-outline"
            label={shoppingWords.share}
            onPress={() => share(asText(byTick(account.view('shopping')).toBuy)).catch(crashReports.report)}
          />
        )
      }
      actions={
        Boolean(list.data?.length) && (
          <Button
            grow
            label={shoppingWords.unpack(bought.length)}
            disabled={bought.length === 0}
            onPress={unpack}
          />
        )
      }
    >
      <ShoppingList {...list} />
    </Screen>
  );
});
