import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLimits } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import Row from '../ui/Row';

const LimitsRow = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const limits = useLimits();
  const summaries = (['daily', 'monthly'] as const).flatMap((period) => {
    const bytes = limits[`${period}Bytes`];
    return bytes === null ? [] : t(`limits.${period}.summary`, { limit: format.bytes(bytes) });
  });

  return (
    <Row
      icon="speedometer-outline"
      title={t('limits.title')}
      detail={summaries.join(' · ') || t('limits.none')}
      onPress={() => navigation.navigate('Limits')}
    />
  );
};

export default LimitsRow;
