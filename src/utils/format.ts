import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { uk } from 'date-fns/locale/uk';

const WORDS = {
  en: { locale: enUS, bytes: ['B', 'kB', 'MB', 'GB', 'TB'], rates: ['kbit/s', 'Mbit/s', 'Gbit/s'] },
  ru: { locale: ru, bytes: ['Б', 'кБ', 'МБ', 'ГБ', 'ТБ'], rates: ['кбит/с', 'Мбит/с', 'Гбит/с'] },
  uk: { locale: uk, bytes: ['Б', 'кБ', 'МБ', 'ГБ', 'ТБ'], rates: ['кбіт/с', 'Мбіт/с', 'Гбіт/с'] },
};

function createFormat(language: keyof typeof WORDS) {
  const { locale, bytes, rates } = WORDS[language];
  const decimal = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const percent = new Intl.NumberFormat(language, { style: 'percent' });
  const withUnit = (value: number, unit: string) => `${decimal.format(value)}\u00a0${unit}`;

  /** Three significant digits, rounded first so that 999,999 kB reads as 1 GB. */
  const scaled = (amount: number, units: string[]) => {
    const rounded = Number(Math.round(amount).toPrecision(3));
    const step = Math.min(units.length - 1, Math.floor(Math.log10(Math.max(rounded, 1)) / 3));
    return withUnit(rounded / 1000 ** step, units[step]);
  };
  // Not cached: a date formatter keeps the time zone in which it was made.
  const dated = (options: Intl.DateTimeFormatOptions) => (date: Date) =>
    new Intl.DateTimeFormat(language, options).format(date);

  return {
    number: (value: number) => decimal.format(value),
    /** Takes 80 for 80%. */
    percent: (value: number) => percent.format(value / 100),
    bytes: (count: number) => scaled(count, bytes),
    speed: (bytesPerSecond: number) => scaled((bytesPerSecond * 8) / 1000, rates),
    /** A speed limit, exactly as it was set. */
    kbps: (limit: number) => withUnit(limit, rates[0]),
    day: dated({ day: 'numeric', month: 'short' }),
    longDay: dated({ day: 'numeric', month: 'long' }),
    weekday: dated({ weekday: 'short', day: 'numeric', month: 'short' }),
    date: dated({ day: 'numeric', month: 'long', year: 'numeric' }),
    moment: dated({ day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' }),
    duration: (from: Date, to: Date) => formatDistanceStrict(to, from, { locale }),
    ago: (date: Date, now: Date) => formatDistanceStrict(date, now, { locale, addSuffix: true }),
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats: Partial<Record<keyof typeof WORDS, Format>> = {};

/** Numbers, sizes, speeds and dates as the language writes them. */
export function formatFor(language: string): Format {
  const known = language === 'ru' || language === 'uk' ? language : 'en';
  return (formats[known] ??= createFormat(known));
}
