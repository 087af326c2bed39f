import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { themedStyles } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Text from '../ui/Text';

const DIGITS = 6;

/** The cells stay empty until a computer asks, since the code comes from both sides' keys. */
const PairingCode = ({ code }: { code: string }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = code ? t('pairing.code', { digits: [...code].join(' ') }) : t('pairing.noCode');

  return (
    <View accessible role="img" aria-label={label}>
      <CodeField
        value={code}
        cellCount={DIGITS}
        editable={false}
        autoComplete="off"
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol }) => (
          <View
            key={index}
            style={[
              styles.cell,
              symbol !== '' && styles.filled,
              index === DIGITS / 2 && styles.secondHalf,
            ]}
          >
            <Text variant="display" color="accent" mono maxFontSizeMultiplier={1.3}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  cells: { justifyContent: 'center', gap: 6 },
  input: { display: 'none' },
  cell: {
    flex: 1,
    maxWidth: 48,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  secondHalf: { marginLeft: space.sm },
}));

export default PairingCode;
