export * from './dinners';
export * from './shopping-items';
export * from './shopping-list';
export * from './week';
