import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../contexts/ThemeContext';
import { mark } from '../styles/mark';

const Logo = ({ width }: { width: number }) => (
  <View aria-hidden>
    <Canvas style={{ width, height: width }}>
      <Group transform={[{ scale: width / mark.grid }]} color={useColors().accent}>
        <Path path={mark.bollard} />
        <Path
          path={mark.line + mark.ring}
          style="stroke"
          strokeWidth={mark.strokeWidth}
          strokeCap="round"
        />
      </Group>
    </Canvas>
  </View>
);

export default memo(Logo);
