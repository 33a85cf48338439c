import { Refusal } from '@zestover/core';
import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const CAUSES_LOGGED = 4;

/**
 * A library's message can quote a query's values, an address or a prompt. So an error is logged by its type,
 * codes and stack frames, and only words of our own are kept.
 */
function describeError(error: unknown, depth = 0, isCauseOfRefusal = false): object | undefined {
  if (!(error instanceof Error) || depth > CAUSES_LOGGED) return undefined;
  const { code, status, responseCode, constraint } = error as Error & Record<string, unknown>;
  const isOurs = error instanceof Refusal || (isCauseOfRefusal && error.constructor === Error && !code);
  return {
    type: error.constructor.name,
    message: isOurs ? error.message : undefined,
    code,
    status: status ?? responseCode,
    constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: describeError(error.cause, depth + 1, error instanceof Refusal),
  };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: (error: unknown) => describeError(error) } }, destination);
}

/** Names the route and never the path, which can hold a share or export code. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.once('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const status = response.writableFinished ? response.statusCode : 'cancelled';
      log.info({ method: request.method, route, status, ms: Math.round(performance.now() - start) });
    });
    next();
  };
}
