import { themedStyles } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; title: string; detail?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

const OptionList = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const styles = useStyles();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Stack grow>
              <Text variant="strong">{option.title}</Text>
              {option.detail !== undefined && (
                <Text variant="small" color="secondary">
                  {option.detail}
                </Text>
              )}
            </Stack>
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={chosen ? 'accent' : 'outline'}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
};

/** The padding gives way to the border, so that choosing moves nothing. */
const bordered = (borderWidth: number, borderColor: string) => ({
  borderWidth,
  borderColor,
  paddingHorizontal: space.lg - borderWidth,
  paddingVertical: space.md - borderWidth,
});

const useStyles = themedStyles((colors) => ({
  option: {
    ...bordered(1, colors.border),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  chosen: bordered(2, colors.accent),
}));

export default OptionList;
