/** What the owner can ask for. */
export * from './computers';
export { copyText, fixPermission, openSettings, requestPermission, retryGroup } from './device';
export * from './dns';
export { openKeychain, renewGroup, renewIdentity } from './keychain';
export { approvePairing, closePairing, openPairing, rejectPairing } from './pairing';
export * from './routing';
export * from './settings';
export * from './sharing';
export { retrySave, retryStartup } from './storage';
export { resetUsage, saveLimits } from './usage';
