import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { QUANTITIES, type Quantity } from '../../utils/fields';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import AmountField from './AmountField';
import SwitchField from './SwitchField';

interface LimitFieldProps {
  name: string;
  quantity: Quantity;
  title: string;
  detail: string;
  label: string;
  onSubmit?(): void;
}

/** A limit that can be off: a switch, and under it the amount. */
const LimitField = ({ name, quantity, title, detail, label, onSubmit }: LimitFieldProps) => {
  const { t } = useTranslation();
  const show = useFormat()[quantity];
  const on = useWatch({ name: `${name}.on` });
  const { min, max } = QUANTITIES[quantity].bounds;

  return (
    <RowGroup>
      <SwitchField name={`${name}.on`} title={title} detail={detail} />
      {on && (
        <Stack padded>
          <AmountField
            name={name}
            quantity={quantity}
            label={label}
            hint={t('input.bounds', { min: show(min), max: show(max) })}
            onSubmitEditing={onSubmit}
          />
        </Stack>
      )}
    </RowGroup>
  );
};

export default LimitField;
