import type { Api } from './client';

export const weekReads = {
  week: (api: Api) => api('getWeekPlan', {}),
};
