import { NO_BILLING } from '@zestover/core';
import { runUntilStopped } from './lifecycle';
import { startServer } from './start-server';

await runUntilStopped(() => startServer(process.env, () => NO_BILLING));
