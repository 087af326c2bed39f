import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import SaveFailure from './SaveFailure';

interface FormSheetProps<Draft extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Draft, unknown, Values>;
  onSave(values: Values): Promise<unknown>;
  onClosed(): void;
  children(submit: () => void): ReactNode;
}

/** Closes once saved. After a failure it stays open, with all that was typed. */
const FormSheet = <Draft extends FieldValues, Values>(props: FormSheetProps<Draft, Values>) => {
  const { title, form, onSave, onClosed, children } = props;
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  return (
    <Sheet title={title} dirty={isDirty} onClosed={onClosed}>
      {(close) => {
        const submit = () => form.handleSubmit((values) => onSave(values).then(close, setError))();
        return (
          <FormProvider {...form}>
            {children(submit)}
            <SaveFailure error={error} />
            <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
          </FormProvider>
        );
      }}
    </Sheet>
  );
};

export default FormSheet;
