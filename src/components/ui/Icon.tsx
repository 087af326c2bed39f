import Ionicons, { type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../../contexts/ThemeContext';
import type { Palette } from '../../styles/palettes';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Decoration only: whatever holds an icon carries the label. */
const Icon = ({ name, size = 20, color = 'text' }: IconProps) => (
  <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
);

export default Icon;
