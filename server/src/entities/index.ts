export * from './account';
export * from './fridge';
export * from './planning';
export * from './recipes';
export * from './requests';
export * from './scans';
