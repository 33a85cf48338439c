import { setMaxListeners } from 'node:events';
import { Refusal, type RouteInput, type RouteName, type RouteReply, type ROUTES } from '@zestover/core';
import type { Request, Response } from 'express';
import type { Caller, Visitor } from '../services/caller';
import type { JsonPieces } from '../services/large-replies';
import { unlessRepeated } from '../services/transactions';

type Routes = typeof ROUTES;

/** A validated request. Only an open route has a caller who may not be signed in. */
type Call<Name extends RouteName> = RouteInput<Name> & {
  caller: Routes[Name] extends { open: true } ? Visitor : Caller;
  request: Request;
  response: Response;
};

export type Handlers = {
  [Name in RouteName]: (
    call: Call<Name>,
  ) => Promise<Routes[Name] extends { image: true } ? Buffer : RouteReply<Name> | JsonPieces>;
};

/**
 * For a route that waits on a model. Its signal fires at the deadline or when the app hangs up, and a repeat
 * is answered before any work or quota is spent on it.
 */
export function slow<SlowCall extends { caller: Caller; response: Response }, Reply>(
  handle: (call: SlowCall, signal: AbortSignal) => Promise<Reply>,
) {
  return async (call: SlowCall): Promise<Reply> => {
    const waiting = new AbortController();
    // The model's client leaves a listener behind on each call, and a week can take fourteen.
    setMaxListeners(Infinity, waiting.signal);
    const giveUp = () => waiting.abort(new Refusal('timeout', 'That took too long – try again.'));
    const deadline = setTimeout(giveUp, call.caller.parts.deadlineMs);
    if (call.response.closed) giveUp();
    else call.response.once('close', giveUp);
    try {
      return await unlessRepeated(call.caller, () => handle(call, waiting.signal));
    } finally {
      clearTimeout(deadline);
    }
  };
}
