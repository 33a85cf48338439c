import { isHeldBack, isPastDate, stillGoodUntil, type FridgeItem } from '@zestover/core';
import { useState } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { useListBody } from '../../components/list-body';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/use-resource';
import { fridgeWords, urgentWords } from '../../i18n/fridge';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { FridgeRow, ItemSummary } from './FridgeRow';
import { NewDatePage } from './NewDatePage';
import { useFinishSoon } from './use-finish-soon';
import { useFridgeActions } from './use-fridge-actions';

export function UrgentScreen({ navigation }: ScreenProps<'Urgent'>) {
  const today = useToday();
  const fridge = useResource('fridge');
  const { urgent = [], finishSoon } = useFinishSoon(fridge.data);
  const canCook = urgent.some((item) => !item.leftoverOf && !isHeldBack(item, today));
  const sections = [
    {
      title: urgentWords.pastDate,
      advice: urgentWords.advice,
      data: urgent.filter((item) => isPastDate(item, today)),
    },
    { title: urgentWords.nextDays, data: urgent.filter((item) => !isPastDate(item, today)) },
  ];

  return (
    <Screen
      title={urgentWords.title}
      actions={canCook && <Button grow icon="flash" label={fridgeWords.finishSoon} onPress={finishSoon} />}
    >
      <SectionList
        {...useListBody()}
        sections={sections.filter((section) => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Section title={section.title}>
            {section.advice && (
              <Text preset="small" colour="body">
                {section.advice}
              </Text>
            )}
          </Section>
        )}
        renderItem={({ item }) =>
          isPastDate(item, today) ? <PastDateCard item={item} /> : <FridgeRow item={item} />
        }
        ListEmptyComponent={
          fridge.data ? (
            <EmptyState
              picture="seedling"
              message={urgentWords.allFresh}
              action={{
                label: urgentWords.toFridge,
                onPress: () => navigation.popTo('Tabs', { screen: 'Fridge' }),
              }}
            />
          ) : (
            <NotLoaded {...fridge} />
          )
        }
      />
    </Screen>
  );
}

function PastDateCard({ item }: { item: FridgeItem }) {
  const today = useToday();
  const { remove } = useFridgeActions();
  const [isRedating, setRedating] = useState(false);
  const close = () => setRedating(false);
  return (
    <Card>
      <Row gap="md">
        <ItemSummary item={item} />
      </Row>
      <Row wrap>
        <Button
          small
          grow
          look="plain"
          label={fridgeWords.removals.eaten}
          onPress={() => remove(item, 'eaten')}
        />
        <Button
          small
          grow
          look="plain"
          label={fridgeWords.removals.wasted}
          onPress={() => remove(item, 'wasted')}
        />
        <Button small grow look="plain" label={urgentWords.stillGood} onPress={() => setRedating(true)} />
      </Row>
      {isRedating && (
        <Sheet label={urgentWords.stillGood} onClose={close}>
          <NewDatePage
            item={item}
            title={urgentWords.stillGood}
            hint={urgentWords.stillGoodHint}
            change={{ expiresOn: stillGoodUntil(item, today) }}
            onDone={close}
          />
        </Sheet>
      )}
    </Card>
  );
}
