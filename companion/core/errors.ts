/** Each code has a sentence under `problem` in companion/localization, and an exit status. */
export const PROBLEM_CODES = [
  'unexpected',
  'bad_address',
  'bad_name',
  'bad_group',
  'no_rights',
  'elevation_failed',
  'already_running',
  'not_running',
  'no_tun',
  'no_wintun',
  'adapter_busy',
  'adapter_failed',
  'network_failed',
  'not_suppressed',
  'keys_unreadable',
  'keys_newer',
  'keys_unwritable',
  'no_wifi',
  'join_failed',
  'no_service_manager',
  'service_unsafe_folder',
  'service_failed',
  'no_browser',
  'no_phone',
  'several_phones',
  'unknown_phone',
  'link_lost',
  'link_error',
  'gave_up',
  'other_version',
  'not_paired',
  'forgotten',
  'other_phone',
  'pairing_closed',
  'pairing_busy',
  'pairing_rejected',
  'pairing_not_saved',
  'pairing_cancelled',
  'codes_differ',
  'blocked',
  'pending',
  'phone_full',
  'no_uplink',
  'stopped',
  'disconnected',
  'replaced',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

export interface Problem {
  code: ProblemCode;
  /** A path, or the system's own words. Never a route or anything else that was visited. */
  detail?: string;
}

export class CompanionError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly detail?: string,
  ) {
    super(detail ? `${code}: ${detail}` : code);
  }
}

export function toError(error: unknown, otherwise: ProblemCode = 'unexpected'): CompanionError {
  if (error instanceof CompanionError) return error;
  return new CompanionError(otherwise, error instanceof Error ? error.message : String(error));
}

export function toProblem(error: unknown, otherwise?: ProblemCode): Problem {
  const { code, detail } = toError(error, otherwise);
  return { code, detail };
}
