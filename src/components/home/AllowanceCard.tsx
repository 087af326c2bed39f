import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAllowances } from '../../hooks';
import type { SharedLimit } from '../../types/engine';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import AllowanceMeter from '../usage/AllowanceMeter';

const PeriodMeter = ({ period }: { period: SharedLimit }) => {
  const { t } = useTranslation();
  return <AllowanceMeter label={t(`usage.${period}`)} {...useAllowances()[period]} />;
};

const AllowanceCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Stack gap="lg" padded>
        <PeriodMeter period="daily" />
        <PeriodMeter period="monthly" />
      </Stack>
      <Row
        icon="speedometer-outline"
        title={t('limits.title')}
        onPress={() => navigation.navigate('Limits')}
      />
    </RowGroup>
  );
};

export default AllowanceCard;
