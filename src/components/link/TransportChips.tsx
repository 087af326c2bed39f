import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransports } from '../../hooks';
import { useFixes } from '../../hooks/useFixes';
import type { Transport } from '../../types/engine';
import Button from '../ui/Button';
import Hint from '../ui/Hint';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import Steps from '../ui/Steps';
import GroupSheet from './GroupSheet';
import TransportChip from './TransportChip';

const TONES = {
  ready: 'success',
  starting: 'accent',
  cable: 'accent',
  failed: 'error',
  off: 'neutral',
  unplugged: 'neutral',
  unsupported: 'neutral',
  no_permission: 'neutral',
} as const;

/** Each link's availability. A chip opens what a computer needs in order to use that link. */
const TransportChips = () => {
  const { t } = useTranslation();
  const { open } = useFixes();
  const { wifiDirect, usb, group } = useTransports();
  const [sheet, setSheet] = useState<Transport | null>(null);
  const onClosed = () => setSheet(null);

  return (
    <Stack row wrap gap="sm">
      <TransportChip
        icon="wifi"
        name={t('transport.wifi_direct')}
        status={t(`link.status.${wifiDirect.state}`)}
        tone={TONES[wifiDirect.state]}
        disabled={
          !group || wifiDirect.state === 'unsupported' || wifiDirect.state === 'no_permission'
        }
        onPress={() => setSheet('wifi_direct')}
      />
      <TransportChip
        icon="flash"
        name={t('transport.usb')}
        status={t(`link.status.${usb.state}`)}
        tone={TONES[usb.state]}
        onPress={() => setSheet('usb')}
      />
      {sheet === 'wifi_direct' && group && <GroupSheet group={group} onClosed={onClosed} />}
      {sheet === 'usb' && (
        <Sheet title={t('link.usb.title')} onClosed={onClosed}>
          {() => (
            <>
              <Steps steps={t('link.usb.steps', { returnObjects: true })} />
              <Hint>{t('link.usb.forward')}</Hint>
              <Button {...open('tethering')} />
            </>
          )}
        </Sheet>
      )}
    </Stack>
  );
};

export default TransportChips;
