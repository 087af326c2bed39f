/** Turns what was typed into a value to save, or into a message that names what is wrong. */
import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  LIMIT_BYTES,
  NAME_LENGTH,
  SPEED_LIMIT_KBPS,
  type RouteRule,
  type RuleDraft,
} from '../types/records';
import { amountToText, parseAmount } from './amount';
import { checkDnsForm, type DnsForm } from './dnsInput';
import { formatFor } from './format';
import { checkEntries, MAX_RULES } from './rules';

interface Bounds {
  min: number;
  max: number;
}

/** Sizes are decimal, as in Android's own data usage. Speeds are kept in kbit/s. */
const FACTORS = { MB: 1e6, GB: 1e9, TB: 1e12, kbit: 1, Mbit: 1e3 };
type Unit = keyof typeof FACTORS;

export const QUANTITIES = {
  bytes: { bounds: LIMIT_BYTES, units: ['MB', 'GB', 'TB'], usual: 'GB' },
  kbps: { bounds: SPEED_LIMIT_KBPS, units: ['kbit', 'Mbit'], usual: 'kbit' },
} as const;
export type Quantity = keyof typeof QUANTITIES;

export interface LimitDraft {
  on: boolean;
  amount: string;
  unit: Unit;
}

const PROBLEMS_SHOWN = 3;

export function createFields(t: TFunction, language: string) {
  const format = formatFor(language);

  const refuse = (context: z.RefinementCtx, message: string, path: string[] = []) => {
    context.addIssue({ code: 'custom', message, path });
    return z.NEVER;
  };
  const outside = (value: number, { min, max }: Bounds, show: (bound: number) => string) =>
    (value < min || value > max) && t('input.range', { min: show(min), max: show(max) });

  return {
    name: z
      .string()
      .trim()
      .min(NAME_LENGTH.min, t('input.nameEmpty'))
      .refine((name) => [...name].length <= NAME_LENGTH.max, t('input.nameLong', NAME_LENGTH)),

    wholeNumber: (bounds: Bounds) =>
      z.string().transform((text, context) => {
        const amount = parseAmount(text);
        if (!amount.ok) return refuse(context, t(`input.${amount.cause}`));
        if (!Number.isInteger(amount.value)) return refuse(context, t('input.whole'));
        const problem = outside(amount.value, bounds, format.number);
        return problem ? refuse(context, problem) : amount.value;
      }),

    /** Gives null for a limit that is switched off, whatever its field still holds. */
    limit: (quantity: Quantity, used = 0) =>
      z.custom<LimitDraft>().transform((draft, context) => {
        if (!draft.on) return null;
        const amount = parseAmount(draft.amount);
        if (!amount.ok) return refuse(context, t(`input.${amount.cause}`), ['amount']);
        const value = Math.round(amount.value * FACTORS[draft.unit]);
        const problem =
          outside(value, QUANTITIES[quantity].bounds, format[quantity]) ||
          (value <= used && t('input.aboveUsed', { used: format.bytes(used) }));
        return problem ? refuse(context, problem, ['amount']) : value;
      }),

    /** Any number of destinations. One that is wrong holds back all of them. */
    rules: (list: RouteRule['list'], existing: RouteRule[]) =>
      z.string().transform((text, context): RuleDraft[] => {
        const entries = checkEntries(text, list, existing);
        const wrong = entries.filter((entry) => !entry.ok);
        const lines = wrong.slice(0, PROBLEMS_SHOWN).map((entry) => {
          const cause = t(`entry.${entry.problem}`, { max: format.number(MAX_RULES) });
          return entries.length > 1 ? `${entry.text}: ${cause}` : cause;
        });
        if (wrong.length > PROBLEMS_SHOWN)
          lines.push(t('routing.more', { count: wrong.length - PROBLEMS_SHOWN }));
        if (wrong.length > 0) return refuse(context, lines.join('\n'));
        return entries
          .filter((entry) => entry.ok)
          .map(({ kind, value }) => ({ kind, value, list }));
      }),

    dns: z.custom<DnsForm>().transform((form, context) => {
      const checked = checkDnsForm(form);
      if (checked.ok) return checked.dns;
      const causes = {
        ...t('entry', { returnObjects: true }),
        ...t('dns.problem', { returnObjects: true }),
      };
      for (const [field, problem] of Object.entries(checked.problems))
        refuse(context, causes[problem], [field]);
      return z.NEVER;
    }),

    /** Uses the largest unit in which the limit is at least 1 and needs two decimals at most. */
    limitDraft(quantity: Quantity, value: number | null): LimitDraft {
      const { units, usual } = QUANTITIES[quantity];
      if (value === null) return { on: false, amount: '', unit: usual };
      const fits = (unit: Unit) => value >= FACTORS[unit] && (value * 100) % FACTORS[unit] === 0;
      const unit = units.filter(fits).at(-1) ?? units[0];
      return { on: true, amount: amountToText(value / FACTORS[unit], language), unit };
    },
  };
}
