import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@zestover/core';
import express, { type Request, type Response } from 'express';
import type * as z from 'zod';

// Whatever its content type says: a body that was passed over would count as `{}`, and lose an edit.
const receiveJson = promisify(express.json({ limit: LIMITS.jsonBytes, type: () => true }));

export async function bodyOf(request: Request, response: Response): Promise<unknown> {
  await receiveJson(request, response).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? new Refusal('too-large', `This request is too large. The limit is ${LIMITS.jsonBytes / 1024} KB.`)
      : new Refusal('invalid', 'The body of this request is not a JSON object.');
  });
  return request.body ?? {};
}

export function validated<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('invalid', [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}
