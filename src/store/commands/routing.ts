import { nanoid } from 'nanoid';
import { Failure } from '../../types/failure';
import { ruleDraftSchema, type RouteRule, type Routing, type RuleDraft } from '../../types/records';
import { MAX_RULES } from '../../utils/rules';
import { parseEntry } from '../../utils/ruleEntry';
import { checked, type AsyncCommand } from '../command';
import { routingChanged } from '../slices/routingSlice';

/** The engine takes values on trust, so only normalised ones are stored. */
function normalise(draft: RuleDraft): RuleDraft {
  const { value, list } = checked(ruleDraftSchema, draft);
  const entry = parseEntry(value);
  if (!entry.ok) throw new Failure('invalid');
  return { kind: entry.kind, value: entry.value, list };
}

const changeRules =
  (change: (rules: RouteRule[], now: string) => RouteRule[]): AsyncCommand =>
  (_, __, { saver, clock }) =>
    saver.commit(({ routing }) => {
      const rules = change(routing.rules, clock.now().toISOString());
      const values = new Set(rules.map(({ value }) => value));
      if (rules.length > MAX_RULES) throw new Failure('too_many_rules');
      if (values.size < rules.length) throw new Failure('duplicate_rule');
      return routingChanged({ rules });
    });

export const addRules = (drafts: RuleDraft[]) =>
  changeRules((rules, createdAt) => [
    ...rules,
    ...drafts.map((draft) => ({ ...normalise(draft), id: nanoid(), createdAt })),
  ]);

export const editRule = ({ id, ...draft }: { id: string } & RuleDraft) =>
  changeRules((rules) =>
    rules.map((rule) => (rule.id === id ? { ...rule, ...normalise(draft) } : rule)),
  );

export const deleteRule = (id: string) =>
  changeRules((rules) => rules.filter((rule) => rule.id !== id));

export const setRoutingMode =
  (mode: Routing['mode']): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(() => routingChanged({ mode }));
