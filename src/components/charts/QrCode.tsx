import { Canvas, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palettes } from '../../styles/palettes';
import { radius } from '../../styles/tokens';
import { qrPath } from '../../utils/wifiQr';

interface QrCodeProps {
  text: string;
  label: string;
}

const MODULE = 6;

/** Dark on light in both themes, since many cameras read nothing else. */
const QrCode = ({ text, label }: QrCodeProps) => {
  const { path, modules } = useMemo(() => qrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <Canvas style={{ width: modules * MODULE, height: modules * MODULE }}>
        <Path
          path={path}
          transform={[{ scale: MODULE }]}
          color={palettes.light.text}
          antiAlias={false}
        />
      </Canvas>
    </View>
  );
};

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: 4 * MODULE,
    borderRadius: radius.card,
    backgroundColor: palettes.light.page,
  },
});

export default QrCode;
