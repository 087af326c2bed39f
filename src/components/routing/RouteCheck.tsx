import { useMemo } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRouting } from '../../hooks';
import { decideRoute } from '../../utils/routeDecision';
import { displayValue } from '../../utils/ruleEntry';
import TextField from '../forms/TextField';
import Notice from '../ui/Notice';
import Stack from '../ui/Stack';

const LOOKS = {
  mobile: { tone: 'success', icon: 'cellular' },
  partly: { tone: 'warning', icon: 'git-branch' },
  other: { tone: 'neutral', icon: 'remove-circle' },
} as const;

/** Answers "would this go over mobile data?" while the owner types. */
const RouteCheck = () => {
  const { t } = useTranslation();
  const routing = useRouting();
  const form = useForm({ defaultValues: { destination: '' } });
  const text = useWatch({ control: form.control, name: 'destination' }).trim();
  const decision = useMemo(() => (text ? decideRoute(routing, text) : null), [routing, text]);

  const verdict = () => {
    if (!decision?.ok) return null;
    const { rule, uncertain } = decision;
    const reason = rule
      ? t(`routing.${rule.list}.decides`, { value: displayValue(rule.value) })
      : t(`routing.check.${routing.mode}`);
    const body = uncertain ? `${reason} ${t('routing.check.uncertain')}` : reason;
    return (
      <Notice
        {...LOOKS[decision.verdict]}
        title={t(`routing.check.${decision.verdict}`)}
        body={body}
      />
    );
  };

  return (
    <FormProvider {...form}>
      <Stack gap="sm">
        <TextField
          name="destination"
          label={t('routing.check.label')}
          placeholder="example.com"
          hint={decision?.ok === false ? t(`entry.${decision.problem}`) : undefined}
          address
        />
        {verdict()}
      </Stack>
    </FormProvider>
  );
};

export default RouteCheck;
