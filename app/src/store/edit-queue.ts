import { createStore } from 'zustand/vanilla';
import { kindOf, recordsOf, touchedBy, type Edit } from '../api';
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
  /** Called once every edit has been sent that can be. */
  onSent(): void;
}

/** The first edit that has not failed, and need not wait for one that has. */
function nextToSend(waiting: Edit[], failed: Set<Edit>): Edit | undefined {
  const heldUp = new Set<string | undefined>();
  for (const edit of waiting) {
    const mustWait = [...recordsOf(edit), kindOf(edit).follows].some((needed) => heldUp.has(needed));
    if (!mustWait && !failed.has(edit)) return edit;
    for (const changed of [...recordsOf(edit), ...touchedBy(edit)]) heldUp.add(changed);
  }
}

/** Sends edits one at a time, in the order in which they were made, until the server has answered each. */
export function createEditQueue({ api, shelf, onAnswered, onSent }: QueueParts) {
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
      waiting: waiting.filter((other) => other !== edit),
      setAside: [...setAside, ...notices],
    }));
    retryMs = FIRST_RETRY_MS;
  }

  function retryLater() {
    if (!isOpen) return;
    retry = setTimeout(send, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  /** A 500 may be the fault of one edit, so the others are tried. Any other problem would meet them all. */
  async function sendFrom(first: Edit): Promise<Problem | undefined> {
    const failed = new Set<Edit>();
    let edit: Edit | undefined = first;
    let holdUp: Problem | undefined;
    while (edit) {
      await shelf.written();
      const problem = isOpen ? await deliver(edit) : undefined;
      if (isOpen && !(problem && mayPass(problem))) settle(edit, problem);
      else {
        holdUp = problem;
        if (!isOpen || problem?.code !== 'internal') break;
        failed.add(edit);
      }
      edit = nextToSend(store.getState().waiting, failed);
    }
    sending = undefined;
    if (holdUp) retryLater();
    if (!edit) onSent();
    return holdUp;
  }

  /** Resolves once nothing waits, or with the problem that holds the rest up. */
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
