import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useRenewIdentity, useRetryKeychain, useRetrySave } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import { useFixes } from '../../hooks/useFixes';
import type { Notice } from '../../types/views';
import type { Action } from '../ui/Button';

/** The buttons that put a notice's cause right. */
export function useNoticeActions(notice: Notice): Action[] {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const { open, allow } = useFixes();
  const retrySave = useAction(useRetrySave());
  const retryKeychain = useAction(useRetryKeychain());
  const renewIdentity = useAction(useRenewIdentity());

  const askToRenew = async () => {
    if (await confirm(t('notices.newKeys', { returnObjects: true }))) renewIdentity();
  };

  switch (notice.kind) {
    case 'limit': {
      const { computer } = notice;
      const onPress = () =>
        computer
          ? navigation.navigate('Computer', { id: computer.id })
          : navigation.navigate('Limits');
      return [{ label: t('notices.limit.change'), onPress }];
    }
    case 'keychain':
      return [
        { label: t('common.retry'), onPress: retryKeychain },
        { label: t('notices.newKeys.confirm'), onPress: askToRenew },
      ];
    case 'save_failed':
      return [{ label: t('common.retry'), onPress: retrySave }];
    case 'no_uplink':
      return [open('mobile_data')];
    case 'vpn':
      return [open('vpn')];
    case 'usb_outside':
      return [open('tethering')];
    case 'dns_fallback':
    case 'dns_failing':
      return [{ label: t('notices.checkDns'), onPress: () => navigation.navigate('Dns') }];
    case 'battery':
    case 'background_refused':
      return [allow('battery')];
    case 'notifications_off':
      return [allow('notifications')];
    case 'stopped_no_uplink':
    case 'port_busy':
    case 'unreadable':
      return [];
  }
}
