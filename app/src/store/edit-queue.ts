import { createStore } from 'zustand/vanilla';
import { kindOf, type Edit } from '../api';
import type { Api } from '../api/client';
import { asProblem, mayPass, type Problem } from '../api/problem';
import type { Shelf } from './shelf';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

export interface QueuedEdits {
  waiting: Edit[];
  setAside: { id: string; about: string; message: string }[];
}

interface QueueParts {
  api: Api;
  shelf: Shelf<{ queue: QueuedEdits }>;
  /** Called just before the edit leaves the queue, in the same tick. */
  onAnswered(edit: Edit, accepted: boolean): void;
  onEmpty(): void;
}

/** Sends edits one at a time, in the order in which they were made, until the server has answered each. */
export function createEditQueue({ api, shelf, onAnswered, onEmpty }: QueueParts) {
  const store = createStore<QueuedEdits>(() => shelf.get('queue') ?? { waiting: [], setAside: [] });
  store.subscribe((queue) => shelf.save('queue', queue));

  let sending: Promise<Problem | undefined> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let isOpen = true;

  function deliver(edit: Edit): Promise<Problem | undefined> {
    const once: Api = (name, request) => api(name, { ...request, idempotencyKey: edit.id });
    return kindOf(edit)
      .send(once, edit.details)
      .then(() => undefined, asProblem);
  }

  function settle(edit: Edit, refusal?: Problem) {
    const notices = refusal
      ? [{ id: edit.id, about: kindOf(edit).about(edit.details), message: refusal.message }]
      : [];
    onAnswered(edit, !refusal);
    store.setState(({ waiting, setAside }) => ({
      waiting: waiting.slice(1),
      setAside: [...setAside, ...notices],
    }));
    retryMs = FIRST_RETRY_MS;
  }

  function retryLater() {
    if (!isOpen) return;
    retry = setTimeout(send, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  async function sendFrom(edit: Edit): Promise<Problem | undefined> {
    await shelf.written();
    const problem = isOpen ? await deliver(edit) : undefined;
    if (!isOpen || (problem && mayPass(problem))) {
      sending = undefined;
      retryLater();
      return problem;
    }
    settle(edit, problem);
    const [next] = store.getState().waiting;
    if (next) return sendFrom(next);
    sending = undefined;
    onEmpty();
  }

  /** Resolves once nothing waits, or with the problem that holds the queue up. */
  async function send(): Promise<Problem | undefined> {
    clearTimeout(retry);
    const [first] = store.getState().waiting;
    if (first && isOpen) sending ??= sendFrom(first);
    return sending;
  }

  return {
    store,
    send,
    add(edit: Edit) {
      store.setState(({ waiting }) => ({ waiting: [...waiting, edit] }));
      // The screen shows the edit first.
      setTimeout(send);
    },
    dismissNotices: () => store.setState({ setAside: [] }),
    close() {
      isOpen = false;
      clearTimeout(retry);
    },
  };
}
