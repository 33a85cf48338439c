import { zodResolver } from '@hookform/resolvers/zod';
import { completeShoppingItem, newShoppingItemSchema, readNamedAmount } from '@zestover/core';
import { memo } from 'react';
import { useForm } from 'react-hook-form';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/Field';
import { newId } from '../../device/new-id';
import { useAccount } from '../../hooks/contexts';
import { commonWords } from '../../i18n/common';
import { shoppingWords } from '../../i18n/plan';

const resolver = zodResolver(newShoppingItemSchema.pick({ name: true }));

export const AddToList = memo(function AddToList() {
  const account = useAccount();
  const form = useForm({ resolver, defaultValues: { name: '' }, reValidateMode: 'onSubmit' });

  const add = form.handleSubmit((typed) => {
    const { name, amount } = readNamedAmount(typed.name);
    account.edit('addToList', { row: completeShoppingItem({ id: newId(), name, ...amount }) });
    form.setValue('name', '');
  });

  return (
    <Card>
      <FormField
        control={form.control}
        name="name"
        label={shoppingWords.addField}
        placeholder={shoppingWords.example}
        submitBehavior="submit"
        onSubmitEditing={() => add()}
        beside={<IconButton look="mint" icon="add" label={commonWords.add} onPress={add} />}
      />
    </Card>
  );
});
