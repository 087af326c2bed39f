import { constants } from 'node:os';
import { execa } from 'execa';
import { fail } from '../../scripts/fail';
import { requireLab, startLab } from '.';

requireLab();
const command = process.argv.length > 2 ? process.argv.slice(2) : [process.env.SHELL ?? 'sh'];
const lab = await startLab().catch((error: Error) => fail(error.message));
try {
  const computer = await lab.addConnectedComputer();
  const [enter, ...prefix] = computer.prefix;
  const running = execa(enter, [...prefix, ...command], {
    stdio: 'inherit',
    reject: false,
    env: {
      LAB_COMPUTER: computer.namespace,
      LAB_PHONE: lab.phone.namespace,
      LAB_INTERNET: lab.internet.namespace,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => running.kill(signal));
  const { exitCode, signal } = await running;
  process.exitCode = signal ? 128 + constants.signals[signal] : exitCode;
} finally {
  await lab.stop();
}
