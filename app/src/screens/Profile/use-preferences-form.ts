import { zodResolver } from '@hookform/resolvers/zod';
import { preferenceChange, preferencesSchema } from '@zestover/core';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '../../hooks/contexts';
import { useUser } from '../../hooks/use-resource';

const NOTHING_TYPED = { allergies: '', intolerances: '', dislikes: '' };
export type OwnTermList = keyof typeof NOTHING_TYPED;

const formSchema = preferencesSchema.extend({
  typed: z.object({ allergies: z.string(), intolerances: z.string(), dislikes: z.string() }),
});
export type PreferencesControl = Control<z.infer<typeof formSchema>>;

/** "Kiwi, celery" is two terms. */
export function withTyped(terms: string[], typed: string): string[] {
  const added = typed.split(/[,;]/).map((term) => term.trim().toLowerCase());
  return [...new Set([...terms, ...added.filter(Boolean)])];
}

export function usePreferencesForm() {
  const account = useAccount();
  // A sync while the form is open must not make another phone's new allergy look removed here.
  const [before] = useState(useUser().preferences);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...before, typed: NOTHING_TYPED },
  });

  // An allergy that was typed but never added with the plus still counts.
  const save = handleSubmit(({ typed, ...chosen }) => {
    const after = {
      ...chosen,
      allergies: withTyped(chosen.allergies, typed.allergies),
      intolerances: withTyped(chosen.intolerances, typed.intolerances),
      dislikes: withTyped(chosen.dislikes, typed.dislikes),
    };
    account.edit('changeUser', { ...preferenceChange(before, after), onboarded: true });
  });

  return { control, save, isDirty: formState.isDirty, isSaved: formState.isSubmitSuccessful };
}
