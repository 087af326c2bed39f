import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { themedStyles } from '../../contexts/ThemeContext';
import { radius } from '../../styles/tokens';
import type { IconName } from './Icon';
import Row from './Row';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB = 20;
const TRAVEL = 18;
const RIM = 3;

/** The whole row is the switch, so the target is as wide as the screen. */
const SwitchRow = ({ value, onChange, ...row }: SwitchRowProps) => {
  const styles = useStyles();
  const slide = {
    transform: [{ translateX: value ? TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: 120,
  } as const;

  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
};

const useStyles = themedStyles((colors) => ({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.accent },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill, backgroundColor: colors.onTone },
}));

export default SwitchRow;
