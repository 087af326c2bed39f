import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import WifiDirectProblem from '../components/link/WifiDirectProblem';
import Logo from '../components/Logo';
import { PERMISSION_ICONS } from '../components/settings/PermissionRow';
import SwitchSetting from '../components/settings/SwitchSetting';
import Button from '../components/ui/Button';
import Icon from '../components/ui/Icon';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';
import Text from '../components/ui/Text';
import { themedStyles } from '../contexts/ThemeContext';
import { useDeviceInfo, useRequestPermission, useSaveSettings } from '../hooks';
import { useAction } from '../hooks/useAction';
import { useBackPress } from '../hooks/useBackPress';
import { useFixes } from '../hooks/useFixes';
import { radius, space } from '../styles/tokens';
import type { Permission } from '../types/device';

const STEPS = [
  { name: 'welcome', icon: null, disc: 160 },
  { name: 'carrier', icon: 'cellular', disc: 160 },
  { name: 'permissions', icon: 'shield-checkmark', disc: 112 },
  { name: 'autoStart', icon: 'flash', disc: 112 },
] as const;

const OnboardingScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wordsFor } = useFixes();
  const { hasWifiDirect } = useDeviceInfo();
  const request = useAction(useRequestPermission());
  const saveSettings = useAction(useSaveSettings());
  const [index, setIndex] = useState(0);
  const { name, icon, disc } = STEPS[index];
  const words = t(`onboarding.${name}`, { returnObjects: true });
  const needed: Permission[] = hasWifiDirect ? ['nearby', 'notifications'] : ['notifications'];

  const advance = async () => {
    if (name === 'autoStart') return saveSettings({ onboarded: true });
    // Android shows one permission dialog at a time.
    if (name === 'permissions') for (const permission of needed) await request(permission);
    setIndex(index + 1);
  };
  useBackPress(() => setIndex(index - 1), index > 0);

  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', { step: index + 1, steps: STEPS.length })}
        style={styles.dots}
      >
        {STEPS.map((step) => (
          <View key={step.name} style={[styles.dot, step.name === name && styles.present]} />
        ))}
      </View>
      <Button label={words.next} onPress={advance} large />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack gap="xxl" style={styles.page}>
        <View style={[styles.disc, { width: disc, height: disc }]}>
          {icon ? <Icon name={icon} size={disc / 2} color="accent" /> : <Logo width={96} />}
        </View>
        <Stack gap="md" aria-live="polite">
          <Text variant="display" role="heading" center>
            {words.title}
          </Text>
          <Text variant="lead" color="secondary" center>
            {words.body}
          </Text>
        </Stack>
        {name === 'permissions' && (
          <Stack gap="md">
            {!hasWifiDirect && <WifiDirectProblem />}
            <RowGroup>
              {needed.map((permission) => {
                const { title, detail } = wordsFor(permission);
                return (
                  <Row
                    key={permission}
                    icon={PERMISSION_ICONS[permission]}
                    title={title}
                    detail={detail}
                  />
                );
              })}
            </RowGroup>
          </Stack>
        )}
        {name === 'autoStart' && (
          <RowGroup>
            <SwitchSetting name="autoStart" />
          </RowGroup>
        )}
      </Stack>
    </Screen>
  );
};

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: space.sm,
    marginTop: space.xs,
    marginBottom: space.md,
  },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  present: { width: space.xxl, backgroundColor: colors.accent },
}));

export default OnboardingScreen;
