/** The companion's words. The window uses them too, so nothing here may need Node. */
import { createInstance, type TFunction } from 'i18next';
import type { Problem } from '../core/errors';
import type { ConnectionStatus } from '../core/status';
import { en } from './en';
import { ru } from './ru';
import { uk } from './uk';

const STRINGS = { en, ru, uk };

export type Language = keyof typeof STRINGS;
export const LANGUAGES = Object.keys(STRINGS) as Language[];

/** Takes tags such as `uk-UA`, best first. */
export function pickLanguage(tags: readonly string[]): Language {
  const wanted = tags.map((tag) => tag.toLowerCase().split(/[^a-z]/)[0]);
  return wanted.find((code): code is Language => Object.hasOwn(STRINGS, code)) ?? 'en';
}

/** Values are not escaped, so a page must show the results as text. */
export function createTranslator(language: Language, extra: object = {}): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: { ...STRINGS[language], ...extra } } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n.t;
}

export function describeProblem(t: TFunction, { code, detail }: Problem): string {
  const sentence = t(`problem.${code}`);
  return detail ? `${sentence} (${detail})` : sentence;
}

export function describeConnection(t: TFunction, connection: ConnectionStatus): string {
  switch (connection.state) {
    case 'off':
      return connection.problem ? describeProblem(t, connection.problem) : t('connection.off');
    case 'connecting':
      return t('connection.connecting');
    case 'connected': {
      const transport = t(`transport.${connection.transport}`);
      return t('connection.connected', { name: connection.phone.name, transport });
    }
    case 'reconnecting':
      return t('connection.reconnecting', { name: connection.phone.name });
    case 'waiting': {
      const cause = describeProblem(t, connection.problem);
      return connection.problem.code === 'gave_up' ? cause : `${cause} ${t('connection.waiting')}`;
    }
  }
}
