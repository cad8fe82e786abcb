export * from './endpoints';
export * from './from-message';
export * from './order';
export * from './replies';
export * from './schemas';
export * from './versions';
