/** The official binaries with which an archive runs on a computer that has nothing installed. */
import { createHash } from 'node:crypto';
import { unzipSync } from 'fflate';
import { type Files, untar } from './files';
import type { System } from './systems';

const OFFICIAL = {
  nodeSite: 'https://nodejs.org/dist',
  nodeVersion: 'v22.22.2',
  wintunUrl: 'https://www.wintun.net/builds/wintun-0.14.1.zip',
  // As Wintun's authors pinned it in wireguard-windows, commit 74adc4a1.
  wintunSha256: '07c256185d6ee3652e09fa55c0b673e2624b565e02c4b9091c79ca7d2f24ef51',
};
type Sources = typeof OFFICIAL;

async function download(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}

/** `picks` gives, for each of our paths, the path in the downloaded archive. */
async function takeFrom(
  url: string,
  sha256: string,
  picks: Record<string, string>,
): Promise<Files> {
  const archive = await download(url);
  const actual = createHash('sha256').update(archive).digest('hex');
  if (actual !== sha256) throw new Error(`${url} has the SHA-256 ${actual}, not ${sha256}.`);
  const wanted = new RegExp(`^(${Object.values(picks).join('|')})$`);
  const files = url.endsWith('.zip')
    ? unzipSync(archive, { filter: ({ name }) => wanted.test(name) })
    : await untar(archive, wanted);
  return Object.fromEntries(
    Object.entries(picks).map(([ours, theirs]) => {
      if (!files[theirs]) throw new Error(`${url} has no ${theirs}.`);
      return [ours, files[theirs]];
    }),
  );
}

async function fetchNode(system: System, { nodeSite, nodeVersion }: Sources): Promise<Files> {
  const windows = system === 'windows';
  const folder = `node-${nodeVersion}-${windows ? 'win' : 'linux'}-x64`;
  const archive = `${folder}.${windows ? 'zip' : 'tar.gz'}`;
  const sums = String(await download(`${nodeSite}/${nodeVersion}/SHASUMS256.txt`));
  const line = sums.split('\n').find((each) => each.endsWith(`  ${archive}`));
  if (!line) throw new Error(`Node publishes no SHA-256 for ${archive}.`);
  return takeFrom(`${nodeSite}/${nodeVersion}/${archive}`, line.split(' ')[0], {
    [windows ? 'app/node.exe' : 'app/node']: `${folder}/${windows ? 'node.exe' : 'bin/node'}`,
    'licences/node.txt': `${folder}/LICENSE`,
  });
}

export async function fetchRuntimes(system: System, sources = OFFICIAL): Promise<Files> {
  const node = await fetchNode(system, sources);
  if (system === 'linux') return node;
  const wintun = await takeFrom(sources.wintunUrl, sources.wintunSha256, {
    'app/wintun.dll': 'wintun/bin/amd64/wintun.dll',
    'licences/wintun.txt': 'wintun/LICENSE.txt',
  });
  return { ...node, ...wintun };
}
