import { leftoversOf, packsLeftOpen, type Recipe, type Savings, type StockUse } from '@zestover/core';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SheetPage } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { useKnown, useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { cookedWords, recipeWords } from '../../i18n/cook';
import { itemWords } from '../../i18n/fridge';
import { useRoutes, type TabRoutes } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { useFridgeActions } from '../Fridge/use-fridge-actions';
import { SavingsFigures } from '../Impact/SavingsFigures';

export function CookedPage({
  recipe,
  savings,
  uses,
  onDone,
}: {
  recipe: Recipe;
  savings: Savings;
  uses: StockUse[];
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
      <OpenPacks uses={uses} />
      <Section title={cookedWords.leftovers}>
        <Stepper
          label={cookedWords.leftoverServings}
          max={recipe.servings}
          textOf={recipeWords.servings}
          value={servings}
          onChange={setServings}
        />
        <Button look="plain" icon="file-tray" label={cookedWords.saveLeftovers} onPress={saveLeftovers} />
      </Section>
    </SheetPage>
  );
}

function OpenPacks({ uses }: { uses: StockUse[] }) {
  const { edit } = useAccount();
  const packs = packsLeftOpen(useKnown('fridge') ?? [], uses, useToday());
  if (packs.length === 0) return null;
  const markOpened = () => packs.forEach((pack) => edit('changeItem', pack));
  return (
    <Banner
      tone="caution"
      title={cookedWords.openPacks}
      actions={[{ label: cookedWords.markOpened, onPress: markOpened }]}
    >
      {packs.map(({ item, change }) => itemWords.redated(item.name, change.expiresOn)).join('\n')}
    </Banner>
  );
}
