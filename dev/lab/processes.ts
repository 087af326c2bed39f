/** What Linux tells about a process. */
import { readdirSync, readFileSync } from 'node:fs';

export const descriptorsOf = (pid: number) => readdirSync(`/proc/${pid}/fd`).length;

export function residentMbOf(pid: number): number {
  return (
    (Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) * 1024) / 1e6
  );
}

/** User and system time, of all its threads. */
export function cpuSecondsOf(pid: number): number {
  const fields = readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ')[1].split(' ');
  return (Number(fields[11]) + Number(fields[12])) / 100;
}
