import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QUANTITIES, type Quantity } from '../../utils/fields';
import ChipChoice from '../ui/ChipChoice';
import TextField, { type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  quantity: Quantity;
}

/** Edits the amount and unit of the `LimitDraft` at `name`. */
const AmountField = ({ name, quantity, ...field }: AmountFieldProps) => {
  const { t } = useTranslation();
  const amount = `${name}.amount`;
  // Once the form has been checked, another unit can put the amount right, or wrong.
  const deps = useFormState().isSubmitted ? amount : undefined;
  const unit = useController({ name: `${name}.unit`, rules: { deps } }).field;
  const options = QUANTITIES[quantity].units.map((value) => ({
    value,
    title: t(`units.${value}`),
  }));

  return (
    <TextField
      {...field}
      name={amount}
      inputMode="decimal"
      trailing={
        <ChipChoice
          label={t('input.unit', { field: field.label })}
          options={options}
          value={unit.value}
          onChange={unit.onChange}
        />
      }
    />
  );
};

export default AmountField;
