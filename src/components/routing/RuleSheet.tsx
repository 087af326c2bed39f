import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAddRules, useEditRule, useRouting } from '../../hooks';
import { useFields } from '../../hooks/useFields';
import type { RouteRule, RuleDraft } from '../../types/records';
import { displayValue } from '../../utils/ruleEntry';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';
import RulePreview from './RulePreview';

interface RuleSheetProps {
  list: RouteRule['list'];
  /** The rule to change, or null to add any number. */
  rule: RouteRule | null;
  onClosed(): void;
}

const RuleSheet = ({ list, rule, onClosed }: RuleSheetProps) => {
  const { t } = useTranslation();
  const fields = useFields();
  const { rules } = useRouting();
  const add = useAddRules();
  const edit = useEditRule();
  const [existing] = useState(() => rules.filter(({ id }) => id !== rule?.id));
  const entries = fields
    .rules(list, existing)
    .refine((drafts) => !rule || drafts.length === 1, t('routing.onlyOne'));
  const form = useForm({
    defaultValues: { entries: rule ? displayValue(rule.value) : '' },
    resolver: zodResolver(z.object({ entries })),
  });

  const save = (drafts: RuleDraft[]) =>
    rule ? edit.mutateAsync({ id: rule.id, ...drafts[0] }) : add.mutateAsync(drafts);

  return (
    <FormSheet
      title={t(rule ? 'routing.edit' : `routing.${list}.add`)}
      form={form}
      onSave={(values) => save(values.entries)}
      onClosed={onClosed}
    >
      {(submit) => (
        <>
          {rule ? (
            <TextField name="entries" label={t('routing.entry')} onSubmitEditing={submit} address />
          ) : (
            <TextField
              name="entries"
              label={t('routing.entries')}
              hint={t('routing.entriesHint')}
              address
              multiline
            />
          )}
          <RulePreview list={list} existing={existing} />
        </>
      )}
    </FormSheet>
  );
};

export default RuleSheet;
