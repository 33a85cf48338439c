import type { ComponentProps } from 'react';
import type { EmptyState } from '../../components/EmptyState';
import { useOnline } from '../../hooks/use-online';
import { useResource, useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { paywallWords } from '../../i18n/membership';
import { cameraWords } from '../../i18n/scan';
import { useRoutes, type ScanKind } from '../../navigation/routes';

/** Something that stands between the cook and a scan, and the way round it. */
export type Obstacle = ComponentProps<typeof EmptyState>;

/** How many scans are left (null when unlimited), and what rules one out before any photo is taken. */
export function useScanAllowance(kind: ScanKind): { scansLeft?: number | null; block?: Obstacle } {
  const routes = useRoutes();
  const isOnline = useOnline();
  const { isPro } = useUser();
  const usage = useResource('usage').data;

  if (!isOnline) return { block: { picture: 'satellite-antenna', title: commonWords.needsInternet } };
  if (kind === 'receipt' || !usage) return {};
  if (!usage.readsPhotos)
    return { block: { picture: 'camera', title: cameraWords.noModel, message: cameraWords.noModelDetail } };

  const scansLeft = kind === 'fridge' ? usage.fridgeScansLeft : usage.dishScansLeft;
  if (scansLeft !== 0) return { scansLeft };
  const upgrade = {
    label: paywallWords.seePlans,
    onPress: () => routes.navigate('Paywall', { reason: kind }),
  };
  const wayOut = isPro
    ? { message: cameraWords.returnAtMidnight }
    : { message: cameraWords.upgradeDetail, action: upgrade };
  return { scansLeft, block: { picture: 'camera', title: cameraWords.usedUp, ...wayOut } };
}
