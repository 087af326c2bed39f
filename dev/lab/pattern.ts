import { createHash } from 'node:crypto';

// A prime length, so that a piece moved by any buffer's size changes the hash.
const block = createHash('shake128', { outputLength: 1_000_003 }).update('lab').digest();

/** The bytes that the lab's server sends for `/bytes/SIZE`. */
export function* pattern(size: number): Generator<Buffer> {
  for (let left = size; left > 0; left -= block.length) yield block.subarray(0, left);
}

export function patternSha256(size: number): string {
  const hash = createHash('sha256');
  for (const piece of pattern(size)) hash.update(piece);
  return hash.digest('hex');
}
