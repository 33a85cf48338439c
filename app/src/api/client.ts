import {
  APP_TIMEOUT_MS,
  fillPath,
  ROUTES,
  type Route,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from '@zestover/core';
import axios, { type AxiosAdapter } from 'axios';
import { asProblem, needsInternet } from './problem';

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
    const { status, data } = await http.request({
      method: route.method,
      url: fillPath(route.path, request.params),
      params: request.query,
      data: request.photo ? photoForm(request.photo) : request.body,
      signal: request.signal,
      responseType: route.image && 'blob',
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': request.idempotencyKey },
    });
    if (status === 204) return undefined;
    // A Wi-Fi sign-in page also answers 200, and must not count as the server accepting an edit.
    if (typeof data !== 'object') throw needsInternet();
    return data;
  }

  /** The API as one session sees it, so that a late request never travels under another account's token. */
  return function apiFor(session?: { token: string; onRefused(): void }): Api {
    return (name, request) =>
      send(ROUTES[name], request as AnyRequest, session?.token).catch((error: unknown) => {
        const problem = asProblem(error);
        if (problem.code === 'signed-out') session?.onRefused();
        throw problem;
      });
  };
}

function photoForm(photo: Blob): FormData {
  const form = new FormData();
  form.append('photo', photo);
  return form;
}
