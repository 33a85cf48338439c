import { ROUTES } from '@zestover/core';
import { describe, expect, test } from 'vitest';
import { accountContract } from './account';
import { fridgeContract } from './fridge';
import { lateChangeContract } from './late-changes';
import { planContract } from './plan';
import { recipeContract } from './recipes';
import { scanContract } from './scans';
import { useBothServers } from './servers';

describe.each(await useBothServers())('$name', (server) => {
  accountContract(server);
  fridgeContract(server);
  scanContract(server);
  recipeContract(server);
  planContract(server);
  lateChangeContract(server);

  test('the tests above have reached every route', () => {
    expect([...server.reached].sort()).toEqual(Object.keys(ROUTES).sort());
  });
});
