import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAllowances, useSaveLimits } from '../../hooks';
import { useFields } from '../../hooks/useFields';
import { useFormat } from '../../hooks/useFormat';
import type { SharedLimit } from '../../types/engine';
import { LIMIT_BYTES } from '../../types/records';
import { roundUp } from '../../utils/chart';
import AmountField from '../forms/AmountField';
import FormSheet from '../forms/FormSheet';

interface RaiseLimitSheetProps {
  period: SharedLimit;
  onClosed(): void;
}

const RaiseLimitSheet = ({ period, onClosed }: RaiseLimitSheetProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const fields = useFields();
  const save = useSaveLimits();
  const { used } = useAllowances()[period];
  const suggested = Math.min(roundUp(used * 1.1), LIMIT_BYTES.max);
  const form = useForm({
    defaultValues: { limit: fields.limitDraft('bytes', suggested) },
    resolver: zodResolver(z.object({ limit: fields.limit('bytes', used) })),
  });

  return (
    <FormSheet
      title={t('home.raise')}
      form={form}
      onSave={({ limit }) => save.mutateAsync({ [`${period}Bytes`]: limit })}
      onClosed={onClosed}
    >
      {(submit) => (
        <AmountField
          name="limit"
          quantity="bytes"
          label={t(`limits.${period}.label`)}
          hint={t('home.raiseHint', { used: format.bytes(used) })}
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
};

export default RaiseLimitSheet;
