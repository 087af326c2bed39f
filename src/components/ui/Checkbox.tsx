import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

const Checkbox = ({ label, value, onChange }: CheckboxProps) => (
  <Touchable
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.box}
  >
    <Icon
      name={value ? 'checkbox' : 'square-outline'}
      size={22}
      color={value ? 'accent' : 'secondary'}
    />
    <Text>{label}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.input },
});

export default Checkbox;
