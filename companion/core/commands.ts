import * as z from 'zod/mini';
import type { Unsubscribe } from './platform';
import type { Status } from './status';

const text = z.string().check(z.maxLength(200));
const optionalText = z.optional(text);

export const commandSchema = z.discriminatedUnion('type', [
  /** Resolves when `found` is fresh. */
  z.object({ type: z.literal('search') }),
  /** Resolves at once; `pairing` tells the rest. It does not connect. */
  z.object({ type: z.literal('pair'), address: optionalText, name: optionalText }),
  z.object({ type: z.literal('answerPairing'), matches: z.boolean() }),
  /** Ends a pairing, or dismisses its result. */
  z.object({ type: z.literal('cancelPairing') }),
  /**
   * Resolves at once; `connection` tells the rest. `phone` is a name, a fingerprint or an address.
   * Until the first connection, `wait: true` outlasts an absent phone and a block, `wait: false`
   * outlasts nothing, and the default outlasts only a phone that asks to try again.
   */
  z.object({ type: z.literal('connect'), phone: optionalText, wait: z.optional(z.boolean()) }),
  z.object({ type: z.literal('disconnect') }),
  /** `phone` is a name or a fingerprint, and may be left out when only one is paired. */
  z.object({ type: z.literal('forget'), phone: optionalText }),
  /** Without a passphrase, it uses the one that a paired phone gave for that group. */
  z.object({ type: z.literal('joinGroup'), name: text, passphrase: optionalText }),
  z.object({ type: z.literal('setService'), enabled: z.boolean() }),
]);

export type Command = z.infer<typeof commandSchema>;

/** What the command line and the window drive, in this process or in the running instance. */
export interface Controller {
  status(): Status;
  subscribe(listener: (status: Status) => void): Unsubscribe;
  /** Rejects with a `CompanionError`. */
  run(command: Command): Promise<void>;
  /** A local controller disconnects and undoes everything. A remote one only lets go. */
  close(): Promise<void>;
}
