import { ROUTES, type Route, type RouteName } from '@zestover/core';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import type { ServerParts } from '../parts/server-parts';
import { visitorOf } from '../services/caller';
import { hashOf } from '../services/secrets';
import { requireCaller } from '../services/sessions';
import { HANDLERS } from './handlers';
import { bodyOf, validated } from './input';
import { refuseUnknownPath } from './refusals';

async function callerOf(parts: ServerParts, route: Route, request: Request) {
  if (route.open) return visitorOf(parts);
  const caller = await requireCaller(visitorOf(parts), request.headers.authorization);
  const key = request.get('Idempotency-Key');
  return key ? { ...caller, replayKey: hashOf(`${request.path} ${key}`) } : caller;
}

function send(response: Response, route: Route, reply: unknown): void {
  if (route.image)
    response.type('jpeg').set('Cache-Control', 'private, max-age=86400, immutable').send(reply);
  else if (route.reply)
    response
      .status(route.creates ? 201 : 200)
      .set('Cache-Control', 'no-store')
      .json(reply);
  else response.status(204).end();
}

function serveRoute(parts: ServerParts, name: RouteName): RequestHandler {
  const route: Route = ROUTES[name];
  // Each handler's own input type comes from the same schemas that are applied here.
  const handle = HANDLERS[name] as (call: object) => Promise<unknown>;
  return async (request, response) => {
    const caller = await callerOf(parts, route, request);
    const params = route.params && (route.params.safeParse(request.params).data ?? refuseUnknownPath());
    const query = route.query && validated(route.query, request.query);
    const body = route.body && validated(route.body, await bodyOf(request, response));
    send(response, route, await handle({ caller, params, query, body, request, response }));
  };
}

export function contractRouter(parts: ServerParts): Router {
  const router = express.Router();
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    router[ROUTES[name].method](ROUTES[name].path, serveRoute(parts, name));
  }
  return router;
}
