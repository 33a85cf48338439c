import { Refusal, type RefusalCode, type RouteName } from '@zestover/core';
import { refusalReply, type PlainReply } from './router';

/**
 * `unreachable` and `no-answer` never reach the server, and `lost-reply` is carried out first. A code is
 * answered as that refusal, and a reply as it stands, as by a proxy or a Wi-Fi sign-in page.
 */
export type Failure = 'unreachable' | 'no-answer' | 'lost-reply' | RefusalCode | PlainReply;

/** What the phone's end of the connection sees. */
export type Outcome = PlainReply | 'cut-off' | 'no-answer';

export async function meet(
  failure: Failure | undefined,
  carryOut: () => Promise<PlainReply>,
): Promise<Outcome> {
  if (!failure) return carryOut();
  if (failure === 'lost-reply') return carryOut().then(() => 'cut-off');
  if (failure === 'unreachable') return 'cut-off';
  if (failure === 'no-answer' || typeof failure === 'object') return failure;
  return refusalReply(new Refusal(failure, `The server was set to answer "${failure}".`));
}

/** How slow and how faulty the server is. Without a `route`, a setting holds for every route. */
export function createConditions() {
  let failures: { failure: Failure; route?: RouteName; times: number }[] = [];
  let waits: { route?: RouteName; wait(): Promise<unknown> }[] = [];

  const settings = {
    fail(failure: Failure, { route, times = Infinity }: { route?: RouteName; times?: number } = {}) {
      failures.unshift({ failure, route, times });
    },

    delay(ms: number, route?: RouteName) {
      waits.push({ route, wait: () => new Promise((resolve) => setTimeout(resolve, ms)) });
    },

    /** Requests are carried out, but their replies wait until the returned function is called. */
    holdReplies(route?: RouteName): () => void {
      let release!: () => void;
      const released = new Promise<void>((resolve) => (release = resolve));
      waits.push({ route, wait: () => released });
      return release;
    },

    recover() {
      failures = [];
      waits = [];
    },
  };

  async function apply(name: RouteName | undefined, carryOut: () => Promise<PlainReply>): Promise<Outcome> {
    const applies = ({ route }: { route?: RouteName }) => !route || route === name;
    const due = failures.find((setting) => applies(setting) && setting.times > 0);
    if (due) due.times--;
    const outcome = await meet(due?.failure, carryOut);
    for (const { wait } of waits.filter(applies)) await wait();
    return outcome;
  }

  return { settings, apply };
}
