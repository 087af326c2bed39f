import { customAlphabet, random } from 'nanoid';
import { z } from 'zod';
import type { GroupCredentials } from '../types/records';

/** No capitals, and none of 0, o, 1, i and l, which people mistake for each other. */
const plainText = customAlphabet('abcdefghjkmnpqrstuvwxyz23456789');

/** Android wants "DIRECT-" and two characters first. The passphrase holds 59 random bits. */
export const newGroupCredentials = (): GroupCredentials => ({
  name: `DIRECT-${plainText(2)}-Towline-${plainText(4)}`,
  passphrase: `${plainText(4)}-${plainText(4)}-${plainText(4)}`,
});

/** Any 32 random bytes are an X25519 private key. */
export const newPrivateKey = (): string => z.util.uint8ArrayToBase64(random(32));

/** Also true of the names that this phone had before a renewal. */
export const isOwnGroupName = (name: string): boolean => /^DIRECT-\w\w-Towline-/.test(name);
