import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks';
import { useFixes } from '../../hooks/useFixes';
import type { Permission } from '../../types/device';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export const PERMISSION_ICONS = {
  nearby: 'radio-outline',
  notifications: 'notifications-outline',
  battery: 'battery-half-outline',
} as const;

const PermissionRow = ({ permission }: { permission: Permission }) => {
  const { t } = useTranslation();
  const { allow, wordsFor } = useFixes();
  const granted = usePermissions()[permission] === 'granted';
  const { title, detail } = wordsFor(permission);
  const icon = PERMISSION_ICONS[permission];

  return granted ? (
    <Row
      icon={icon}
      title={title}
      detail={t('permissions.granted')}
      trailing={<Icon name="checkmark-circle" color="success" />}
    />
  ) : (
    <Row icon={icon} title={title} detail={detail} onPress={allow(permission).onPress}>
      <Text variant="small" color="warning">
        {t('permissions.denied')}
      </Text>
    </Row>
  );
};

export default PermissionRow;
