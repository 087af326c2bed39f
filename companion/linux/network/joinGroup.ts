import { CompanionError } from '../../core/errors';
import type { Group } from '../../core/platform';
import { privateFile } from '../files';
import { runTool } from '../tools';
import { ask } from './networkManager';

const UUID = '746f776c-696e-4500-8000-000000000002';
/** Under /run, so that NetworkManager forgets the passphrase at the next boot. */
const PROFILE = '/run/NetworkManager/system-connections/towline-group.nmconnection';

const ESCAPES: Record<string, string> = { '\\': '\\', ' ': 's', '\n': 'n', '\r': 'r', '\t': 't' };
const escaped = (text: string) => text.replace(/[\\ \n\r\t]/g, (sign) => `\\${ESCAPES[sign]}`);

const profileFor = ({ name, passphrase }: Group) => `[connection]
id=Towline Wi-Fi Direct
uuid=${UUID}
type=wifi
autoconnect-priority=-100
metered=1

[wifi]
mode=infrastructure
ssid=${Buffer.from(name).join(';')};

[wifi-security]
key-mgmt=wpa-psk
psk=${escaped(passphrase)}

[ipv4]
method=auto
never-default=true
ignore-auto-dns=true

[ipv6]
method=link-local
`;

/** The passphrase travels in a file that only root reads, since any user can read a command line. */
export async function joinGroup(group: Group): Promise<void> {
  const types = await ask('--get-values', 'TYPE', 'device');
  if (!types?.split('\n').includes('wifi')) throw new CompanionError('no_wifi');
  await privateFile(PROFILE).write(profileFor(group));
  await runTool('nmcli', ['connection', 'load', PROFILE], { problem: 'join_failed' });
  await runTool('nmcli', ['--wait', '0', 'connection', 'up', UUID], { problem: 'join_failed' });
}
