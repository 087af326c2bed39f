import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateComputer } from '../../hooks';
import { useFields } from '../../hooks/useFields';
import type { Computer } from '../../types/records';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

interface RenameSheetProps {
  computer: Computer;
  onClosed(): void;
}

const RenameSheet = ({ computer: { id, name }, onClosed }: RenameSheetProps) => {
  const { t } = useTranslation();
  const fields = useFields();
  const update = useUpdateComputer();
  const form = useForm({
    defaultValues: { name },
    resolver: zodResolver(z.object({ name: fields.name })),
  });

  return (
    <FormSheet
      title={t('computer.rename')}
      form={form}
      onSave={(changes) => update.mutateAsync({ id, changes })}
      onClosed={onClosed}
    >
      {(submit) => <TextField name="name" label={t('computer.name')} onSubmitEditing={submit} />}
    </FormSheet>
  );
};

export default RenameSheet;
