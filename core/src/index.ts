export * from './accounts';
export * from './api';
export * from './endpoints';
export * from './flags';
export * from './messages';
export * from './reading';
export * from './todos';
export * from './users';
