import { runPump } from './core/pump/runPump';

runPump(
  process.platform === 'win32'
    ? (await import('./windows/driver')).createWindowsDriver()
    : (await import('./linux/driver')).createLinuxDriver(),
);
