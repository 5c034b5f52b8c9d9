export * from './areas';
export * from './events';
export * from './groups';
export * from './settings';
export * from './tourStops';
