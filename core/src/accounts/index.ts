export * from './colours';
export * from './endpoints';
export * from './schemas';
