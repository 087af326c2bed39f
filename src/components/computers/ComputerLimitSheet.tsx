import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateComputer } from '../../hooks';
import { useFields } from '../../hooks/useFields';
import type { Computer } from '../../types/records';
import FormSheet from '../forms/FormSheet';
import LimitField from '../forms/LimitField';

export type ComputerLimit = 'speedLimitKbps' | 'monthlyCapBytes';

interface ComputerLimitSheetProps {
  computer: Computer;
  which: ComputerLimit;
  onClosed(): void;
}

const ComputerLimitSheet = ({ computer, which, onClosed }: ComputerLimitSheetProps) => {
  const { t } = useTranslation();
  const fields = useFields();
  const update = useUpdateComputer();
  const quantity = which === 'speedLimitKbps' ? 'kbps' : 'bytes';
  const form = useForm({
    defaultValues: { limit: fields.limitDraft(quantity, computer[which]) },
    resolver: zodResolver(z.object({ limit: fields.limit(quantity) })),
  });

  return (
    <FormSheet
      title={computer.name}
      form={form}
      onSave={({ limit }) => update.mutateAsync({ id: computer.id, changes: { [which]: limit } })}
      onClosed={onClosed}
    >
      {(submit) => (
        <LimitField
          name="limit"
          quantity={quantity}
          {...t(`computer.${which}`, { returnObjects: true })}
          onSubmit={submit}
        />
      )}
    </FormSheet>
  );
};

export default ComputerLimitSheet;
