export * from './billing';
export * from './quota';
export * from './scan-day';
export * from './settings';
export * from './tiers';
