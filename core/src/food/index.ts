export * from './fold-text';
export * from './food';
export * from './matching';
export * from './pictures';
export * from './quantity-text';
export * from './units';
