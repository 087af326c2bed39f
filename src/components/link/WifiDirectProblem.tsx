import { useTranslation } from 'react-i18next';
import { useRetryGroup, useSaveSettings, useTransports } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import { useFixes } from '../../hooks/useFixes';
import type { GroupFailure } from '../../types/device';
import type { Transports } from '../../types/views';
import type { Action } from '../ui/Button';
import Notice from '../ui/Notice';

function causeOf(status: Transports['wifiDirect']): GroupFailure | null {
  if (status.state === 'failed') return status.cause;
  if (status.state === 'no_permission') return 'permission';
  return status.state === 'unsupported' ? 'unsupported' : null;
}

/** Names why there is no Wi-Fi Direct group. Draws nothing while all is well. */
const WifiDirectProblem = () => {
  const { t } = useTranslation();
  const { open, allow, wordsFor } = useFixes();
  const cause = causeOf(useTransports().wifiDirect);
  const retryGroup = useAction(useRetryGroup());
  const saveSettings = useAction(useSaveSettings());
  if (!cause) return null;

  const retry = { label: t('common.retry'), onPress: () => retryGroup({ replaceOther: false }) };
  const actions: Record<GroupFailure, Action[]> = {
    unsupported: [],
    permission: [allow('nearby')],
    wifi_off: [open('wifi')],
    location_off: [open('location'), retry],
    hotspot_on: [open('tethering'), retry],
    other_group: [
      { label: t('link.takeOver'), onPress: () => retryGroup({ replaceOther: true }) },
      retry,
    ],
    band: [{ label: t('link.anyBand'), onPress: () => saveSettings({ band: 'auto' }) }],
    unknown: [retry],
  };

  return (
    <Notice
      tone={cause === 'unsupported' ? 'neutral' : 'warning'}
      icon="wifi"
      {...t(`link.failure.${cause}`, { returnObjects: true, permission: wordsFor('nearby').title })}
      actions={actions[cause]}
    />
  );
};

export default WifiDirectProblem;
