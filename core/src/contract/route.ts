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
