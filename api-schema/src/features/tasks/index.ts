export * from './endpoints';
export * from './message-text';
export * from './task';
