import { deepStrictEqual } from 'node:assert';
import {
  fillPath,
  Refusal,
  REFUSAL_STATUS,
  refusalSchema,
  ROUTES,
  type Route,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from '@zestover/core';

interface Extras {
  photo?: Buffer;
  /** Sent as the Idempotency-Key. */
  key?: string;
  signal?: AbortSignal;
}

/** Anything at all, for trying what the contract forbids. */
export interface LooseRequest extends Extras {
  params?: object;
  query?: object;
  body?: unknown;
}

type Calls = {
  [Name in RouteName]: (request?: Partial<RouteRequest<Name>> & Extras) => Promise<RouteReply<Name>>;
};

export type Client = Calls & { send(name: RouteName, request?: LooseRequest): Promise<Response> };

function bodyOf({ photo, body }: LooseRequest) {
  if (!photo)
    return body === undefined ? undefined : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  form.append('photo', new Blob([photo as Buffer<ArrayBuffer>], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/**
 * One method per route, which resolves to the reply or rejects with the Refusal, and fails on any answer that
 * is not exactly the contract's. `send` gives the bare response.
 */
export function createClient(url: string, headers: Record<string, string> = {}): Client {
  function send(name: RouteName, request: LooseRequest = {}) {
    const { method, path } = ROUTES[name];
    const query = new URLSearchParams(request.query as Record<string, string>);
    return fetch(`${url}${fillPath(path, request.params as Record<string, string>)}?${query}`, {
      method: method.toUpperCase(),
      headers: { ...headers, ...(request.key && { 'Idempotency-Key': request.key }) },
      body: bodyOf(request),
      signal: request.signal,
    });
  }

  async function call(name: RouteName, request?: LooseRequest) {
    const route: Route = ROUTES[name];
    const response = await send(name, request);
    if (!response.ok) {
      const { code, message } = refusalSchema.parse(await response.json());
      deepStrictEqual(response.status, REFUSAL_STATUS[code]);
      throw new Refusal(code, message);
    }
    if (!route.reply) return void (await response.arrayBuffer());
    const reply: unknown = await response.json();
    deepStrictEqual(reply, route.reply.parse(reply));
    return reply;
  }

  const names = Object.keys(ROUTES) as RouteName[];
  const calls = Object.fromEntries(
    names.map((name) => [name, (request?: LooseRequest) => call(name, request)]),
  );
  return { ...(calls as Calls), send };
}

/** The code that each request was refused with, or "ok", counted. */
export async function tally(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : (result.reason as Refusal).code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
