import { Refusal } from '@zestover/core';
import OpenAI from 'openai';

/** A self-hosted server that speaks the OpenAI protocol, and the model to ask it for. */
export interface ModelServer {
  baseUrl: string;
  apiKey?: string;
  model: string;
}

export function connectTo({ baseUrl, apiKey }: ModelServer): OpenAI {
  // The client would take an empty address to mean its vendor's host.
  if (!URL.canParse(baseUrl)) throw new Error('A model server needs a full address.');
  const headers = {
    accept: 'application/json',
    'content-type': 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey || 'none',
    maxRetries: 0,
    logLevel: 'off',
    // The client's own headers draw on OPENAI_* variables, which are meant for another host.
    fetch: (url, request) => fetch(url, { ...request, headers, redirect: 'error' }),
  });
}

/** The app would read an upstream 401 or 429 as ours, so every failure becomes one of two refusals. */
export async function refuseOnFailure<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    const refusal = signal.aborted
      ? new Refusal('timeout', 'That took too long – try again.')
      : new Refusal('model-failed', "The AI couldn't answer – try again.");
    throw Object.assign(refusal, { cause });
  }
}
