import { expect, test } from 'vitest';
import i18n from './i18n';

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

/** Each key with the values that its text takes. */
const shapeOf = (language) =>
  Object.fromEntries(
    flatten(i18n.getDataByLanguage(language), '').map(([key, text]) => [
      key,
      (text.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );

test.each(['ru', 'uk'])(
  '%s has every English string, with the same values and all its plural forms',
  (language) => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.entries(shapeOf('en')).flatMap(([key, values]) =>
      forms.map((form) => [key.replace(/_(one|other)$/, `_${form}`), values]),
    );
    expect(shapeOf(language)).toEqual(Object.fromEntries(wanted));
  },
);
