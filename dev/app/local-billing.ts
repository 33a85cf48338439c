import type { Billing, Subscription } from '@zestover/core';
import axios from 'axios';
import { asProblem } from '../../app/src/api/problem';
import type { Device } from '../../app/src/device/device';

type BillingState = Subscription['status'] | 'none';

/** Billing that the dev server grants on request. */
export function localBilling({ apiUrl, tokenStore }: Pick<Device, 'apiUrl' | 'tokenStore'>): Billing & {
  setState(status: BillingState): Promise<unknown>;
} {
  async function ask(method: 'get' | 'post', action: string, data?: object) {
    const headers = { Authorization: `Bearer ${await tokenStore.read()}` };
    try {
      return (await axios({ method, url: `${apiUrl}/dev/billing/${action}`, data, headers })).data;
    } catch (error) {
      throw asProblem(error);
    }
  }
  return {
    getPlans: () => ask('get', 'plans'),
    purchase: (plan) => ask('post', 'purchase', { plan }),
    restore: () => ask('post', 'restore'),
    status: () => ask('get', 'status'),
    setState: (status) => ask('post', 'state', { status }),
  };
}
