import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../contexts/ThemeContext';
import { useWidth } from '../../hooks/useWidth';
import { radius } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';

const DISC = 56;
const MIDDLE = DISC / 2;

/** The phone and a computer, with the line between them let go, thrown or hanging slack. */
const Tow = ({ state }: { state: 'stopped' | 'waiting' | 'paused' }) => {
  const styles = useStyles();
  const ink = useColors().onTone;
  const [width, onLayout] = useWidth();
  const lines = {
    stopped: `C${width * 0.2} ${MIDDLE} ${width * 0.12} 52 ${width * 0.32} 52S${width * 0.48} 42 ${width * 0.6} 48`,
    waiting: `Q${width / 2} -12 ${width} ${MIDDLE}`,
    paused: `C${width * 0.3} 60 ${width * 0.7} 60 ${width} ${MIDDLE}`,
  };

  return (
    <Stack row aria-hidden>
      <View style={styles.disc}>
        <Icon name="phone-portrait-outline" size={26} color="onTone" />
      </View>
      <Stack grow onLayout={onLayout}>
        <Canvas style={{ width, height: DISC }}>
          <Path
            path={`M0 ${MIDDLE}${lines[state]}`}
            color={ink}
            style="stroke"
            strokeWidth={2.5}
            strokeCap="round"
          >
            {state === 'waiting' && <DashPathEffect intervals={[1, 8]} />}
          </Path>
        </Canvas>
      </Stack>
      <View style={[styles.disc, state === 'stopped' && styles.away]}>
        <Icon name={state === 'paused' ? 'pause' : 'laptop-outline'} size={26} color="onTone" />
      </View>
    </Stack>
  );
};

const useStyles = themedStyles((colors) => ({
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onTone,
  },
  away: { opacity: 0.5 },
}));

export default Tow;
