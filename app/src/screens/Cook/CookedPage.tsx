import { leftoversOf, LIMITS, type Recipe, type Savings } from '@zestover/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SheetPage } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Tickbox } from '../../components/Tickbox';
import { useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { cookedWords, recipeWords } from '../../i18n/cook';
import { itemWords } from '../../i18n/fridge';
import { useRoutes, type TabRoutes } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { useFridgeActions } from '../Fridge/use-fridge-actions';
import { SavingsFigures } from '../Impact/SavingsFigures';
import type { OpenPacks } from './use-open-packs';

export function CookedPage({
  recipe,
  savings,
  openPacks,
  onDone,
}: {
  recipe: Recipe;
  savings: Savings;
  openPacks: OpenPacks;
  onDone(): void;
}) {
  const routes = useRoutes();
  const today = useToday();
  const { preferences } = useUser();
  const { add } = useFridgeActions();
  const [servings, setServings] = useState(1);

  function leaveFor(screen: keyof TabRoutes) {
    onDone();
    routes.popTo('Tabs', { screen });
  }

  function saveLeftovers() {
    add([leftoversOf(recipe, servings, today, preferences)], cookedWords.leftoversSaved);
    leaveFor('Fridge');
  }

  return (
    <SheetPage
      title={cookedWords.title}
      actions={
        <>
          <Button grow look="plain" label={commonWords.done} onPress={() => leaveFor('Fridge')} />
          <Button grow label={cookedWords.seeImpact} onPress={() => leaveFor('Impact')} />
        </>
      }
    >
      <Card look="wash">
        {savings.savedGrams > 0 ? (
          <SavingsFigures savings={{ ...savings, savedKg: savings.savedGrams / 1000 }} />
        ) : (
          <Text>{cookedWords.savedNothing}</Text>
        )}
      </Card>
      {openPacks.length > 0 && (
        <Section title={cookedWords.openPacks}>
          <Column gap="xs">
            {openPacks.map(({ item, change, isTicked, toggle }) => (
              <Row key={item.id}>
                <Tickbox checked={isTicked} onPress={toggle}>
                  <Text>{itemWords.redated(item.name, change.expiresOn)}</Text>
                </Tickbox>
              </Row>
            ))}
          </Column>
        </Section>
      )}
      <Section title={cookedWords.leftovers}>
        <Stepper
          label={cookedWords.leftoverServings}
          max={Math.max(recipe.servings, LIMITS.servings)}
          textOf={recipeWords.servings}
          value={servings}
          onChange={setServings}
        />
        <Button look="plain" icon="file-tray" label={cookedWords.saveLeftovers} onPress={saveLeftovers} />
      </Section>
    </SheetPage>
  );
}
