import { CATEGORIES, readNamedAmount, searchFoods, UNITS } from '@zestover/core';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip, ChipChoice } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { FormField, Labelled } from '../../components/Field';
import { Row } from '../../components/Stack';
import { foodLabel } from '../../i18n/formats';
import { categoryWords, itemWords } from '../../i18n/fridge';
import { NameCheck } from './NameCheck';
import type { ItemForm } from './use-item-form';

export function ItemFields({ form, autoFocus }: { form: ItemForm; autoFocus?: boolean }) {
  const { control, values, follow, choose } = form;
  const dateHint =
    values.category === 'meat' || values.category === 'fish'
      ? itemWords.packDateHint
      : itemWords.estimateHint;
  const numberField = (name: 'weightGrams' | 'pricePaidEur') =>
    ({ control, name, grow: true, inputMode: 'decimal', onChangeText: () => follow(name) }) as const;

  return (
    <>
      <NameField form={form} autoFocus={autoFocus} />
      <NameCheck form={form} />
      <AmountFields form={form} />
      <DateField
        label={itemWords.expiry}
        hint={form.isEstimate ? dateHint : undefined}
        day={values.expiresOn}
        onChange={(day) => choose('expiresOn', day)}
      />
      <Row gap="md">
        <FormField
          {...numberField('pricePaidEur')}
          label={itemWords.price}
          placeholder={itemWords.optional}
        />
        {values.unit === 'pcs' && <FormField {...numberField('weightGrams')} label={itemWords.weight} />}
      </Row>
      <Labelled label={itemWords.category}>
        <ChipChoice
          label={itemWords.category}
          options={CATEGORIES}
          nameOf={(category) => categoryWords[category]}
          value={values.category}
          onChange={(category) => choose('category', category)}
        />
      </Labelled>
    </>
  );
}

export function AmountFields({ form: { control, values, follow, choose } }: { form: ItemForm }) {
  return (
    <>
      <FormField
        control={control}
        name="quantity"
        label={itemWords.quantity}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={() => follow('quantity')}
      />
      <ChipChoice
        label={itemWords.unit}
        options={UNITS}
        nameOf={itemWords.unitName}
        value={values.unit}
        onChange={(unit) => choose('unit', unit)}
      />
    </>
  );
}

function NameField({
  form: { control, values, follow, choose },
  autoFocus,
}: {
  form: ItemForm;
  autoFocus?: boolean;
}) {
  const [isTyping, setTyping] = useState(false);
  const { name } = readNamedAmount(values.name);
  const suggestions = isTyping ? searchFoods(name) : [];

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={itemWords.name}
        placeholder={itemWords.nameExample}
        autoFocus={autoFocus}
        onChangeText={() => {
          setTyping(true);
          follow('name');
        }}
      />
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Row>
            {suggestions.map((food) => (
              <Chip
                key={food.id}
                picture={food.picture}
                label={foodLabel(food)}
                onPress={() => {
                  setTyping(false);
                  choose('name', values.name.trim().replace(/\s+/g, ' ').replace(name, foodLabel(food)));
                }}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </>
  );
}
