import { View } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Stack from './Stack';
import Text from './Text';

const Steps = ({ steps }: { steps: string[] }) => {
  const styles = useStyles();
  return (
    <Stack gap="md">
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="chip" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </Stack>
  );
};

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: space.xxl,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  words: { paddingTop: 2 },
}));

export default Steps;
