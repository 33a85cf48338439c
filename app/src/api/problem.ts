import { NO_FOOD_FOUND, REFUSAL_STATUS, refusalSchema, type RefusalCode } from '@zestover/core';
import { isAxiosError, isCancel } from 'axios';
import { commonWords } from '../i18n/common';

/** Every way in which a request can fail, with a sentence for the cook. */
export class Problem extends Error {
  constructor(
    readonly code: RefusalCode | 'offline' | 'cancelled',
    message: string,
    readonly accountDeleted?: true,
  ) {
    super(message);
  }
}

export const needsInternet = () => new Problem('offline', commonWords.needsInternet);

export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (isCancel(error)) return new Problem('cancelled', commonWords.cancelled);
  if (!isAxiosError(error)) return new Problem('internal', commonWords.wentWrong);
  if (error.code === 'ETIMEDOUT') return new Problem('timeout', commonWords.tookTooLong);
  if (!error.response) return needsInternet();

  const refusal = refusalSchema.safeParse(error.response.data).data;
  if (refusal) return new Problem(refusal.code, refusal.message, refusal.accountDeleted);
  if (error.response.status === 401) return new Problem('signed-out', commonWords.signedOut);
  if (error.response.status === 422) return new Problem('no-food-found', NO_FOOD_FOUND);
  return new Problem('unavailable', commonWords.wentWrong);
}

/** Whether sending the same request again could ever give another answer. */
export function mayPass({ code }: Problem): boolean {
  if (code === 'offline' || code === 'cancelled') return true;
  return code === 'signed-out' || code === 'rate-limited' || REFUSAL_STATUS[code] >= 500;
}
