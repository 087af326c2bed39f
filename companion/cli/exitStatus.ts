import type { ProblemCode } from '../core/errors';

export const Exit = {
  ok: 0,
  unexpected: 1,
  usage: 2,
  rights: 3,
  noPhone: 4,
  unpaired: 5,
  refused: 6,
  system: 7,
  interrupted: 130,
} as const;

export const EXIT_STATUS: Record<ProblemCode, number> = {
  unexpected: Exit.unexpected,

  bad_address: Exit.usage,
  bad_name: Exit.usage,
  bad_group: Exit.usage,
  several_phones: Exit.usage,
  unknown_phone: Exit.usage,

  no_rights: Exit.rights,
  elevation_failed: Exit.rights,

  no_phone: Exit.noPhone,
  join_failed: Exit.noPhone,
  link_lost: Exit.noPhone,
  link_error: Exit.noPhone,
  gave_up: Exit.noPhone,
  other_version: Exit.noPhone,

  not_paired: Exit.unpaired,
  forgotten: Exit.unpaired,
  other_phone: Exit.unpaired,
  pairing_closed: Exit.unpaired,
  pairing_busy: Exit.unpaired,
  pairing_rejected: Exit.unpaired,
  pairing_not_saved: Exit.unpaired,
  pairing_cancelled: Exit.unpaired,
  codes_differ: Exit.unpaired,

  blocked: Exit.refused,
  pending: Exit.refused,
  phone_full: Exit.refused,
  no_uplink: Exit.refused,
  stopped: Exit.refused,
  disconnected: Exit.refused,
  replaced: Exit.refused,

  already_running: Exit.system,
  not_running: Exit.system,
  no_tun: Exit.system,
  no_wintun: Exit.system,
  adapter_busy: Exit.system,
  adapter_failed: Exit.system,
  network_failed: Exit.system,
  not_suppressed: Exit.system,
  keys_unreadable: Exit.system,
  keys_newer: Exit.system,
  keys_unwritable: Exit.system,
  no_wifi: Exit.system,
  no_service_manager: Exit.system,
  service_unsafe_folder: Exit.system,
  service_failed: Exit.system,
  no_browser: Exit.system,
};
