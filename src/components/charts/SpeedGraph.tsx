import { Canvas, DashPathEffect, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useWidth } from '../../hooks/useWidth';
import type { ByteCount } from '../../types/engine';
import { linePath } from '../../utils/chart';

const HEIGHT = 64;
const STROKE = 2;
/** 100 kbit/s: below this the chatter of an idle computer would fill the graph. */
const LEAST_TOP = 12_500;

/** Takes one sample a second, oldest first, and draws on the accent. */
const SpeedGraph = ({ samples }: { samples: ByteCount[] }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ink = useColors().onTone;
  const [width, onLayout] = useWidth();

  const peak = Math.max(...samples.flatMap(({ up, down }) => [up, down]));
  const line = (way: keyof ByteCount) =>
    linePath(
      samples.map((sample) => sample[way] / Math.max(peak, LEAST_TOP)),
      { width, height: HEIGHT - 2 * STROKE },
    );
  const down = line('down');

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.graph', { peak: format.speed(peak) })}
      onLayout={onLayout}
      style={styles.graph}
    >
      <Canvas style={{ width, height: HEIGHT }}>
        <Group transform={[{ translateY: STROKE }]}>
          <Path path={`${down}V${HEIGHT}H0Z`}>
            <LinearGradient
              start={{ x: 0, y: 0 }}
              end={{ x: 0, y: HEIGHT }}
              colors={[`${ink}4D`, `${ink}00`]}
            />
          </Path>
          <Path path={line('up')} color={ink} style="stroke" strokeWidth={1.5}>
            <DashPathEffect intervals={[3, 3]} />
          </Path>
          <Path path={down} color={ink} style="stroke" strokeWidth={STROKE} strokeJoin="round" />
        </Group>
      </Canvas>
    </View>
  );
};

const styles = StyleSheet.create({ graph: { height: HEIGHT } });

export default SpeedGraph;
