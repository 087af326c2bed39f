import { useTranslation } from 'react-i18next';
import { useSpeedHistory } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import SpeedGraph from '../charts/SpeedGraph';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const LiveSpeed = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const samples = useSpeedHistory();
  const latest = samples[samples.length - 1];

  return (
    <Stack gap="sm">
      <SpeedGraph samples={samples} />
      <Stack row gap="sm">
        {(['down', 'up'] as const).map((way) => (
          <Stack key={way} grow accessible>
            <Stack row gap="xs">
              <Icon name={`arrow-${way}`} size={14} color="onTone" />
              <Text variant="small" color="onTone">
                {t(`traffic.${way}`)}
              </Text>
            </Stack>
            <Text variant="heading" color="onTone">
              {format.speed(latest[way])}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
};

export default LiveSpeed;
