import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import type { ByteCount } from '../../types/engine';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

interface BothWaysProps {
  count: ByteCount;
  show(bytes: number): string;
}

const BothWays = ({ count, show }: BothWaysProps) => {
  const { t } = useTranslation();
  return (
    <Stack row wrap style={styles.ways}>
      {(['down', 'up'] as const).map((way) => (
        <Stack key={way} row style={styles.way}>
          <Icon name={`arrow-${way}`} size={13} color="secondary" />
          <Text
            variant="small"
            color="secondary"
            aria-label={`${t(`traffic.${way}`)} ${show(count[way])}`}
          >
            {show(count[way])}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ ways: { columnGap: space.sm }, way: { gap: 2 } });

export default BothWays;
