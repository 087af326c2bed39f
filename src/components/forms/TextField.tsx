import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '../../contexts/ThemeContext';
import { radius, size, space, textStyles } from '../../styles/tokens';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export interface TextFieldProps extends TextInputProps {
  /** Its path in the enclosing form. */
  name: string;
  label: string;
  hint?: string;
  /** For names and addresses, which the keyboard must leave as they are typed. */
  address?: boolean;
  /** A unit, or the choice of one. */
  trailing?: ReactNode;
}

const ADDRESS_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  inputMode: 'url',
} as const;

const TextField = ({ name, label, hint, address, trailing, ...input }: TextFieldProps) => {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({ name });
  const error = fieldState.error?.message;

  return (
    <Stack style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Stack row gap="sm">
        <TextInput
          autoComplete="off"
          {...(address && ADDRESS_INPUT)}
          {...input}
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          style={[
            styles.input,
            address && styles.address,
            input.multiline && styles.multiline,
            focused && styles.focused,
            fieldState.invalid && styles.invalid,
          ]}
        />
        {trailing}
      </Stack>
      {error ? (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
};

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    flex: 1,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: textStyles.lead.fontSize,
  },
  address: { fontFamily: 'monospace', fontSize: textStyles.body.fontSize },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));

export default TextField;
