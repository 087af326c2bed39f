import { useTranslation } from 'react-i18next';
import { useSaveSettings, useSettings } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import type { IconName } from '../ui/Icon';
import SwitchRow from '../ui/SwitchRow';

interface SwitchSettingProps {
  name: 'autoReconnect' | 'autoStart' | 'keepScreenOn';
  icon?: IconName;
}

const SwitchSetting = ({ name, icon }: SwitchSettingProps) => {
  const { t } = useTranslation();
  const value = useSettings()[name];
  const save = useAction(useSaveSettings());
  return (
    <SwitchRow
      icon={icon}
      {...t(`settings.${name}`, { returnObjects: true })}
      value={value}
      onChange={(on) => save({ [name]: on })}
    />
  );
};

export default SwitchSetting;
