export const en = {
  howToConnect: 'To go online, run “towline connect”.',
  disconnected: 'Disconnected. This computer uses its own network again.',
  resumed: 'Traffic flows again.',
  forgotten: 'Forgot {{name}}.',
  windowFailed:
    'The window did not open. Run “towline doctor” as an administrator to find out why.',
  pair: {
    code: 'Pairing code: {{code}}',
    fingerprint: 'The phone’s fingerprint: {{fingerprint}}',
    question: 'Does the phone show the same code? [y/n]',
    approve: 'Now approve this computer on the phone.',
    done: 'Paired with {{name}}.',
  },
  status: {
    mode: {
      all: 'All traffic goes through the phone, except what it excludes.',
      listed: 'Only the destinations listed on the phone go through it.',
    },
    speed: 'Speed: {{down}} down, {{up}} up',
    share: '{{used}} of {{limit}}',
    phone: 'Paired phone: {{name}} ({{fingerprint}})',
    noPhones: 'No phone is paired.',
  },
  search: { unpaired: 'not paired', pairingOpen: 'ready to pair' },
  join: {
    passphrase: 'Passphrase:',
    newPassphrase: 'Passphrase (Enter keeps the saved one):',
    done: 'Joining {{name}}.',
  },
  service: {
    enabled: 'Towline starts with the computer.',
    disabled: 'Towline does not start with the computer.',
  },
  doctor: {
    hop: {
      rights: 'Rights',
      adapter: 'Adapter',
      link: 'Link',
      pairing: 'Pairing',
      data: 'Mobile data',
      dns: 'DNS',
    },
    works: 'ok',
    broken: 'BROKEN. {{cure}}',
    skipped: 'not checked',
    healthy: 'Every hop works.',
    cure: {
      not_paired: 'Run “towline pair”.',
      forgotten: 'Run “towline pair”.',
      phone_full: 'Disconnect one of them under Computers on the phone.',
      no_uplink: '$t(cli.doctor.uplink.down)',
      stopped: 'Tap Start in Towline on the phone.',
    },
    uplink: {
      down: 'Switch mobile data on in the phone’s settings, and check its signal.',
      blocked: 'Switch that VPN off, or leave Towline out of it.',
    },
    paused: 'Raise it on the phone, or wait for the next period.',
    phoneDns:
      'The phone gets no answer to lookups. Check its signal and data plan, then use Test on its DNS screen.',
    systemDns:
      'The phone answers lookups, but this computer asks elsewhere. Check the DNS settings of VPNs and security programs.',
  },
  help: {
    about: 'Puts this computer online through your phone’s mobile data, over Wi-Fi Direct or USB.',
    title: { Usage: 'Usage:', Options: 'Options:', Commands: 'Commands:' },
    hint: 'See “towline --help”.',
    help: 'show this help, or a command’s',
    version: 'show the version',
    language: 'en, ru or uk, in place of the system’s language',
    name: 'what the phone calls this computer',
    wait: 'wait for the phone, however long it is away',
    noWait: 'give up at the first refusal',
    json: 'print one line of JSON',
    command: {
      window: 'open Towline’s window (the default)',
      pair: 'pair with a phone that shows its Pairing screen',
      connect: 'go online, until Ctrl-C; a phone is a name, a fingerprint or an address',
      disconnect: 'go back to this computer’s own network',
      status: 'show the connection, the usage and the paired phones',
      search: 'list the phones within reach',
      join: 'join a phone’s Wi-Fi Direct network; asks for the passphrase',
      forget: 'remove a pairing',
      doctor: 'test each hop, and name the broken one with its cure',
      service: 'start with the computer',
      enable: 'connect whenever the computer starts',
      disable: 'no longer start with the computer',
      run: 'be the service (for the service manager)',
      'clean-up': 'restore the routes and DNS that a crash left behind',
    },
    examples: `Examples:
  towline                          open the window
  towline join DIRECT-tw-Towline   join the network that the phone shows
  towline pair --name Laptop       pair, once
  towline connect                  go online
  towline service enable           connect at every start
  towline doctor                   find out why nothing loads

Exit status:
  0 done   1 unexpected error   2 bad input   3 no rights   4 no phone
  5 not paired   6 refused by the phone   7 a fault on this computer`,
  },
};

export type Strings = typeof en;
