export * from './endpoints';
export * from './limits';
export * from './schemas';
