import type { FridgeItem, Handling } from '@zestover/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { SheetPage } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { itemWords } from '../../i18n/fridge';
import { showToast } from '../../store/toast';

interface Props {
  item: FridgeItem;
  title: string;
  hint: string;
  change: Handling['change'];
  onDone(): void;
}

/** Proposes a new date for an item, for the cook to accept or change. */
export function NewDatePage({ item, title, hint, change, onDone }: Props) {
  const account = useAccount();
  const [expiresOn, setExpiresOn] = useState(change.expiresOn);

  function accept() {
    account.edit('changeItem', { item, change: { ...change, expiresOn } });
    showToast(itemWords.redated(item.name, expiresOn));
    onDone();
  }

  return (
    <SheetPage
      title={`${title}: ${item.name}`}
      actions={<Button grow label={itemWords.acceptDate} onPress={accept} />}
    >
      <Text colour="body">{hint}</Text>
      <DateField label={itemWords.expiry} day={expiresOn} onChange={setExpiresOn} />
    </SheetPage>
  );
}
