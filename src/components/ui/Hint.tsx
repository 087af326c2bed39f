import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import Icon from './Icon';
import Text from './Text';

const Hint = ({ children }: { children: string }) => (
  <View style={styles.hint}>
    <Icon name="information-circle-outline" size={17} color="secondary" />
    <Text variant="small" color="secondary">
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({ hint: { flexDirection: 'row', gap: space.sm } });

export default Hint;
