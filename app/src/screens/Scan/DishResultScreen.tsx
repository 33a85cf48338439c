import { zodResolver } from '@hookform/resolvers/zod';
import { dishChangeSchema, scoreDish, typedNumber, type DishComponent } from '@zestover/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useConfirmation } from '../../components/Dialog';
import { FormField } from '../../components/Field';
import { pictureOf } from '../../components/FoodPicture';
import { NutritionPanel } from '../../components/NutritionPanel';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet, SheetPage } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { useKnown, useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { amountText, capitalised } from '../../i18n/formats';
import { dishWords } from '../../i18n/scan';
import type { ScreenProps } from '../../navigation/routes';
import { DishPhoto } from './DishPhoto';
import { DishScanRow, IndicativeNotice } from './DishScanRow';
import { NutriScore } from './NutriScore';

const EARLIER_SHOWN = 3;

export function DishResultScreen({ route, navigation }: ScreenProps<'DishResult'>) {
  const account = useAccount();
  const { preferences } = useUser();
  const { ask, dialog } = useConfirmation();
  const [components, setComponents] = useState(route.params.scan.components);
  const [editing, setEditing] = useState<DishComponent>();
  // Scored again here, so that a corrected portion shows at once and the tip fits today's allergies.
  const scan = { ...route.params.scan, components, ...scoreDish(components, preferences) };
  const earlier = useKnown('dishScans')?.filter(({ id }) => id !== scan.id) ?? [];

  function correct(replacement: DishComponent[]) {
    const corrected = components.flatMap((component) => (component === editing ? replacement : component));
    account.edit('correctDishScan', { ...scan, components: corrected, ...scoreDish(corrected, preferences) });
    setComponents(corrected);
    setEditing(undefined);
  }

  function remove() {
    account.edit('deleteDishScan', scan);
    navigation.goBack();
  }

  return (
    <Screen
      title={dishWords.title}
      corner={
        <IconButton
          icon="trash-outline"
          label={dishWords.remove}
          onPress={() => ask(dishWords.removeQuestion, remove)}
        />
      }
      actions={<IndicativeNotice />}
    >
      <Body>
        <DishPhoto scan={scan} size="card" />
        <Text role="heading" aria-level={2} preset="heading">
          {capitalised(scan.title)}
        </Text>
        <Card row style={styles.scores}>
          <Text testID="dish-score" preset="result">
            {scan.score}{' '}
            <Text preset="label" colour="body">
              {dishWords.outOf}
            </Text>
          </Text>
          <Column centred gap="xs">
            <Text preset="overline" colour="quiet">
              {dishWords.nutriScore}
            </Text>
            <NutriScore grade={scan.nutriScore} />
          </Column>
        </Card>
        <NutritionPanel figures={scan} />
        <Card look="wash">
          <Column>
            <Text preset="name" colour="mintText">
              {dishWords.tip}
            </Text>
            <Text>{scan.tip}</Text>
          </Column>
        </Card>
        <Section title={dishWords.plate}>
          <Text preset="small" colour="body">
            {dishWords.plateHint}
          </Text>
          <Row wrap>
            {components.map((component, index) => (
              <Chip
                key={index}
                picture={pictureOf(component)}
                icon="pencil"
                label={`${capitalised(component.name)}, ${amountText({ quantity: component.grams, unit: 'g' })}`}
                onPress={() => setEditing(component)}
              />
            ))}
          </Row>
        </Section>
        {earlier.length > 0 && (
          <Section
            title={dishWords.earlier}
            aside={
              <Button
                small
                look="link"
                label={dishWords.seeAll}
                onPress={() => navigation.navigate('DishHistory')}
              />
            }
          >
            {earlier.slice(0, EARLIER_SHOWN).map((other) => (
              <DishScanRow key={other.id} scan={other} />
            ))}
          </Section>
        )}
      </Body>
      {editing && (
        <Sheet label={editing.name} onClose={() => setEditing(undefined)}>
          <ComponentPage component={editing} isAlone={components.length === 1} onReplace={correct} />
        </Sheet>
      )}
      {dialog}
    </Screen>
  );
}

const portionSchema = z.object({ grams: typedNumber(dishChangeSchema.shape.components.element.shape.grams) });

interface ComponentProps {
  component: DishComponent;
  isAlone: boolean;
  onReplace(replacement: DishComponent[]): void;
}

function ComponentPage({ component, isAlone, onReplace }: ComponentProps) {
  const form = useForm({
    resolver: zodResolver(portionSchema),
    defaultValues: { grams: String(component.grams) },
  });
  return (
    <SheetPage
      title={capitalised(component.name)}
      hasUnsaved={form.formState.isDirty}
      actions={
        <>
          {!isAlone && (
            <Button grow look="plain" label={dishWords.notOnPlate} onPress={() => onReplace([])} />
          )}
          <Button
            grow
            label={commonWords.save}
            onPress={form.handleSubmit(({ grams }) => onReplace([{ ...component, grams }]))}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="grams"
        label={dishWords.portion}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ scores: { flexWrap: 'wrap', justifyContent: 'space-around' } });
