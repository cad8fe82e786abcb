export * from './endpoints';
export * from './schemas';
export * from './search-text';
