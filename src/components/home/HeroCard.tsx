import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';
import { useConnectedComputers, useSharing, useStartSharing, useStopSharing } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import { radius, space } from '../../styles/tokens';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import LiveSpeed from './LiveSpeed';
import Tow from './Tow';

const HeroCard = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, standby } = useSharing();
  const count = useConnectedComputers().length;
  const start = useAction(useStartSharing());
  const stop = useAction(useStopSharing());
  const stopped = state === 'stopped';

  return (
    <View style={styles.hero}>
      <Stack gap="xs" aria-live="polite">
        <Text variant="figure" color="onTone" role="heading" maxFontSizeMultiplier={1.1}>
          {t(`home.state.${state}`)}
        </Text>
        <Text color="onTone">{t(`home.summary.${standby ? 'standby' : state}`, { count })}</Text>
      </Stack>
      {state === 'active' ? <LiveSpeed /> : <Tow state={state} />}
      <Button
        tone="onTone"
        kind={stopped ? 'filled' : 'outlined'}
        icon="power"
        label={t(stopped ? 'home.start' : 'home.stop')}
        onPress={stopped ? start : stop}
        large
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  hero: {
    gap: space.xl,
    padding: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.accent,
  },
}));

export default HeroCard;
