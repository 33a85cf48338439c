import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { commonWords } from '../i18n/common';
import { showToast } from '../store/toast';

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Runs an action that needs the server, or says why it cannot. */
export function whenOnline(action: () => void): void {
  if (onlineManager.isOnline()) action();
  else showToast(commonWords.needsInternet);
}
