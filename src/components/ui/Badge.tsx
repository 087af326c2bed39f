import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palettes';
import { radius, space } from '../../styles/tokens';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
}

const Badge = ({ label, tone }: BadgeProps) => (
  <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
    <Text variant="chip" color={tone}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});

export default Badge;
