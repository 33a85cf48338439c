import { isPastDate, type FridgeItem } from '@zestover/core';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useAccount, useDevice } from '../../hooks/contexts';
import { useAlertPermission } from '../../hooks/use-alerts';
import { commonWords } from '../../i18n/common';
import { alertWords, fridgeWords } from '../../i18n/fridge';
import { reviewWords } from '../../i18n/scan';
import { useRoutes } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { showToast } from '../../store/toast';

const REVIEW_SCREENS = { fridge: 'DetectionReview', receipt: 'ReceiptReview' } as const;

export function FridgeBanners({ urgent = [] }: { urgent?: FridgeItem[] }) {
  const routes = useRoutes();
  const { links } = useDevice();
  const today = useToday();
  const permission = useAlertPermission();
  const dueSoon = urgent.filter((item) => !isPastDate(item, today));
  const pastCount = urgent.length - dueSoon.length;

  return (
    <>
      <UnfinishedReview kind="receipt" />
      <UnfinishedReview kind="fridge" />
      {pastCount > 0 && (
        <Banner
          tone="caution"
          title={fridgeWords.pastDate(pastCount)}
          actions={[{ label: fridgeWords.review, onPress: () => routes.navigate('Urgent') }]}
        />
      )}
      {permission === 'denied' && (
        <Banner
          tone="note"
          title={alertWords.off}
          actions={[{ label: commonWords.openSettings, onPress: links.openSettings }]}
        >
          {dueSoon.length > 0 ? alertWords.dueSoon(dueSoon) : alertWords.offDetail}
        </Banner>
      )}
    </>
  );
}

function UnfinishedReview({ kind }: { kind: keyof typeof REVIEW_SCREENS }) {
  const routes = useRoutes();
  const { reviews } = useAccount();
  const review = useStore(reviews, (all) => all[kind]);
  if (!review) return null;

  function discard() {
    reviews.setState({ [kind]: undefined });
    showToast(reviewWords.discarded, () => reviews.setState({ [kind]: review }));
  }

  return (
    <Banner
      tone="note"
      title={reviewWords.unfinished[kind]}
      actions={[
        { label: reviewWords.discard, onPress: discard },
        { label: reviewWords.resume, onPress: () => routes.navigate(REVIEW_SCREENS[kind]) },
      ]}
    />
  );
}
