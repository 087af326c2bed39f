import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/tokens';

const Card = ({ style, ...rest }: ViewProps) => (
  <View {...rest} style={[useStyles().card, style]} />
);

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default Card;
