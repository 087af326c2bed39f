import { runCli } from './cli/runCli';

// Each system's code binds its libraries as it loads, so only one may be loaded.
await runCli(
  process.platform === 'win32'
    ? (await import('./windows')).createWindowsPlatform()
    : (await import('./linux')).createLinuxPlatform(),
);
