import { PLANS, SUBSCRIPTION_STATUSES } from '@zestover/core';
import express, { type RequestHandler, type Router } from 'express';
import * as z from 'zod';
import type { ServerParts } from '../../server/src/parts/server-parts';
import { bodyOf, validated } from '../../server/src/routes/input';
import { answerWithRefusal } from '../../server/src/routes/refusals';
import { visitorOf } from '../../server/src/services/caller';
import { requireCaller } from '../../server/src/services/sessions';
import type { DevStatus } from './dev-status';
import type { LocalBilling } from './local-billing';

const purchaseSchema = z.object({ plan: z.enum(PLANS) });
const stateSchema = z.object({ status: z.enum([...SUBSCRIPTION_STATUSES, 'none']) });

/** What the preview's panel of stand-ins calls. */
export function devRouter(
  parts: ServerParts,
  billingFor: (userId: string) => LocalBilling,
  status: DevStatus,
): Router {
  const withBilling =
    (answer: (billing: LocalBilling, body: unknown) => Promise<unknown>): RequestHandler =>
    async (request, response) => {
      const { user } = await requireCaller(visitorOf(parts), request.headers.authorization);
      response.json(await answer(billingFor(user.id), await bodyOf(request, response)));
    };

  // prettier-ignore
  return express.Router()
    .get('/status', (_request, response) => response.json(status))
    .get('/billing/plans', withBilling((billing) => billing.getPlans()))
    .get('/billing/status', withBilling((billing) => billing.status()))
    .post('/billing/purchase', withBilling((billing, body) => billing.purchase(validated(purchaseSchema, body).plan)))
    .post('/billing/restore', withBilling((billing) => billing.restore()))
    .post('/billing/state', withBilling((billing, body) => billing.setState(validated(stateSchema, body).status)))
    .use(answerWithRefusal(parts.log));
}
