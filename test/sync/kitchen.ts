import type { AxiosAdapter } from 'axios';
import { createClient } from '../../app/src/api/client';
import { createMemoryServer, type MemoryServer } from '../memory-server';
import { adapterFor } from '../memory-server/transports';
import { recipeWith } from '../server/samples';
import { createPhone, SAM } from './phone';

export const PHOTO = new Blob(['jpeg']);

/** Sam's account as the server has it, whatever the phones' signal. */
export function backDoorTo(server: MemoryServer) {
  const adapter: AxiosAdapter = (config) => {
    config.headers.setAuthorization(`Bearer ${server.startSession(SAM).token}`);
    return adapterFor(server.carryOut)(config);
  };
  return createClient('', adapter)();
}

/** Sam has 500 g of chicken that cost €6, a recipe for it, and a phone that is up to date. */
export async function samsKitchen() {
  const server = createMemoryServer();
  const onServer = backDoorTo(server);
  const chicken = await onServer('addItem', {
    body: { name: 'Chicken', quantity: 500, unit: 'g', pricePaidEur: 6 },
  });
  const recipe = await onServer('addRecipe', {
    body: recipeWith([{ name: 'chicken', quantity: 100, unit: 'g' }]),
  });

  async function newPhone() {
    const phone = createPhone(server);
    await phone.signIn();
    return phone;
  }
  const phone = await newPhone();
  const { userId } = phone.account();
  return { server, onServer, phone, newPhone, userId, home: server.householdOf(userId), chicken, recipe };
}
