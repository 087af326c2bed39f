import { randomBytes } from 'node:crypto';
import { lookup, Resolver } from 'node:dns/promises';
import { CompanionError, toProblem, type ProblemCode } from '../../core/errors';
import type { Connected } from '../../core/status';
import { describeProblem } from '../../localization';
import type { Context } from '../context';
import { follow, withController, type Driven } from '../controllers';
import { Exit, EXIT_STATUS } from '../exitStatus';

const HOPS = ['rights', 'adapter', 'link', 'pairing', 'data', 'dns'] as const;
type Hop = (typeof HOPS)[number];

interface Finding {
  hop: Hop;
  cure: string;
  status: number;
}

const HOP_BY_STATUS: Partial<Record<number, Hop>> = {
  [Exit.rights]: 'rights',
  [Exit.noPhone]: 'link',
  [Exit.unpaired]: 'pairing',
  [Exit.refused]: 'data',
};
const HOP_BY_CODE: Partial<Record<ProblemCode, Hop>> = {
  keys_unreadable: 'pairing',
  keys_newer: 'pairing',
  blocked: 'pairing',
  pending: 'pairing',
};

function diagnose({ t }: Context, error: unknown): Finding {
  const problem = toProblem(error);
  const status = EXIT_STATUS[problem.code];
  // Most problems name their own cure.
  const cure = `${describeProblem(t, problem)} ${t(`cli.doctor.cure.${problem.code}`, '')}`.trim();
  return { hop: HOP_BY_CODE[problem.code] ?? HOP_BY_STATUS[status] ?? 'adapter', cure, status };
}

/** Asks for a name that no cache can hold. Hearing that it does not exist is a fine answer. */
async function answers(ask: (name: string) => Promise<unknown>): Promise<boolean> {
  return ask(`${randomBytes(6).toString('hex')}.example.com`).then(
    () => true,
    ({ code }) => code === 'ENOTFOUND' || code === 'ENODATA',
  );
}

async function examineConnected({ t }: Context, connected: Connected): Promise<Finding | null> {
  const { paused, uplink, dns } = connected;
  const finding = (hop: Hop, status: number, ...keys: string[]) => ({
    hop,
    status,
    cure: keys.map((key) => t(key)).join(' '),
  });
  if (uplink !== 'up')
    return finding('data', Exit.refused, `uplink.${uplink}`, `cli.doctor.uplink.${uplink}`);
  if (paused) return finding('data', Exit.refused, `paused.${paused}`, 'cli.doctor.paused');
  const resolver = new Resolver({ timeout: 5000, tries: 2 });
  resolver.setServers([dns]);
  if (!(await answers((name) => resolver.resolve4(name))))
    return finding('dns', Exit.refused, 'cli.doctor.phoneDns');
  return (await answers(lookup)) ? null : finding('dns', Exit.system, 'cli.doctor.systemDns');
}

/** Throws, or finds, the first fault. A computer that is not connected is, just for the test. */
async function examine(context: Context, controller: Driven): Promise<Finding | null> {
  const trial = controller.status().connection.state === 'off';
  if (trial && controller.status().phones.length === 0) {
    // Connecting would stop at the missing pairing, before it tried the hops ahead of that.
    await (await context.platform.openAdapter()).close();
    await controller.run({ type: 'search' });
    if (!controller.status().found?.length) throw new CompanionError('no_phone');
  }
  try {
    await controller.run({ type: 'connect', wait: false });
    const outcome = await follow(
      controller,
      context.stop,
      ({ connection }) => connection.state !== 'connecting' && connection,
    );
    if (outcome?.state === 'connected') return await examineConnected(context, outcome);
    const problem = outcome?.state === 'reconnecting' ? null : outcome?.problem;
    throw new CompanionError(problem?.code ?? 'link_lost', problem?.detail);
  } finally {
    if (trial) await controller.run({ type: 'disconnect' });
  }
}

export async function doctor(context: Context): Promise<number> {
  const { terminal, t, stop } = context;
  const notes: string[] = [];
  const run = async (controller: Driven) => {
    const finding = await examine(context, controller);
    const { warning, connection } = controller.status();
    if (warning) notes.push(describeProblem(t, warning));
    if (!finding) notes.push(t('cli.doctor.healthy'));
    if (!finding && connection.state === 'off') notes.push(t('cli.howToConnect'));
    return finding;
  };
  const finding = await withController(context, run, 'foreground').catch((error) =>
    diagnose(context, error),
  );
  if (stop.aborted) return Exit.interrupted;

  const broken = finding ? HOPS.indexOf(finding.hop) : HOPS.length;
  const names = HOPS.map((hop) => t(`cli.doctor.hop.${hop}`));
  const width = Math.max(...names.map((name) => name.length)) + 2;
  names.forEach((name, index) => {
    const verdict = index < broken ? 'works' : index === broken ? 'broken' : 'skipped';
    terminal.say(name.padEnd(width) + t(`cli.doctor.${verdict}`, { cure: finding?.cure }));
  });
  for (const note of notes) terminal.say(note);
  return finding?.status ?? Exit.ok;
}
