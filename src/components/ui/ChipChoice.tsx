import { View } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/tokens';
import type { ChoiceProps } from './OptionList';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** One of a few short options. Each chip is drawn smaller than its target. */
const ChipChoice = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const styles = useStyles();
  return (
    <Stack row wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'accent' : 'secondary'} center>
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Stack>
  );
};

const useStyles = themedStyles((colors) => ({
  chips: { columnGap: 6 },
  target: { borderRadius: radius.pill },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));

export default ChipChoice;
