import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashReports } from './device';
import { scrubError } from './scrub-error';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: true;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

async function quietly(action: () => unknown) {
  try {
    await action();
  } catch {
    // A report that cannot be made must not trouble the cook.
  }
}

export function startCrashlytics(): CrashReports {
  let library: typeof Crashlytics | undefined;
  void quietly(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Without its native half, it throws as it loads.
    library = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    // Crashlytics installs its own handler on first use, and would send each uncaught error whole.
    library.getCrashlytics();
  });
  // Needed even if that failed, since the native half reports the crash that an uncaught error ends in.
  const sendAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendAndCrash(scrubError(error), isFatal));

  const report = (error: unknown) =>
    void quietly(() => library?.recordError(library.getCrashlytics(), scrubError(error)));
  // Crashlytics watches only a Promise polyfill that Hermes does not use. In development, React Native shows them.
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes };
  if (!__DEV__) {
    HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => report(reason),
    });
  }

  return {
    identify: (userId) => void quietly(() => library?.setUserId(library.getCrashlytics(), userId ?? '')),
    report,
  };
}
