import { ALLERGENS, DIETS, GOALS, INTOLERANCES, LIMITS, type TermList } from '@zestover/core';
import { useController } from 'react-hook-form';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipChoice, ToggleChip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { preferenceWords, restrictionName } from '../../i18n/account';
import { withTyped, type OwnTermList, type PreferencesControl } from './use-preferences-form';

interface Props {
  control: PreferencesControl;
}

export function DietFields({ control }: Props) {
  return <TermChips control={control} list="diets" options={DIETS} />;
}

export function AllergyFields({ control }: Props) {
  return (
    <>
      <TermChips control={control} list="allergies" options={ALLERGENS} look="red" />
      <OwnTermField control={control} list="allergies" />
      <TermChips control={control} list="intolerances" options={INTOLERANCES} look="red" />
      <OwnTermField control={control} list="intolerances" />
    </>
  );
}

export function TasteFields({ control }: Props) {
  const goal = useController({ control, name: 'goal' }).field;
  const servings = useController({ control, name: 'servings' }).field;
  return (
    <>
      <Section title={preferenceWords.goal}>
        <ChipChoice
          label={preferenceWords.goal}
          options={GOALS}
          nameOf={(option) => preferenceWords.goals[option]}
          value={goal.value}
          onChange={goal.onChange}
        />
      </Section>
      <Section title={preferenceWords.household}>
        <Card>
          <Stepper
            label={preferenceWords.servings}
            max={LIMITS.servings}
            textOf={preferenceWords.people}
            value={servings.value}
            onChange={servings.onChange}
          />
        </Card>
      </Section>
      <TermChips control={control} list="dislikes" options={[]} />
      <OwnTermField control={control} list="dislikes" />
    </>
  );
}

function TermChips({
  control,
  list,
  options,
  look,
}: Props & { list: TermList; options: readonly string[]; look?: 'red' }) {
  const { field } = useController({ control, name: list });
  const chosen: string[] = field.value;
  const terms = [...new Set([...options, ...chosen])];
  const toggle = (term: string) =>
    field.onChange(chosen.includes(term) ? chosen.filter((other) => other !== term) : [...chosen, term]);
  return (
    <Section title={preferenceWords[list]}>
      {terms.length > 0 && (
        <Row wrap role="group" aria-label={preferenceWords[list]}>
          {terms.map((term) => (
            <ToggleChip
              key={term}
              label={restrictionName(term)}
              checked={chosen.includes(term)}
              checkedLook={look}
              onPress={() => toggle(term)}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}

function OwnTermField({ control, list }: Props & { list: OwnTermList }) {
  const terms = useController({ control, name: list });
  const typed = useController({ control, name: `typed.${list}` }).field;
  const label = preferenceWords.another[list];

  function add() {
    terms.field.onChange(withTyped(terms.field.value, typed.value));
    typed.onChange('');
  }

  return (
    <Field
      label={label}
      placeholder={preferenceWords.examples[list]}
      error={terms.fieldState.error?.message}
      maxLength={LIMITS.nameLength}
      value={typed.value}
      onChangeText={typed.onChange}
      onSubmitEditing={add}
      beside={
        <IconButton
          icon="add"
          label={preferenceWords.addTerm(label)}
          disabled={typed.value.trim() === ''}
          onPress={add}
        />
      }
    />
  );
}
