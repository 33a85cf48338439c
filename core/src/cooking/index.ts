export * from './cook-meal';
export * from './drafts';
export * from './linking';
export * from './recipes';
export * from './request';
export * from './scaling';
export * from './screening';
