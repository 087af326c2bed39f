import { useController } from 'react-hook-form';
import SwitchRow from '../ui/SwitchRow';

interface SwitchFieldProps {
  name: string;
  title: string;
  detail?: string;
}

const SwitchField = ({ name, ...row }: SwitchFieldProps) => {
  const { field } = useController({ name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
};

export default SwitchField;
