import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { asProblem, needsInternet, Problem } from '../api/problem';
import { showToast } from '../store/toast';
import { useDevice } from './contexts';

interface Reactions<Result> {
  onDone?(result: Result): void;
  onProblem?(problem: Problem): void;
}

export const toastProblem = (problem: Problem) => showToast(problem.message);

/** Work that cannot wait in the edit queue, such as a scan. Leaving the screen cancels it. */
export function useRequest<Result, Input = void>(
  work: (input: Input, signal: AbortSignal) => Promise<Result>,
  { onDone, onProblem }: Reactions<Result> = {},
) {
  const { crashReports } = useDevice();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const mutation = useMutation<Result, Problem, Input>({
    async mutationFn(input) {
      if (!onlineManager.isOnline()) throw needsInternet();
      running.current = new AbortController();
      return work(input, running.current.signal).catch((error: unknown) => {
        if (!(error instanceof Problem)) crashReports.report(error);
        throw asProblem(error);
      });
    },
    onSuccess: (result) => onDone?.(result),
    onError(problem) {
      if (problem.code !== 'cancelled') onProblem?.(problem);
    },
  });

  return {
    start: mutation.mutate,
    retry: () => mutation.mutate(mutation.variables as Input),
    cancel() {
      running.current?.abort();
      mutation.reset();
    },
    input: mutation.variables,
    isRunning: mutation.isPending,
    result: mutation.data,
    problem: mutation.error ?? undefined,
  };
}
