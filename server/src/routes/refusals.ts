import { finished } from 'node:stream/promises';
import { Refusal, REFUSAL_STATUS } from '@zestover/core';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutage, isOwnerGone } from '../database';

const UPLOAD_PATIENCE_MS = 2000;

export function refuseUnknownPath(): never {
  throw new Refusal('not-found', 'There is nothing at this address.');
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError || isOwnerGone(error))
    return new Refusal('not-found', 'This is no longer there.');
  if (isDatabaseOutage(error))
    return new Refusal('unavailable', 'The server is busy. Try again in a moment.');
  return new Refusal('internal', 'Something went wrong on our side. Try again.');
}

/** A phone that is cut off in mid-upload reports a network error, and never reads the refusal. */
async function discardUpload(request: Request): Promise<void> {
  if (request.complete) return;
  const signal = AbortSignal.timeout(UPLOAD_PATIENCE_MS);
  await finished(request.unpipe().resume(), { signal }).catch(() => undefined);
}

export function answerWithRefusal(log: Logger): ErrorRequestHandler {
  return async (err: unknown, request, response, _next) => {
    const { code, message, accountDeleted } = asRefusal(err);
    const wasCancelled = code === 'timeout' && response.closed;
    if (REFUSAL_STATUS[code] >= 500 && !wasCancelled) log.error({ err }, message);
    // A reply that failed halfway has been cut off, so that it cannot pass for a whole one.
    if (response.headersSent) return;
    await discardUpload(request);
    response.status(REFUSAL_STATUS[code]).json({ code, message, accountDeleted });
  };
}
