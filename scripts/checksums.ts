/** Writes SHA256SUMS for every file in dist/, or in the given folder, as `sha256sum -c` reads it. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SUMS = 'SHA256SUMS';
const folder = process.argv[2] ?? path.join(import.meta.dirname, '../dist');
const inFolder = (name: string) => path.join(folder, name);

const sums = (existsSync(folder) ? readdirSync(folder) : [])
  .filter((name) => name !== SUMS && statSync(inFolder(name)).isFile())
  .sort()
  .map(
    (name) =>
      `${createHash('sha256')
        .update(readFileSync(inFolder(name)))
        .digest('hex')}  ${name}\n`,
  )
  .join('');

if (!sums) {
  console.error(`There is nothing in ${folder}. Build the companion or the app first.`);
  process.exit(1);
}
writeFileSync(inFolder(SUMS), sums);
process.stdout.write(sums);
