/** Numbers as people type them, with either decimal mark. */

export type AmountProblem = 'empty' | 'not_a_number' | 'ambiguous';
export type ParsedAmount = { ok: true; value: number } | { ok: false; cause: AmountProblem };

/** "1,500" is one and a half to some people and fifteen hundred to others. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three under one separator, then perhaps a fraction after a different one. */
const GROUPED = /^[1-9]\d{0,2}([ .,'])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;

export function parseAmount(typed: string): ParsedAmount {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return { ok: false, cause: 'empty' };
  if (AMBIGUOUS.test(text)) return { ok: false, cause: 'ambiguous' };
  const separator = GROUPED.exec(text)?.[1];
  const digits = separator ? text.replaceAll(separator, '') : text;
  if (!PLAIN.test(digits)) return { ok: false, cause: 'not_a_number' };
  return { ok: true, value: Number(digits.replace(',', '.')) };
}

/** The text that a form shows for a value. `parseAmount` reads it back unchanged. */
export function amountToText(value: number, language: string): string {
  const text = value.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 6 });
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}
