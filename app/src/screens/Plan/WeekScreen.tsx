import { datesToPlan, type LinkedDay } from '@zestover/core';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Bar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { Text } from '../../components/Text';
import { WaitingCard } from '../../components/WaitingCard';
import { useResource, useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { paywallWords } from '../../i18n/membership';
import { shoppingWords, weekWords } from '../../i18n/plan';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { SubscriptionBanner } from '../Profile/SubscriptionBanner';
import { DayCard } from './DayCard';
import { useLinkedWeek, usePlanning } from './use-planning';

export function WeekScreen({ navigation }: ScreenProps<'Week'>) {
  const { isPro } = useUser();
  const today = useToday();
  const { data: items, ...fridgeLoading } = useResource('fridge');
  const { data: week, ...weekLoading } = useResource('week');
  const { filling, redoing } = usePlanning();
  const { ask, dialog } = useConfirmation();

  const days = useLinkedWeek(week, items);
  const isKnown = week !== undefined && items !== undefined;
  const hasNoPlan = isKnown && days.length === 0;
  const pastDays = days.filter(({ date, recipe }) => recipe && date < today);
  const emptyDays = datesToPlan(days, today).length;

  const { start } = filling;
  useEffect(() => {
    if (isPro && hasNoPlan) start(false);
  }, [isPro, hasNoPlan, start]);

  const seePlans = () => navigation.navigate('Paywall', { reason: 'week' });
  const startAgain = () => ask({ ...weekWords.startAgainQuestion, look: 'mint' }, () => start(true));
  const cardFor = (day: LinkedDay) => (
    <DayCard
      key={day.date}
      day={day}
      isRedoing={redoing.isRunning && redoing.input === day.date}
      isLocked={filling.isRunning || redoing.isRunning}
      onRedo={isPro ? () => redoing.start(day.date) : seePlans}
    />
  );

  return (
    <Screen title={weekWords.title}>
      <Body>
        <Card look="mint">
          <Column>
            <Text preset="heading">{weekWords.hero}</Text>
            <Text preset="small">{weekWords.heroDetail}</Text>
          </Column>
          {days.length > 0 && (
            <Row>
              <Button
                small
                look="dark"
                icon="cart"
                label={shoppingWords.title}
                onPress={() => navigation.navigate('Shopping')}
              />
            </Row>
          )}
        </Card>
        <SyncStatus />
        <SubscriptionBanner onlyTrouble />
        {!isKnown && <NotLoaded {...(items ? weekLoading : fridgeLoading)} />}
        {hasNoPlan && !isPro && (
          <EmptyState
            picture="spiral-calendar"
            message={weekWords.locked}
            action={{ label: paywallWords.seePlans, onPress: seePlans }}
          />
        )}
        {filling.isRunning ? (
          <WaitingCard
            message={
              emptyDays > 0 ? weekWords.progress(days.length - emptyDays, days.length) : weekWords.planning
            }
            onCancel={filling.cancel}
          >
            {emptyDays > 0 && <Bar share={1 - emptyDays / days.length} />}
          </WaitingCard>
        ) : (
          isPro && (
            <>
              {filling.problem && <Banner tone="danger" title={filling.problem.message} />}
              {(hasNoPlan || emptyDays > 0) && (
                <Button
                  label={
                    filling.problem ? commonWords.retry : hasNoPlan ? weekWords.plan : weekWords.fillRest
                  }
                  onPress={() => start(false)}
                />
              )}
            </>
          )
        )}
        {days.filter(({ date }) => date >= today).map(cardFor)}
        {pastDays.length > 0 && <Section title={weekWords.earlier}>{pastDays.map(cardFor)}</Section>}
        {days.length > 0 && (
          <Button
            look="plain"
            label={weekWords.startAgain}
            disabled={filling.isRunning}
            onPress={isPro ? startAgain : seePlans}
          />
        )}
      </Body>
      {dialog}
    </Screen>
  );
}
