import { zodResolver } from '@hookform/resolvers/zod';
import {
  categoryField,
  changeItem,
  completeItem,
  dayField,
  findFood,
  gramsField,
  nameField,
  priceField,
  quantityField,
  readNamedAmount,
  typedNumber,
  unitField,
  type FridgeItem,
} from '@zestover/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useToday } from '../../store/clock';

const itemFormSchema = z.object({
  name: nameField,
  quantity: typedNumber(quantityField),
  unit: unitField,
  weightGrams: typedNumber(gramsField),
  category: categoryField,
  expiresOn: dayField,
  pricePaidEur: typedNumber(priceField.nullable()),
});
type Typed = z.input<typeof itemFormSchema>;
type FieldName = keyof Typed;
type HandSet = Partial<z.output<typeof itemFormSchema>>;

function asTyped({
  name,
  quantity,
  unit,
  weightGrams,
  category,
  expiresOn,
  pricePaidEur,
}: FridgeItem): Typed {
  return {
    name,
    unit,
    category,
    expiresOn,
    quantity: String(quantity),
    weightGrams: String(weightGrams),
    pricePaidEur: pricePaidEur?.toFixed(2) ?? '',
  };
}

/** A form in which every field that the cook has not set by hand follows from those that they have. */
export function useItemForm(original?: FridgeItem) {
  const today = useToday();
  const [setByHand] = useState(() => new Set<FieldName>());

  function itemWith(change: HandSet): FridgeItem {
    if (original) return changeItem(original, change, new Date());
    const { name, amount } = readNamedAmount(change.name ?? '');
    return completeItem({ ...amount, ...change, id: '', name }, today);
  }

  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: asTyped(itemWith({})) });

  function readChange(): HandSet {
    const readings = [...setByHand].map(
      (field) => [field, itemFormSchema.shape[field].safeParse(form.getValues(field))] as const,
    );
    const change: HandSet = Object.fromEntries(
      readings.flatMap(([field, { success, data }]) => (success ? [[field, data]] : [])),
    );
    const food = change.name ? findFood(change.name) : undefined;
    const isAnotherFood = original && !original.leftoverOf && food && food !== findFood(original.name);
    return isAnotherFood ? { category: food.category, ...change } : change;
  }

  function follow(field: FieldName) {
    setByHand.add(field);
    // A quantity means nothing apart from the unit that stood beside it.
    if (field === 'quantity' && form.getValues('name')) setByHand.add('unit');
    if (field === 'unit' && original) setByHand.add('quantity');
    if (field === 'quantity' || field === 'unit') setByHand.delete('weightGrams');
    const typed = asTyped(itemWith(readChange()));
    for (const other of Object.keys(typed) as FieldName[]) {
      if (!setByHand.has(other)) form.setValue(other, typed[other]);
    }
  }

  return {
    original,
    control: form.control,
    values: form.watch(),
    isDirty: form.formState.isDirty,
    isEstimate: !setByHand.has('expiresOn') && original?.expirySource !== 'user',
    follow,
    choose(field: FieldName, value: Typed[FieldName]) {
      form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
      follow(field);
    },
    submitTo: (save: (item: FridgeItem, change: HandSet) => void) =>
      form.handleSubmit(() => save(itemWith(readChange()), readChange())),
  };
}

export type ItemForm = ReturnType<typeof useItemForm>;
