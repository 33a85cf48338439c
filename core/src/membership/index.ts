export * from './billing';
export * from './quota';
export * from './settings';
export * from './tiers';
