import koffi from 'koffi';
import { CompanionError } from '../../core/errors';
import type { Group } from '../../core/platform';
import type { Api } from '../api';
import type { Guid, Pointer } from '../api/types';
import * as wlan from '../api/wlan';
import { check } from '../calls';
import { markWifiMetered } from './metered';

const escapeXml = (text: string) => text.replace(/[&<> ]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const profileOf = ({ name, passphrase }: Group) => `<?xml version="1.0"?>
<WLANProfile xmlns="http://www.microsoft.com/networking/WLAN/profile/v1">
  <name>${escapeXml(name)}</name>
  <SSIDConfig>
    <SSID><hex>${Buffer.from(name).toString('hex').toUpperCase()}</hex></SSID>
  </SSIDConfig>
  <connectionType>ESS</connectionType>
  <connectionMode>auto</connectionMode>
  <MSM>
    <security>
      <authEncryption>
        <authentication>WPA2PSK</authentication>
        <encryption>AES</encryption>
        <useOneX>false</useOneX>
      </authEncryption>
      <sharedKey>
        <keyType>passPhrase</keyType>
        <protected>false</protected>
        <keyMaterial>${escapeXml(passphrase)}</keyMaterial>
      </sharedKey>
    </security>
  </MSM>
</WLANProfile>`;

/** Prefers an idle radio, so that a computer with two keeps its own network. */
function chooseRadio(api: Api, client: Pointer): Guid {
  const list = [null];
  check(api, 'no_wifi', api.WlanEnumInterfaces(client, null, list));
  const header = wlan.WLAN_INTERFACE_INFO_LIST;
  const item = wlan.WLAN_INTERFACE_INFO;
  const radios = Array.from({ length: koffi.decode(list[0], header).dwNumberOfItems }, (_, index) =>
    koffi.decode(list[0], header.size + index * item.size, item),
  );
  api.WlanFreeMemory(list[0]);
  if (radios.length === 0) throw new CompanionError('no_wifi');
  const idle = radios.find(({ isState }) => isState === wlan.wlan_interface_state_disconnected);
  return (idle ?? radios[0]).InterfaceGuid;
}

/** The profile is for all users, so that it serves before anyone logs in. Nothing is scanned. */
export function joinGroup(api: Api, group: Group): void {
  const opened = [null];
  check(api, 'no_wifi', api.WlanOpenHandle(wlan.WLAN_API_VERSION_2_0, null, [0], opened));
  const [client] = opened;
  try {
    const radio = chooseRadio(api, client);
    const profile = profileOf(group);
    check(api, 'join_failed', api.WlanSetProfile(client, radio, 0, profile, null, 1, null, [0]));
    markWifiMetered(api, radio, group.name);
    const request = {
      wlanConnectionMode: wlan.wlan_connection_mode_profile,
      strProfile: group.name,
      dot11BssType: wlan.dot11_BSS_type_infrastructure,
    };
    const error = api.WlanConnect(client, radio, request, null);
    const switchedOff = error === wlan.ERROR_NDIS_DOT11_POWER_STATE_INVALID;
    check(api, switchedOff ? 'no_wifi' : 'join_failed', error);
  } finally {
    api.WlanCloseHandle(client, null);
  }
}
