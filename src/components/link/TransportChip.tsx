import { StyleSheet } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palettes';
import { radius, space } from '../../styles/tokens';
import type { IconName } from '../ui/Icon';
import IconDisc from '../ui/IconDisc';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface TransportChipProps {
  icon: IconName;
  name: string;
  status: string;
  tone: Tone;
  disabled?: boolean;
  onPress(): void;
}

const TransportChip = ({ icon, name, status, tone, ...press }: TransportChipProps) => {
  const styles = useStyles();
  return (
    <Touchable {...press} aria-label={`${name}: ${status}`} style={styles.chip}>
      <IconDisc icon={icon} tone={tone} width={36} />
      <Stack style={styles.words}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color={tone}>
          {status}
        </Text>
      </Stack>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    minWidth: '42%',
    maxWidth: '100%',
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1 },
}));

export default TransportChip;
