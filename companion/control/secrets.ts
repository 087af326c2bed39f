import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export const createSecret = () => randomBytes(32).toString('base64url');

/** Shows that a server knows the token, without revealing it. The port defeats a relay. */
export const proofOf = (token: string, port: number, challenge: string) =>
  createHmac('sha256', token).update(`${port} ${challenge}`).digest('base64url');

export function sameSecret(offered: string, known: string): boolean {
  const [a, b] = [Buffer.from(offered), Buffer.from(known)];
  return a.length === b.length && timingSafeEqual(a, b);
}
