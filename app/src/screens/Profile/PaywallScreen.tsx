import { useQuery } from '@tanstack/react-query';
import { isPaid, type Plan, type PlanOffer, type Subscription } from '@zestover/core';
import { useState } from 'react';
import { asProblem } from '../../api/problem';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NotLoaded } from '../../components/NotLoaded';
import { Body, Screen } from '../../components/Screen';
import { Column, Row, Spread } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount, useDevice } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { paywallWords } from '../../i18n/membership';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';
import { SubscriptionBanner } from './SubscriptionBanner';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const { billing } = useDevice();
  const account = useAccount();
  const [plan, setPlan] = useState<Plan>('yearly');
  const {
    data: offers,
    error,
    refetch,
  } = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const offer = offers?.find((option) => option.plan === plan) ?? offers?.[0];

  async function takeUp(subscription: Subscription | null) {
    if (!isPaid(subscription)) return showToast(paywallWords.nothingToRestore);
    await account.refresh(['user', 'usage']);
    showToast(paywallWords.welcome);
    navigation.goBack();
  }
  const buying = useRequest((chosen: Plan) => billing.purchase(chosen).then(takeUp), {
    onProblem: toastProblem,
  });
  const restoring = useRequest(() => billing.restore().then(takeUp), { onProblem: toastProblem });

  return (
    <Screen
      title={paywallWords.title}
      actions={
        offer && (
          <Column grow gap="xs">
            <Text preset="small" colour="body" centred>
              {paywallWords.renewal(offer)}
            </Text>
            <Button
              label={paywallWords.subscribe}
              busy={buying.isRunning}
              onPress={() => buying.start(offer.plan)}
            />
            <Button
              small
              look="link"
              label={paywallWords.restore}
              busy={restoring.isRunning}
              onPress={restoring.start}
            />
          </Column>
        )
      }
    >
      <Body>
        <Text preset="headline">{paywallWords.headline}</Text>
        <Text colour="body">{paywallWords.reasons[route.params.reason]}</Text>
        <SubscriptionBanner />
        {offers ? (
          <PlanCards offers={offers} chosen={offer?.plan} onChoose={setPlan} />
        ) : (
          <NotLoaded problem={error ? asProblem(error) : undefined} reload={refetch} />
        )}
        <Card look="dark" watermark="pot-of-food">
          {Object.values(paywallWords.benefits).map((benefit) => (
            <Row key={benefit}>
              <Icon name="checkmark-circle" colour="mint" />
              <Text preset="small" colour="white">
                {benefit}
              </Text>
            </Row>
          ))}
        </Card>
      </Body>
    </Screen>
  );
}

function PlanCards({
  offers,
  chosen,
  onChoose,
}: {
  offers: PlanOffer[];
  chosen?: Plan;
  onChoose(plan: Plan): void;
}) {
  if (offers.length === 0) {
    return (
      <Banner tone="note" title={paywallWords.unavailable}>
        {paywallWords.unavailableDetail}
      </Banner>
    );
  }
  const yearOfMonths = 12 * (offers.find((offer) => offer.plan === 'monthly')?.price ?? 0);
  return (
    <Column gap="md" role="radiogroup" aria-label={paywallWords.choosePlan}>
      {offers.map(({ plan, price, currency }) => (
        <Card key={plan} row role="radio" aria-checked={plan === chosen} onPress={() => onChoose(plan)}>
          <Icon name={plan === chosen ? 'radio-button-on' : 'radio-button-off'} size={24} colour="mintText" />
          <Spread grow>
            <Column>
              <Text preset="name">{paywallWords.plans[plan]}</Text>
              <Text preset="small" colour="body">
                {paywallWords.price({ plan, price, currency })}
              </Text>
            </Column>
            {plan === 'yearly' && price < yearOfMonths && (
              <Tag look="zest" label={paywallWords.saving(Math.floor(100 * (1 - price / yearOfMonths)))} />
            )}
          </Spread>
        </Card>
      ))}
    </Column>
  );
}
