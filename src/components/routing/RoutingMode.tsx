import { useTranslation } from 'react-i18next';
import { useRouting, useSetRoutingMode } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import { routingSchema } from '../../types/records';
import Hint from '../ui/Hint';
import OptionList from '../ui/OptionList';
import Stack from '../ui/Stack';

const RoutingMode = () => {
  const { t } = useTranslation();
  const { mode } = useRouting();
  const setMode = useAction(useSetRoutingMode());
  const options = routingSchema.shape.mode.options.map((value) => ({
    value,
    ...t(`routing.mode.${value}`, { returnObjects: true }),
  }));

  return (
    <Stack gap="md">
      <OptionList
        label={t('routing.mode.label')}
        options={options}
        value={mode}
        onChange={setMode}
      />
      <Hint>{t('routing.hints.secondNetwork')}</Hint>
    </Stack>
  );
};

export default RoutingMode;
