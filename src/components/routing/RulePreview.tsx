import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RouteRule } from '../../types/records';
import { displayValue } from '../../utils/ruleEntry';
import { checkEntries } from '../../utils/rules';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

interface RulePreviewProps {
  list: RouteRule['list'];
  existing: RouteRule[];
}

const SHOWN = 5;

/** The form's entries as they will be saved, which may differ from how they were typed. */
const RulePreview = ({ list, existing }: RulePreviewProps) => {
  const { t } = useTranslation();
  const text: string = useDeferredValue(useWatch({ name: 'entries' }));
  const entries = useMemo(
    () => checkEntries(text, list, existing).filter((entry) => entry.ok),
    [text, list, existing],
  );
  if (entries.length === 0) return null;

  return (
    <Stack gap="xs" role="list" aria-label={t('routing.preview')}>
      <Text variant="label">{t('routing.preview')}</Text>
      {entries.slice(0, SHOWN).map(({ value }) => (
        <Stack key={value} row gap="sm" role="listitem">
          <Icon name="checkmark" size={16} color="success" />
          <Text mono>{displayValue(value)}</Text>
        </Stack>
      ))}
      {entries.length > SHOWN && (
        <Text variant="small" color="secondary">
          {t('routing.more', { count: entries.length - SHOWN })}
        </Text>
      )}
    </Stack>
  );
};

export default RulePreview;
