import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ChoiceSetting from '../components/settings/ChoiceSetting';
import LimitsRow from '../components/settings/LimitsRow';
import PermissionRow from '../components/settings/PermissionRow';
import SwitchSetting from '../components/settings/SwitchSetting';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { useDeviceInfo, useDns, useExportSettings, useRouting } from '../hooks';
import { useAction } from '../hooks/useAction';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hasWifiDirect } = useDeviceInfo();
  const { mode, rules } = useRouting();
  const dns = useDns();
  const exportSettings = useAction(useExportSettings());
  const ruleCount = rules.length > 0 ? ` · ${t('routing.count', { count: rules.length })}` : '';

  return (
    <Screen tab title={t('settings.title')}>
      <Section title={t('settings.data')}>
        <RowGroup>
          <LimitsRow />
          <Row
            icon="git-branch-outline"
            title={t('routing.title')}
            detail={t(`routing.mode.${mode}.title`) + ruleCount}
            onPress={() => navigate('Routing')}
          />
          <Row
            icon="globe-outline"
            title={t('dns.title')}
            detail={
              dns.mode === 'custom'
                ? (dns.dotHost ?? dns.servers.join(', '))
                : t('dns.mode.carrier.title')
            }
            onPress={() => navigate('Dns')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.connection')}>
        <RowGroup>
          {hasWifiDirect && <ChoiceSetting name="transportPref" icon="swap-horizontal-outline" />}
          {hasWifiDirect && <ChoiceSetting name="band" icon="wifi-outline" />}
          <SwitchSetting name="autoReconnect" icon="sync-outline" />
          <SwitchSetting name="autoStart" icon="play-circle-outline" />
          <SwitchSetting name="keepScreenOn" icon="sunny-outline" />
        </RowGroup>
      </Section>
      <Section title={t('settings.permissions')}>
        <RowGroup>
          {hasWifiDirect && <PermissionRow permission="nearby" />}
          <PermissionRow permission="notifications" />
          <PermissionRow permission="battery" />
        </RowGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <RowGroup>
          <ChoiceSetting name="theme" icon="contrast-outline" />
          <ChoiceSetting name="language" icon="language-outline" />
        </RowGroup>
      </Section>
      <Section title={t('common.app')}>
        <RowGroup>
          <Row
            icon="share-social-outline"
            {...t('settings.export', { returnObjects: true })}
            trailing={null}
            onPress={exportSettings}
          />
          <Row
            icon="lock-closed-outline"
            title={t('privacy.title')}
            onPress={() => navigate('Privacy')}
          />
          <Row
            icon="information-circle-outline"
            title={t('about.title')}
            onPress={() => navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
