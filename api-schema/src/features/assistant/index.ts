export * from './answer';
export * from './endpoints';
export * from './suggestions';
