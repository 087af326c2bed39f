import { View } from 'react-native';
import { themedStyles, useColors } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palettes';
import { size } from '../../styles/tokens';

interface MeterProps {
  label: string;
  /** From 0 to 1; more than that draws a full bar. */
  share: number;
  tone?: Tone;
}

const Meter = ({ label, share, tone = 'accent' }: MeterProps) => {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const percent = Math.min(100, share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      {percent > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />}
    </View>
  );
};

const bar = { height: size.meter, borderRadius: size.meter / 2 };

const useStyles = themedStyles((colors) => ({
  track: { ...bar, backgroundColor: colors.neutralTint },
  fill: { ...bar, minWidth: size.meter },
}));

export default Meter;
