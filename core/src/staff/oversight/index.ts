export * from './changes';
export * from './fairPlay';
export * from './reports';
export * from './scopes';
export * from './signIn';
