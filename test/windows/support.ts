import { containsCidr } from 'cidr-tools';
import { until } from '../../dev/lab/waiting';

export const SLOWLY = { timeout: 60_000, interval: 100 };

/** Starts dev/windows/remote.ts. `call` rejects with the companion's problem. */
export async function startRemote(wine, machine) {
  const program = await wine.run(wine.command('remote'));
  const port = await until('the remote to start', program.output);
  if (!Number(port)) throw new Error((await program.finished).output);
  return {
    async call(...request) {
      const { stdout } = await machine.run('curl', [
        '-sS',
        '--data-binary',
        JSON.stringify(request),
        `127.0.0.1:${Number(port)}`,
      ]);
      const { value, problem } = JSON.parse(stdout);
      if (problem) throw Object.assign(new Error(`${problem.code}: ${problem.detail}`), problem);
      return value;
    },
    async kill() {
      program.kill();
      await program.finished;
    },
  };
}

/** Judges a connection as Windows would: each sublayer's heaviest match decides, and a block wins. */
export async function isBlocked(wine, via, to, port) {
  const filters = (await wine.facts('filter'))
    .map((fact) => Object.fromEntries(fact.split(' ').map((pair) => pair.split('='))))
    .filter((filter) => filter.family === (to.includes(':') ? '6' : '4'))
    .filter((filter) => !filter.via || filter.via === via)
    .filter((filter) => !filter.port || filter.port === String(port))
    .filter((filter) => !filter.to || containsCidr(filter.to, to))
    .sort((a, b) => a.weight - b.weight);
  const verdicts = new Map(filters.map(({ sublayer, action }) => [sublayer, action]));
  return [...verdicts.values()].includes('block');
}
