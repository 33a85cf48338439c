export * from './cook-meal';
export * from './linking';
export * from './screening';
