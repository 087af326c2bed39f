import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import OptionField from '../components/forms/OptionField';
import SaveFailure from '../components/forms/SaveFailure';
import SwitchField from '../components/forms/SwitchField';
import TextField from '../components/forms/TextField';
import LookupOutcome from '../components/settings/LookupOutcome';
import Button from '../components/ui/Button';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';
import { useDns, useSaveDns, useTestLookup } from '../hooks';
import { useAction } from '../hooks/useAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFields } from '../hooks/useFields';
import { dnsConfigSchema } from '../types/records';
import { TEST_NAME } from '../utils/dnsInput';

const DnsScreen = () => {
  const { t } = useTranslation();
  const fields = useFields();
  const { mode, servers, dotHost, fallback } = useDns();
  const save = useSaveDns();
  const lookup = useTestLookup();
  const look = useAction(lookup);
  const [first = '', second = ''] = servers;
  const form = useForm({
    defaultValues: { mode, first, second, dotHost: dotHost ?? '', fallback },
    resolver: zodResolver(fields.dns),
  });
  const draft = useWatch({ control: form.control });
  useDiscardGuard({ dirty: form.formState.isDirty, saved: save.isSuccess });

  // A result speaks only for the settings that were tested.
  const forgetResult = lookup.reset;
  useEffect(forgetResult, [forgetResult, draft.mode, draft.first, draft.second, draft.dotHost]);

  const test = form.handleSubmit((dns) => {
    Keyboard.dismiss();
    look({ name: TEST_NAME, dns });
  });

  const footer = (
    <>
      {lookup.data && <LookupOutcome result={lookup.data} />}
      <SaveFailure error={save.error} />
      <Stack row wrap gap="sm">
        <Button kind="outlined" label={t('dns.test')} busy={lookup.isPending} onPress={test} grow />
        <Button
          label={t('common.save')}
          busy={save.isPending}
          onPress={form.handleSubmit((dns) => save.mutate(dns))}
          grow
        />
      </Stack>
    </>
  );

  return (
    <Screen title={t('dns.title')} footer={footer}>
      <FormProvider {...form}>
        <OptionField
          name="mode"
          label={t('dns.mode.label')}
          options={dnsConfigSchema.shape.mode.options.map((value) => ({
            value,
            ...t(`dns.mode.${value}`, { returnObjects: true }),
          }))}
        />
        {draft.mode === 'custom' && (
          <>
            {(['first', 'second', 'dotHost'] as const).map((name) => (
              <TextField
                key={name}
                name={name}
                {...t(`dns.${name}`, { returnObjects: true })}
                address
              />
            ))}
            <RowGroup>
              <SwitchField name="fallback" {...t('dns.fallback', { returnObjects: true })} />
            </RowGroup>
          </>
        )}
      </FormProvider>
    </Screen>
  );
};

export default DnsScreen;
