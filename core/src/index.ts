export * from './contract';
export * from './cooking';
export * from './food';
export * from './fridge';
export * from './membership';
export * from './nutrition';
export * from './planning';
export * from './safety';
