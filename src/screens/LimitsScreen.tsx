import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import LimitField from '../components/forms/LimitField';
import OptionField from '../components/forms/OptionField';
import SaveFailure from '../components/forms/SaveFailure';
import TextField from '../components/forms/TextField';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Hint from '../components/ui/Hint';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { useLimits, useSaveLimits } from '../hooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFields } from '../hooks/useFields';
import { limitChoicesSchema, RESET_DAY, WARN_PERCENT } from '../types/records';

const LimitsScreen = () => {
  const { t } = useTranslation();
  const fields = useFields();
  const limits = useLimits();
  const save = useSaveLimits();
  const { action } = limitChoicesSchema.shape;
  const form = useForm({
    defaultValues: {
      dailyBytes: fields.limitDraft('bytes', limits.dailyBytes),
      monthlyBytes: fields.limitDraft('bytes', limits.monthlyBytes),
      resetDay: String(limits.resetDay),
      warnPercent: String(limits.warnPercent),
      action: limits.action,
    },
    resolver: zodResolver(
      z.object({
        dailyBytes: fields.limit('bytes'),
        monthlyBytes: fields.limit('bytes'),
        resetDay: fields.wholeNumber(RESET_DAY),
        warnPercent: fields.wholeNumber(WARN_PERCENT),
        action,
      }),
    ),
  });
  useDiscardGuard({ dirty: form.formState.isDirty, saved: save.isSuccess });

  const submit = () => form.handleSubmit((choices) => save.mutate(choices))();

  const footer = (
    <>
      <SaveFailure error={save.error} />
      <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('limits.title')} footer={footer}>
      <FormProvider {...form}>
        {(['daily', 'monthly'] as const).map((period) => (
          <LimitField
            key={period}
            name={`${period}Bytes`}
            quantity="bytes"
            title={t(`limits.${period}.title`)}
            detail={t(`limits.${period}.detail`)}
            label={t(`limits.${period}.label`)}
          />
        ))}
        <Card>
          <TextField
            name="resetDay"
            inputMode="numeric"
            {...t('limits.resetDay', { returnObjects: true, ...RESET_DAY })}
          />
          <TextField
            name="warnPercent"
            inputMode="numeric"
            {...t('limits.warnPercent', { returnObjects: true, ...WARN_PERCENT })}
          />
        </Card>
        <Section title={t('limits.action.label')}>
          <OptionField
            name="action"
            label={t('limits.action.label')}
            options={action.options.map((value) => ({
              value,
              ...t(`limits.action.${value}`, { returnObjects: true }),
            }))}
          />
        </Section>
        <Hint>{t('limits.hint')}</Hint>
      </FormProvider>
    </Screen>
  );
};

export default LimitsScreen;
