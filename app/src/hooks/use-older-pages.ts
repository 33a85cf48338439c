import { useState } from 'react';
import { toastProblem, useRequest } from './use-request';

interface Page<Row> {
  items: Row[];
  next: string | null;
}

/** Reads a history on past its first page, which is all that the phone keeps. */
export function useOlderPages<Row>(readPage: (after?: string) => Promise<Page<Row>>) {
  const [pages, setPages] = useState<Page<Row>[]>([]);
  const request = useRequest(
    async () => {
      const { next } = pages.at(-1) ?? (await readPage());
      return next ? readPage(next) : { items: [], next };
    },
    { onDone: (page) => setPages([...pages, page]), onProblem: toastProblem },
  );
  return {
    rows: pages.flatMap((page) => page.items),
    isComplete: pages.at(-1)?.next === null,
    isReading: request.isRunning,
    readMore: () => request.start(),
  };
}
