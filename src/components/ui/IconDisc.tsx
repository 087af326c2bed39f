import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palettes';
import { radius, size } from '../../styles/tokens';
import Icon, { type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  width?: number;
}

const IconDisc = ({ icon, tone = 'accent', width = size.avatar }: IconDiscProps) => (
  <View
    style={[styles.disc, { width, height: width, backgroundColor: useColors()[`${tone}Tint`] }]}
  >
    <Icon name={icon} size={width / 2} color={tone} />
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

export default IconDisc;
