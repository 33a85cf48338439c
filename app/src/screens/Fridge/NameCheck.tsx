import { isRecognised, needsPlainerName, plainFoodIn } from '@zestover/core';
import { Banner } from '../../components/Banner';
import { useUser } from '../../hooks/use-resource';
import { foodLabel } from '../../i18n/formats';
import { nameCheckWords } from '../../i18n/fridge';
import type { ItemForm } from './use-item-form';

/** Tells a cook with an allergy what a name needs before its food can go into recipes. */
export function NameCheck({ form: { original, values, choose } }: { form: ItemForm }) {
  const { preferences } = useUser();
  if (!original || original.leftoverOf || !needsPlainerName(original.name, preferences)) return null;
  if (isRecognised(values.name)) return <Banner tone="note" title={nameCheckWords.known} />;

  const food = plainFoodIn(values.name);
  return (
    <Banner
      tone="caution"
      title={nameCheckWords.unknown}
      actions={
        food && [{ label: nameCheckWords.itIs(food.name), onPress: () => choose('name', foodLabel(food)) }]
      }
    >
      {nameCheckWords.needed}
    </Banner>
  );
}
