import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import TextField from '../components/forms/TextField';
import RouteCheck from '../components/routing/RouteCheck';
import RoutingMode from '../components/routing/RoutingMode';
import RuleRow from '../components/routing/RuleRow';
import RuleSheet from '../components/routing/RuleSheet';
import Button from '../components/ui/Button';
import ChipChoice from '../components/ui/ChipChoice';
import Hint from '../components/ui/Hint';
import Screen, { columnStyle } from '../components/ui/Screen';
import Section from '../components/ui/Section';
import Stack from '../components/ui/Stack';
import StateView from '../components/ui/StateView';
import { useFeedback } from '../contexts/FeedbackContext';
import { useDeleteRule, useRouting, useUnresolvedRules } from '../hooks';
import { useAction } from '../hooks/useAction';
import { useFormat } from '../hooks/useFormat';
import { space } from '../styles/tokens';
import { ruleDraftSchema, type RouteRule } from '../types/records';
import { displayValue } from '../utils/ruleEntry';

const ONE_SCREENFUL = 8;

const Separator = () => <Divider />;

const RoutingScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { confirm } = useFeedback();
  const { mode, rules } = useRouting();
  const unresolved = new Set(useUnresolvedRules());
  const deleteRule = useAction(useDeleteRule());
  // Each mode opens on the list that matters in it.
  const [lists, setLists] = useState<Record<typeof mode, RouteRule['list']>>({
    all: 'exclude',
    listed: 'include',
  });
  const [editing, setEditing] = useState<RouteRule | 'new' | null>(null);
  const form = useForm({ defaultValues: { search: '' } });
  const search = useWatch({ control: form.control, name: 'search' }).trim().toLowerCase();

  const list = lists[mode];
  const rulesOf = (which: RouteRule['list']) => rules.filter((rule) => rule.list === which);
  const newestFirst = rulesOf(list).reverse();
  const shown = search
    ? newestFirst.filter(({ value }) => displayValue(value).includes(search))
    : newestFirst;

  const askToDelete = async ({ id, value }: RouteRule) => {
    const question = t('routing.deleteQuestion', {
      returnObjects: true,
      value: displayValue(value),
    });
    if (await confirm(question)) deleteRule(id);
  };

  const header = (
    <Stack gap="lg">
      <RoutingMode />
      <RouteCheck />
      <Section title={t('routing.rules')}>
        <ChipChoice
          label={t('routing.rules')}
          options={ruleDraftSchema.shape.list.options.map((value) => ({
            value,
            title: `${t(`routing.${value}.title`)} · ${format.number(rulesOf(value).length)}`,
          }))}
          value={list}
          onChange={(chosen) => setLists({ ...lists, [mode]: chosen })}
        />
        {mode === 'all' && list === 'include' && <Hint>{t('routing.hints.unused')}</Hint>}
        {(search !== '' || newestFirst.length > ONE_SCREENFUL) && (
          <FormProvider {...form}>
            <TextField name="search" label={t('routing.search')} address />
          </FormProvider>
        )}
      </Section>
    </Stack>
  );

  return (
    <Screen
      list
      title={t('routing.title')}
      footer={
        <Button icon="add" label={t(`routing.${list}.add`)} onPress={() => setEditing('new')} />
      }
    >
      <FlatList
        data={shown}
        renderItem={({ item }) => (
          <RuleRow
            rule={item}
            unresolved={unresolved.has(item.id)}
            onEdit={setEditing}
            onDelete={askToDelete}
          />
        )}
        initialNumToRender={ONE_SCREENFUL}
        windowSize={7}
        // Clipping would take the focus from the header's fields.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={columnStyle}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListEmptyComponent={
          search ? (
            <StateView icon="search" tone="neutral" title={t('routing.noMatch')} />
          ) : (
            <StateView
              icon="list"
              tone="neutral"
              {...t(`routing.${list}.empty`, { returnObjects: true })}
            />
          )
        }
        ListFooterComponent={
          <Stack gap="md" style={styles.hints}>
            <Hint>{t('routing.hints.wildcard')}</Hint>
            <Hint>{t('routing.hints.encryptedDns')}</Hint>
          </Stack>
        }
      />
      {editing && (
        <RuleSheet
          list={list}
          rule={editing === 'new' ? null : editing}
          onClosed={() => setEditing(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ hints: { marginTop: space.lg } });

export default RoutingScreen;
