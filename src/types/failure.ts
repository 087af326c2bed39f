export type FailureReason =
  /** Storage refused, and nothing changed. */
  | 'storage'
  /** The keychain refused, and nothing changed. */
  | 'keychain'
  | 'invalid'
  | 'duplicate_rule'
  | 'too_many_rules'
  | 'too_many_computers'
  /** Android would not do it: a settings page, the share sheet or a permission dialog. */
  | 'system';

/** Why something that the owner asked for did not happen. The screens word the reason. */
export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(reason);
    this.name = 'Failure';
    this.reason = reason;
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'system';
}
