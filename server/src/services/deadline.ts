import { addAbortListener } from 'node:events';

/** Stops waiting when the deadline passes or the app hangs up, even if the work takes no notice. */
export async function unlessAborted<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  let listening: Disposable | undefined;
  const aborted = new Promise<never>((_, reject) => {
    listening = addAbortListener(signal, () => reject(signal.reason));
  });
  try {
    return await Promise.race([aborted, work()]);
  } finally {
    listening?.[Symbol.dispose]();
  }
}
