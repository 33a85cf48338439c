import type { Api } from './client';
import { asProblem } from './problem';

export const weekReads = {
  week: (api: Api) =>
    api('getWeekPlan', {}).catch((error: unknown) => {
      if (asProblem(error).code === 'not-found') return null;
      throw error;
    }),
};
