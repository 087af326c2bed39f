import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useWidth } from '../../hooks/useWidth';
import { space, textStyles } from '../../styles/tokens';
import { roundUp, barPath } from '../../utils/chart';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

interface BarChartProps {
  label: string;
  bars: { date: Date; bytes: number }[];
  /** Drawn as a dashed line once the bars come near it. */
  limit: number | null;
  selected: number;
  onSelect(index: number): void;
}

const HEIGHT = 132;
/** Half a label's height above and below the plot, so that each label is centred on its line. */
const MARGIN = textStyles.caption.lineHeight / 2;
const LEAST_TOP = 1e6;

const AxisLabel = ({ children }: { children: string }) => (
  <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
    {children}
  </Text>
);

const BarChart = ({ label, bars, limit, selected, onSelect }: BarChartProps) => {
  const colors = useColors();
  const format = useFormat();
  const [width, onLayout] = useWidth();

  const highest = Math.max(LEAST_TOP, ...bars.map(({ bytes }) => bytes));
  const shownLimit = limit !== null && limit <= 2 * highest ? limit : null;
  const top = roundUp(Math.max(highest, shownLimit ?? 0));
  const last = bars.length - 1;
  const slot = width / bars.length;
  const paths = bars.map(({ bytes }, at) =>
    barPath(at, bars.length, bytes / top, { width, height: HEIGHT }),
  );
  const level = (bytes: number) => `M0 ${(1 - bytes / top) * HEIGHT}H${width}`;
  const levels = [top, top / 2, 0];

  const pick = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(Math.max(0, Math.min(last, Math.floor(nativeEvent.locationX / slot))));

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.amounts}>
        {levels.map((bytes) => (
          <AxisLabel key={bytes}>{bytes ? format.bytes(bytes) : format.number(0)}</AxisLabel>
        ))}
      </View>
      <Stack grow>
        <View
          onLayout={onLayout}
          onStartShouldSetResponder={() => true}
          onResponderMove={pick}
          onResponderRelease={pick}
          style={styles.plot}
        >
          <Canvas style={{ width, height: HEIGHT + 2 * MARGIN }}>
            <Group transform={[{ translateY: MARGIN }]}>
              <Path
                path={`M${selected * slot} 0h${slot}V${HEIGHT}h${-slot}Z`}
                color={colors.accentTint}
              />
              <Path
                path={levels.map(level).join('')}
                color={colors.border}
                style="stroke"
                strokeWidth={1}
              />
              <Path path={`M0 0${paths.join('')}`} color={colors.accent} opacity={0.7} />
              <Path path={`M0 0${paths[selected]}`} color={colors.text} />
              {shownLimit !== null && (
                <Path
                  path={level(shownLimit)}
                  color={colors.warning}
                  style="stroke"
                  strokeWidth={1.5}
                >
                  <DashPathEffect intervals={[4, 4]} />
                </Path>
              )}
            </Group>
          </Canvas>
        </View>
        <Stack spread gap="sm">
          {[...new Set([0, Math.round(last / 2), last])].map((at) => (
            <AxisLabel key={at}>{format.day(bars[at].date)}</AxisLabel>
          ))}
        </Stack>
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  amounts: { height: HEIGHT + 2 * MARGIN, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { height: HEIGHT + 2 * MARGIN, pointerEvents: 'box-only' },
});

export default BarChart;
