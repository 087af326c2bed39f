import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildArchive } from './companionArchive';
import { fetchRuntimes } from './companionArchive/runtimes';
import { SYSTEMS } from './companionArchive/systems';

// Without --with-runtimes, an archive needs Node on the computer, and on Windows wintun.dll too.
const { values } = parseArgs({ options: { 'with-runtimes': { type: 'boolean' } } });
const dist = path.join(import.meta.dirname, '../dist');

for (const system of SYSTEMS) {
  const runtimes = values['with-runtimes'] ? await fetchRuntimes(system) : {};
  console.log(path.relative('.', await buildArchive(system, dist, runtimes)));
}
