import { pipeline } from 'node:stream/promises';
import { isGeneratorObject } from 'node:util/types';
import { identityOf, ROUTES, type Route, type RouteName } from '@zestover/core';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import type { ServerParts } from '../parts/server-parts';
import { visitorOf } from '../services/caller';
import { hashOf } from '../services/secrets';
import { requireCaller } from '../services/sessions';
import { HANDLERS } from './handlers';
import { bodyOf, validated } from './input';
import { refuseUnknownPath } from './refusals';

function replayKeyOf(route: Route, request: Request, body: unknown): string | undefined {
  const key = request.get('Idempotency-Key');
  const identity = key && identityOf(route, { path: request.path, key, body });
  return identity ? hashOf(identity) : undefined;
}

async function sendJson(response: Response, reply: unknown): Promise<void> {
  if (!isGeneratorObject(reply)) return void response.json(reply);
  await pipeline(reply, response.type('json')).catch((error: NodeJS.ErrnoException) => {
    const hasHungUp = error.code?.startsWith('ERR_STREAM_');
    if (!hasHungUp) throw error;
  });
}

async function send(response: Response, route: Route, reply: unknown): Promise<void> {
  if (route.image)
    response.type('jpeg').set('Cache-Control', 'private, max-age=86400, immutable').send(reply);
  else if (route.reply)
    await sendJson(response.status(route.creates ? 201 : 200).set('Cache-Control', 'no-store'), reply);
  else response.status(204).end();
}

function serveRoute(parts: ServerParts, name: RouteName): RequestHandler {
  const route: Route = ROUTES[name];
  // Each handler's own input type comes from the same schemas that are applied here.
  const handle = HANDLERS[name] as (call: object) => Promise<unknown>;
  return async (request, response) => {
    const visitor = visitorOf(parts);
    const sender = route.open ? visitor : await requireCaller(visitor, request.headers.authorization);
    const params = route.params && (route.params.safeParse(request.params).data ?? refuseUnknownPath());
    const query = route.query && validated(route.query, request.query);
    const body = route.body && validated(route.body, await bodyOf(request, response));
    const caller = { ...sender, replayKey: replayKeyOf(route, request, body) };
    await send(response, route, await handle({ caller, params, query, body, request, response }));
  };
}

export function contractRouter(parts: ServerParts): Router {
  const router = express.Router();
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    router[ROUTES[name].method](ROUTES[name].path, serveRoute(parts, name));
  }
  return router;
}
