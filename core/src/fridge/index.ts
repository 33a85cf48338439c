export * from './alerts';
export * from './days';
export * from './expiry';
export * from './handling';
export * from './impact';
export * from './items';
export * from './portions';
export * from './receipt-items';
