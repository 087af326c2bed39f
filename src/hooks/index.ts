export * from './reads';
export { default as StoreProvider } from './StoreProvider';
export * from './writes';
