import { zodResolver } from '@hookform/resolvers/zod';
import {
  findFood,
  gramsOfItem,
  inKitchenUnit,
  quantityField,
  roundTo,
  typedNumber,
  type FridgeItem,
  type Portion,
} from '@zestover/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/Field';
import { SheetPage } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { amountText } from '../../i18n/formats';
import { fridgeWords, itemWords } from '../../i18n/fridge';
import { showToast } from '../../store/toast';
import { useFridgeActions } from './use-fridge-actions';

/** Nobody takes out one almond. */
const LIGHTEST_HELPING_GRAMS = 50;

/** One pot of four, or one banana of a weighed bunch. */
function onePieceOf({ name, quantity, unit, weightGrams, leftoverOf }: FridgeItem) {
  const food = leftoverOf ? undefined : findFood(name);
  const isCounted = food?.plural && food.aisle === 'produce' && food.pieceGrams >= LIGHTEST_HELPING_GRAMS;
  const one =
    unit === 'pcs'
      ? { label: itemWords.one, share: 1 / quantity }
      : isCounted && { label: `${itemWords.one} ${food.name}`, share: food.pieceGrams / weightGrams };
  return one && one.share < 1 ? one : undefined;
}

export function PortionPage({ item: stored, onDone }: { item: FridgeItem; onDone(): void }) {
  const item = inKitchenUnit(stored);
  const one = onePieceOf(item);
  const shares = one ? [one, ...itemWords.shares] : itemWords.shares;
  const { takePortion } = useFridgeActions();
  const shareText = (share: number) => String(roundTo(item.quantity * share, 2));
  const atMostAll = quantityField.max(item.quantity, itemWords.onlyHave(amountText(item)));
  const form = useForm({
    resolver: zodResolver(z.object({ quantity: typedNumber(atMostAll) })),
    defaultValues: { quantity: shareText(one?.share ?? 0.5) },
  });

  const take = (status: Portion['status']) =>
    form.handleSubmit(({ quantity }) => {
      takePortion(stored, { status, grams: gramsOfItem(item, quantity) });
      showToast(fridgeWords.removed[status](itemWords.partOf(amountText({ ...item, quantity }), item.name)));
      onDone();
    });

  return (
    <SheetPage
      title={itemWords.partTitle}
      actions={
        <>
          <Button grow look="plain" label={fridgeWords.removals.wasted} onPress={take('wasted')} />
          <Button grow label={fridgeWords.removals.eaten} onPress={take('eaten')} />
        </>
      }
    >
      <FormField
        control={form.control}
        name="quantity"
        label={itemWords.amountOf(item)}
        hint={itemWords.inFridge(amountText(item))}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Row wrap>
        {shares.map(({ label, share }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => form.setValue('quantity', shareText(share), { shouldValidate: true })}
          />
        ))}
      </Row>
    </SheetPage>
  );
}
