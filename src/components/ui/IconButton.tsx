import { StyleSheet } from 'react-native';
import type { Palette } from '../../styles/palettes';
import { radius } from '../../styles/tokens';
import type { Action } from './Button';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: keyof Palette;
  disabled?: boolean;
}

const IconButton = ({ icon, color, label, ...press }: IconButtonProps) => (
  <Touchable {...press} aria-label={label} style={styles.button}>
    <Icon name={icon} size={22} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: radius.pill } });

export default IconButton;
