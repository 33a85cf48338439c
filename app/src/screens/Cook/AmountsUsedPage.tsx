import { zodResolver } from '@hookform/resolvers/zod';
import { gramsOfItem, inKitchenUnit, roundTo, typedNumber } from '@zestover/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { SheetPage } from '../../components/Sheet';
import { cookedWords } from '../../i18n/cook';
import { amountText } from '../../i18n/formats';
import { itemWords } from '../../i18n/fridge';
import type { Draw } from './use-recipe';

export function AmountsUsedPage(props: { draws: Draw[]; onCook(used: Draw[]): void }) {
  // A sync must not move the fields while the cook types.
  const [draws] = useState(() =>
    props.draws.map(({ item, grams }) => ({ item: inKitchenUnit(item, grams), grams })),
  );
  const forEachItem = <Value,>(valueOf: (draw: Draw) => Value) =>
    Object.fromEntries(draws.map((draw) => [draw.item.id, valueOf(draw)]));

  const form = useForm({
    resolver: zodResolver(
      z.object(
        forEachItem(({ item }) =>
          typedNumber(z.number().max(item.quantity, itemWords.onlyHave(amountText(item)))),
        ),
      ),
    ),
    defaultValues: forEachItem(({ item, grams }) =>
      String(Math.min(item.quantity, roundTo((item.quantity * grams) / item.weightGrams, 2))),
    ),
  });
  const cook = form.handleSubmit((used) =>
    props.onCook(draws.map(({ item }) => ({ item, grams: gramsOfItem(item, used[item.id] ?? 0) }))),
  );

  return (
    <SheetPage
      title={cookedWords.adjustTitle}
      hasUnsaved={form.formState.isDirty}
      actions={<Button grow label={cookedWords.cooked} onPress={cook} />}
    >
      {draws.map(({ item }) => (
        <FormField
          key={item.id}
          control={form.control}
          name={item.id}
          label={itemWords.amountOf(item)}
          hint={itemWords.inFridge(amountText(item))}
          inputMode="decimal"
          selectTextOnFocus
        />
      ))}
    </SheetPage>
  );
}
