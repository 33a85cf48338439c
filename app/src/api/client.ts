import {
  APP_TIMEOUT_MS,
  fillPath,
  ROUTES,
  type Route,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from '@zestover/core';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { asProblem, needsInternet, type Problem } from './problem';

interface Extras {
  signal?: AbortSignal;
  idempotencyKey?: string;
  photo?: Blob;
}

type AnyRequest = Extras & { params?: Record<string, string>; query?: unknown; body?: unknown };
type Reply<Name extends RouteName> = (typeof ROUTES)[Name] extends { image: true } ? Blob : RouteReply<Name>;

/** Calls a route of the contract. It rejects only with a Problem. */
export type Api = <Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name> & Extras,
) => Promise<Reply<Name>>;

export function createClient(baseURL: string, adapter?: AxiosAdapter) {
  const http = axios.create({
    baseURL,
    ...(adapter && { adapter }),
    timeout: APP_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function send(route: Route, request: AnyRequest, token?: string) {
    const response = await http.request({
      method: route.method,
      url: fillPath(route.path, request.params),
      params: request.query,
      data: request.photo ? photoForm(request.photo) : request.body,
      signal: request.signal,
      responseType: route.image && 'blob',
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': request.idempotencyKey },
    });
    if (!isFromOurServer(route, response)) throw needsInternet();
    return response.status === 204 ? undefined : response.data;
  }

  /** The API as one session sees it, so that a late request never travels under another account's token. */
  return function apiFor(session?: { token: string; onRefused(problem: Problem): void }): Api {
    return (name, request) =>
      send(ROUTES[name], request as AnyRequest, session?.token).catch((error: unknown) => {
        const problem = asProblem(error);
        if (problem.code === 'signed-out') session?.onRefused(problem);
        throw problem;
      });
  };
}

/** A Wi-Fi sign-in page also answers 200, and must count neither as data nor as an accepted edit. */
function isFromOurServer({ reply, image }: Route, { status, headers, data }: AxiosResponse): boolean {
  if (image) return String(headers['content-type']).startsWith('image/');
  return reply ? hasFieldsOf(reply, data) : status === 204;
}

/** Looks at the top level only, which is quick, and lets a newer server add values that this app does not know. */
function hasFieldsOf(schema: z.core.$ZodType, data: unknown): boolean {
  if (schema instanceof z.ZodNullable) return data === null || hasFieldsOf(schema.unwrap(), data);
  if (typeof data !== 'object' || data === null) return false;
  const fields = Object.entries<z.ZodType>(schema instanceof z.ZodObject ? schema.shape : {});
  return fields.every(([name, field]) => name in data || field.safeParse(undefined).success);
}

function photoForm(photo: Blob): FormData {
  const form = new FormData();
  form.append('photo', photo);
  return form;
}
