import type * as z from 'zod';

interface RouteShape {
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A request without a body counts as sending `{}`. */
  body?: z.ZodType;
  /** Without this or `image`, the answer is 204. */
  reply?: z.ZodType;
  /** Needs no session. */
  open?: true;
  /** Answers 201. */
  creates?: true;
  /** Takes the multipart field `photo`. */
  photo?: true;
  /** Answers with a JPEG. */
  image?: true;
}

export interface Route extends RouteShape {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  summary: string;
}

export function route<Shape extends RouteShape>(
  method: Route['method'],
  path: string,
  summary: string,
  shape: Shape,
) {
  return { method, path, summary, ...shape };
}

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

export function takesKey({ method, path }: Route): boolean {
  return method === 'patch' || (method === 'post' && !path.startsWith('/auth/'));
}

/** Equal for a request with an Idempotency-Key and each of its repeats. */
export function identityOf(route: Route, { path, key, body }: { path: string; key: string; body: unknown }) {
  if (!takesKey(route)) return undefined;
  const changesRecord = route.method === 'patch' && route.params;
  return changesRecord ? `${path} ${key} ${JSON.stringify(body)}` : `${path} ${key}`;
}
