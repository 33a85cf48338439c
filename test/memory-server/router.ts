import {
  accountDeleted,
  identityOf,
  Refusal,
  REFUSAL_STATUS,
  ROUTES,
  type Route,
  type RouteName,
} from '@zestover/core';
import type * as z from 'zod';
import { accountRoutes } from './account-routes';
import type { Handlers, Parts } from './call';
import { fridgeRoutes } from './fridge-routes';
import { planRoutes } from './plan-routes';
import { recipeRoutes } from './recipe-routes';
import { refuseAsMissing, type Records } from './records';
import { scanRoutes } from './scan-routes';
import { sharingRoutes } from './sharing-routes';

const HANDLERS: Handlers = {
  ...accountRoutes,
  ...fridgeRoutes,
  ...scanRoutes,
  ...recipeRoutes,
  ...sharingRoutes,
  ...planRoutes,
};

export interface PlainRequest {
  method: string;
  path: string;
  query?: unknown;
  body?: unknown;
  photo?: Buffer;
  authorization?: string;
  idempotencyKey?: string;
}

export interface PlainReply {
  status: number;
  type: string;
  body: string | Buffer;
}

const PATTERNS = (Object.keys(ROUTES) as RouteName[]).map((name) => ({
  name,
  pattern: new RegExp(`^${ROUTES[name].method} ${ROUTES[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

export function matchRoute({ method, path }: PlainRequest) {
  const line = `${method.toLowerCase()} ${path}`;
  const found = PATTERNS.find(({ pattern }) => pattern.test(line));
  return found && { name: found.name, params: { ...found.pattern.exec(line)?.groups } };
}

const json = (status: number, value: unknown) => ({
  status,
  type: 'application/json',
  body: JSON.stringify(value),
});

export const refusalReply = ({ code, message, accountDeleted }: Refusal): PlainReply =>
  json(REFUSAL_STATUS[code], { code, message, accountDeleted });

function validated(schema: z.ZodType | undefined, input: unknown) {
  const result = schema?.safeParse(input ?? {});
  const issue = result?.error?.issues[0];
  if (issue) throw new Refusal('invalid', `${issue.path.join('.')}: ${issue.message}`);
  return result?.data;
}

async function handle(parts: Parts, records: Records, request: PlainRequest): Promise<PlainReply> {
  const { name, params } = matchRoute(request) ?? refuseAsMissing('address');
  const route: Route = ROUTES[name];
  const token = request.authorization?.replace('Bearer ', '') ?? '';
  const home = records.sessions.get(token);
  if (!route.open && records.orphanedSessions.has(token)) throw accountDeleted();
  if (!route.open && !home) throw new Refusal('signed-out', 'Sign in to go on.');
  if (route.photo && !request.photo) throw new Refusal('invalid', 'Send one photo.');
  const input = {
    params: route.params && (route.params.safeParse(params).data ?? refuseAsMissing('address')),
    query: validated(route.query, request.query),
    body: validated(route.body, request.body),
    photo: request.photo,
  };

  const { path, idempotencyKey: key } = request;
  const replayKey = key && identityOf(route, { path, key, body: input.body });
  const first = replayKey && home?.replies.get(replayKey);
  if (first) return route.method === 'patch' ? handle(parts, records, { ...request, method: 'get' }) : first;

  // Each handler's own input type comes from the same schemas that are applied here.
  const result = await (HANDLERS[name] as (call: object) => unknown)({
    ...parts,
    ...input,
    records,
    home,
    token,
  });
  if (route.image) return { status: 200, type: 'image/jpeg', body: result as Buffer };
  const reply = route.reply
    ? json(route.creates ? 201 : 200, result)
    : { status: 204, type: 'text/plain', body: '' };
  if (replayKey) home?.replies.set(replayKey, reply);
  return reply;
}

/** An error that is no Refusal is a fault of this server, and is left to fail the test. */
export function serve(parts: Parts, records: Records, request: PlainRequest): Promise<PlainReply> {
  return handle(parts, records, request).catch((error: unknown) => {
    if (error instanceof Refusal) return refusalReply(error);
    throw error;
  });
}
