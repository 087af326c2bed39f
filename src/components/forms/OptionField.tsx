import { useController } from 'react-hook-form';
import OptionList, { type ChoiceProps } from '../ui/OptionList';

interface OptionFieldProps extends Pick<ChoiceProps<string>, 'label' | 'options'> {
  name: string;
}

const OptionField = ({ name, ...list }: OptionFieldProps) => {
  const { field } = useController({ name });
  return <OptionList {...list} value={field.value} onChange={field.onChange} />;
};

export default OptionField;
