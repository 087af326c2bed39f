export * from './computers';
export * from './notices';
export * from './sharing';
export * from './usage';
