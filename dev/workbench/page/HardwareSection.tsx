import type { Bench } from './Bench';
import Choice from './Choice';
import type { Hardware } from './hardware';

const SWITCHES = {
  mobileData: 'Mobile data',
  vpn: 'A VPN on the phone',
  hasWifiDirect: 'Has Wi-Fi Direct',
  allowsWhenAsked: 'Permission dialogs are allowed',
  keychainFails: 'The keychain refuses',
  storageFails: 'Storage refuses',
  backgroundRefused: 'The background service is refused',
};

const GRANTS = { granted: 'Granted', denied: 'Denied', blocked: 'Denied for good' };

const CHOICES: Record<string, [label: string, options: Record<string, string>]> = {
  usb: ['USB', { unplugged: 'No cable', cable: 'Cable in', tethering: 'Tethering on' }],
  groupFailure: [
    'Wi-Fi Direct group',
    {
      none: 'Works',
      wifi_off: 'Wi-Fi is off',
      location_off: 'Location is off',
      hotspot_on: 'Hotspot is on',
      other_group: 'In use',
      band: 'Band refused',
      unknown: 'Fails',
    },
  ],
  nearby: ['Nearby devices', GRANTS],
  notifications: ['Posting notifications', GRANTS],
  battery: ['Battery exemption', GRANTS],
};

const HardwareSection = ({ bench }: { bench: Bench }) => {
  const valueOf = (name: string) => bench.hardware[name as keyof Hardware];
  return (
    <section aria-label="Phone hardware">
      <h2>Phone hardware</h2>
      <div className="switches">
        {Object.entries(SWITCHES).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={valueOf(name) === true}
              onChange={({ target }) => bench.flip({ [name]: target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <div className="switches">
        {Object.entries(CHOICES).map(([name, [label, options]]) => (
          <Choice
            key={name}
            label={label}
            options={options}
            value={String(valueOf(name))}
            onChange={(value) => bench.flip({ [name]: value })}
          />
        ))}
      </div>
    </section>
  );
};

export default HardwareSection;
