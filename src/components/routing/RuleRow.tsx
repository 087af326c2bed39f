import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/tokens';
import type { RouteRule } from '../../types/records';
import { displayValue } from '../../utils/ruleEntry';
import IconButton from '../ui/IconButton';
import IconDisc from '../ui/IconDisc';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface RuleRowProps {
  rule: RouteRule;
  unresolved: boolean;
  onEdit(rule: RouteRule): void;
  onDelete(rule: RouteRule): void;
}

const ICONS = {
  domain: 'globe-outline',
  ip: 'locate-outline',
  cidr: 'git-network-outline',
} as const;

const RuleRow = ({ rule, unresolved, onEdit, onDelete }: RuleRowProps) => {
  const { t } = useTranslation();
  const value = displayValue(rule.value);
  const kind = rule.value.startsWith('*.') ? 'wildcard' : rule.kind;

  return (
    <Stack row style={styles.row}>
      <Touchable
        accessibilityHint={t('routing.edit')}
        onPress={() => onEdit(rule)}
        style={styles.rule}
      >
        <IconDisc
          icon={ICONS[rule.kind]}
          tone={rule.list === 'include' ? 'accent' : 'neutral'}
          width={36}
        />
        <Stack grow>
          <Text mono>{value}</Text>
          <Text variant="small" color={unresolved ? 'warning' : 'secondary'}>
            {t(unresolved ? 'routing.unresolved' : `routing.kind.${kind}`)}
          </Text>
        </Stack>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={t('routing.delete', { value })}
        onPress={() => onDelete(rule)}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { marginRight: -space.md },
  rule: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderRadius: radius.input,
  },
});

export default RuleRow;
