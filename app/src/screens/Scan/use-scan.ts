import { withRows } from '../../api/resource';
import { useAccount, useDevice } from '../../hooks/contexts';
import { useRequest } from '../../hooks/use-request';
import { useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { capitalised } from '../../i18n/formats';
import { cameraWords } from '../../i18n/scan';
import { useRoutes, type ScanKind } from '../../navigation/routes';
import type { Obstacle } from './use-scan-allowance';

const FAULTS_OF_THE_PHOTO = ['no-food-found', 'not-an-image', 'too-large'];

/** Sends a photo to be read, and moves on to the screen that shows the result. */
export function useScan(kind: ScanKind) {
  const routes = useRoutes();
  const account = useAccount();
  const { photoFile } = useDevice();
  const { isPro } = useUser();

  async function read(photoUri: string, signal: AbortSignal) {
    const upload = { photo: await photoFile(photoUri), signal };
    if (kind === 'receipt') {
      account.reviews.setState({ receipt: await account.api('scanReceipt', upload) });
      routes.replace('ReceiptReview');
    } else if (kind === 'fridge') {
      const found = await account.api('scanFridge', upload);
      const ingredients = found.ingredients.map((food) => ({ ...food, name: capitalised(food.name) }));
      account.reviews.setState({ fridge: { ingredients, removed: [] } });
      routes.replace('DetectionReview', { photoUri });
    } else {
      // The tip must respect an allergy that is still waiting to be sent.
      await account.sendEdits(['user']);
      const scan = await account.api('scanDish', upload);
      account.learn('dishScans', (known = []) => withRows([scan], known));
      routes.replace('DishResult', { scan });
    }
  }

  const { problem, ...scan } = useRequest(
    (photoUri: string, signal) => read(photoUri, signal).finally(() => void account.refresh(['usage'])),
    {
      onProblem({ code }) {
        const isOutOfScans = code === 'quota-used' || code === 'paid-only';
        if (isOutOfScans && !isPro && kind !== 'receipt') routes.navigate('Paywall', { reason: kind });
      },
    },
  );

  const failure: Obstacle | undefined = problem && {
    title: problem.message,
    ...(FAULTS_OF_THE_PHOTO.includes(problem.code)
      ? {
          picture: 'magnifying-glass-tilted-left',
          action: { label: cameraWords.tryAgain, onPress: scan.cancel },
        }
      : { picture: 'satellite-antenna', action: { label: commonWords.retry, onPress: scan.retry } }),
  };
  return { ...scan, failure };
}
