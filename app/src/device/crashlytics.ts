import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReports } from './device';
import { scrubError } from './scrub-error';

async function quietly(action: () => unknown) {
  try {
    await action();
  } catch {
    // A report that cannot be made must not trouble the cook.
  }
}

export function startCrashlytics(): CrashReports {
  void quietly(() => {
    // Crashlytics installs its own handler on first use, and would send each uncaught error whole.
    getCrashlytics();
    const sendAndCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => sendAndCrash(scrubError(error), isFatal));
  });
  return {
    identify: (userId) => void quietly(() => setUserId(getCrashlytics(), userId ?? '')),
    report: (error) => void quietly(() => recordError(getCrashlytics(), scrubError(error))),
  };
}
