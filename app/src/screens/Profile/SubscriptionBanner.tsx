import { localDay } from '@zestover/core';
import { Banner } from '../../components/Banner';
import { useUser } from '../../hooks/use-resource';
import { dayText } from '../../i18n/formats';
import { paywallWords } from '../../i18n/membership';

const TONES = { active: 'note', grace: 'caution', expired: 'caution' } as const;

export function SubscriptionBanner({ onlyTrouble }: { onlyTrouble?: boolean }) {
  const { subscription } = useUser();
  if (!subscription || (onlyTrouble && subscription.status === 'active')) return null;
  const { title, detail } = paywallWords.statuses[subscription.status];
  return (
    <Banner tone={TONES[subscription.status]} title={title}>
      {detail(paywallWords.plans[subscription.plan], dayText(localDay(new Date(subscription.expiresAt))))}
    </Banner>
  );
}
