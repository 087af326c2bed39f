import type { ProblemCode } from '../core/errors';

const problem: Record<ProblemCode, string> = {
  unexpected: 'Towline met an unexpected error.',
  bad_address: 'Write the address as four numbers and an optional port, like 192.168.49.1:47800.',
  bad_name: 'A computer’s name needs 1 to 40 characters.',
  bad_group:
    'Copy the network’s name, which starts with DIRECT-, and its passphrase of 8 to 63 characters from the phone.',
  no_rights:
    'Towline needs administrator rights: run it as root with sudo, or on Windows with “Run as administrator”.',
  elevation_failed: 'Towline did not get the administrator rights that it asked for.',
  already_running: 'Towline is already running on this computer.',
  not_running: 'Towline is no longer running.',
  no_tun: 'This system offers no /dev/net/tun: load the driver with “sudo modprobe tun”.',
  no_wintun:
    'wintun.dll is missing: unpack the whole Towline archive, or put the amd64 file from wintun.net beside the program.',
  adapter_busy: 'Another program holds Towline’s network adapter: close it and try again.',
  adapter_failed: 'The network adapter could not be made, or was removed.',
  network_failed: 'The system refused a change to its network settings.',
  not_suppressed:
    'The phone’s link could not be taken out of ordinary use, so some traffic may pass uncounted.',
  keys_unreadable:
    'The saved pairings cannot be read: restore the key file, or move it away and pair again.',
  keys_newer: 'The pairings were saved by a newer Towline: update this one.',
  keys_unwritable:
    'The key file cannot be written: check that the disk has room and is not read-only.',
  no_wifi:
    'Towline cannot control Wi-Fi here: join the phone’s network from the system’s Wi-Fi menu.',
  join_failed:
    'The phone’s network could not be joined: check its name and passphrase, and that sharing is started.',
  no_service_manager:
    'This system has no systemd: have your own service manager run “towline service run”.',
  service_unsafe_folder:
    'Ordinary users can change Towline’s folder, so it cannot run as a service: move it to /opt or Program Files.',
  service_failed: 'The system’s service manager refused the change.',
  no_browser: 'No browser could be opened.',
  no_phone:
    'No phone was found: start sharing in Towline on the phone, then join its Wi-Fi Direct network or plug in USB.',
  several_phones: 'More than one phone fits, so name the one that you mean.',
  unknown_phone: 'No paired phone has that name or fingerprint.',
  link_lost: 'The link to the phone was lost.',
  link_error: 'The link to the phone ended with an error.',
  gave_up:
    'The phone has not answered for 10 minutes. Towline tries again when a network changes, or when you connect.',
  other_version: 'The phone runs another version of Towline: update both to the same one.',
  not_paired: 'This computer is not paired yet: pair it with the phone first.',
  forgotten: 'The phone no longer knows this computer: pair it again.',
  other_phone: 'The phone that answered is not the paired one: pair with it to use it.',
  pairing_closed: 'The phone is not pairing now: tap “Pair new computer” on it and try again.',
  pairing_busy: 'The phone is pairing with another computer: try again in a moment.',
  pairing_rejected: 'The pairing was rejected on the phone.',
  pairing_not_saved: 'The phone could not save the pairing: its screen says why.',
  pairing_cancelled: 'The pairing was cancelled.',
  codes_differ:
    'The codes differ, so nothing was paired: make sure that you are on your own phone’s network.',
  blocked: 'This computer is blocked: approve it under Computers on the phone.',
  pending: 'This computer is not approved yet: approve it under Computers on the phone.',
  phone_full: 'The phone is full: four computers are already connected.',
  no_uplink: 'The phone has no mobile data.',
  stopped: 'Sharing is stopped on the phone.',
  disconnected:
    'This computer was disconnected on the phone, and stays off until you connect again.',
  replaced: 'Another computer with this one’s key took its place on the phone.',
};

export const en = {
  problem,
  transport: { usb: 'USB', wifi_direct: 'Wi-Fi Direct' },
  connection: {
    off: 'Not connected.',
    connecting: 'Looking for the phone…',
    connected: 'Connected to {{name}} over {{transport}}.',
    reconnecting: 'The link to {{name}} was lost. Reconnecting…',
    waiting: 'Towline keeps trying, and meanwhile this computer uses its own network.',
  },
  paused: {
    daily: 'Paused: the phone’s daily limit is reached.',
    monthly: 'Paused: the phone’s monthly limit is reached.',
    computer: 'Paused: this computer’s monthly cap is reached.',
  },
  uplink: {
    down: 'The phone has lost mobile data.',
    blocked: 'A VPN on the phone keeps Towline from using mobile data.',
  },
  usage: { daily: 'Today', monthly: 'This month', computer: 'This computer' },
};

export type Strings = typeof en;
