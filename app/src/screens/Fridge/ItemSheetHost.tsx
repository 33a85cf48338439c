import { handlingsFor, type FridgeItem, type Handling } from '@zestover/core';
import { useEffect, useState } from 'react';
import { ActionTiles } from '../../components/ActionTiles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet, SheetPage } from '../../components/Sheet';
import { useAccount } from '../../hooks/contexts';
import { commonWords } from '../../i18n/common';
import { capitalised } from '../../i18n/formats';
import { fridgeWords, itemWords } from '../../i18n/fridge';
import { useToday } from '../../store/clock';
import { closeItemSheet, useItemSheet } from '../../store/item-sheet';
import { ItemFields } from './ItemFields';
import { NewDatePage } from './NewDatePage';
import { PortionPage } from './PortionPage';
import { REMOVALS, useFridgeActions } from './use-fridge-actions';
import { useItemForm } from './use-item-form';

type NextPage = Handling['action'] | 'portion';

const HANDLING_ICONS = { opened: 'lock-open', frozen: 'snow', thawed: 'water' } as const;

export function ItemSheetHost() {
  const { isOpen, item } = useItemSheet();
  // The next account to sign in must not find this one's sheet open.
  useEffect(() => closeItemSheet, []);
  if (!isOpen) return null;
  return (
    <Sheet label={item ? itemWords.editTitle : itemWords.addTitle} onClose={closeItemSheet}>
      {item ? <EditItem item={item} /> : <AddItems />}
    </Sheet>
  );
}

function AddItems() {
  const [added, setAdded] = useState<string[]>([]);
  return (
    <AddItem key={added.length} lastAdded={added.at(-1)} onAdded={(name) => setAdded([...added, name])} />
  );
}

function AddItem({ lastAdded, onAdded }: { lastAdded?: string; onAdded(name: string): void }) {
  const form = useItemForm();
  const { add } = useFridgeActions();
  const [isFull, setFull] = useState(false);

  const addAnd = (next: (name: string) => void) =>
    form.submitTo((item) => {
      const name = capitalised(item.name);
      if (add([{ ...item, name }], fridgeWords.added(name))) next(name);
      else setFull(true);
    });

  return (
    <SheetPage
      title={itemWords.addTitle}
      hasUnsaved={form.isDirty}
      actions={
        <>
          <Button small look="link" label={itemWords.addAnother} onPress={addAnd(onAdded)} />
          <Button grow label={itemWords.addToFridge} onPress={addAnd(closeItemSheet)} />
        </>
      }
    >
      {isFull ? (
        <Banner tone="danger" title={fridgeWords.full} />
      ) : (
        lastAdded && <Banner tone="note" title={fridgeWords.added(lastAdded)} />
      )}
      <ItemFields form={form} autoFocus />
    </SheetPage>
  );
}

function EditItem({ item }: { item: FridgeItem }) {
  const account = useAccount();
  const today = useToday();
  const form = useItemForm(item);
  const { remove } = useFridgeActions();
  const [next, setNext] = useState<{ saved: FridgeItem; action: NextPage }>();

  // Every action keeps what was typed first.
  const saveAnd = (action: (saved: FridgeItem) => void) =>
    form.submitTo((saved, change) => {
      if (form.isDirty) account.edit('changeItem', { item, change });
      action(saved);
    });

  if (next?.action === 'portion') return <PortionPage item={next.saved} onDone={closeItemSheet} />;
  const handling = next && handlingsFor(next.saved, today).find(({ action }) => action === next.action);
  if (next && handling) {
    const { action, change } = handling;
    return (
      <NewDatePage
        item={next.saved}
        title={fridgeWords.states[action]}
        hint={itemWords.proposals[action]}
        change={change}
        onDone={closeItemSheet}
      />
    );
  }

  const turnTo = (action: NextPage) => saveAnd((saved) => setNext({ saved, action }));
  const removals = REMOVALS.map((removal) => ({
    ...removal,
    onPress: saveAnd((saved) => {
      remove(saved, removal.status);
      closeItemSheet();
    }),
  }));
  const handlings = handlingsFor({ ...item, expiresOn: form.values.expiresOn }, today).map(({ action }) => ({
    label: fridgeWords.states[action],
    icon: HANDLING_ICONS[action],
    onPress: turnTo(action),
  }));

  return (
    <SheetPage
      title={itemWords.editTitle}
      hasUnsaved={form.isDirty}
      actions={<Button grow label={commonWords.save} onPress={saveAnd(closeItemSheet)} />}
    >
      <ActionTiles onWhite actions={removals} />
      <ActionTiles
        onWhite
        actions={[{ label: itemWords.usePart, icon: 'pie-chart', onPress: turnTo('portion') }, ...handlings]}
      />
      <ItemFields form={form} />
    </SheetPage>
  );
}
