import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Strings become text nodes, or are escaped where HTML is built.
  interpolation: { escapeValue: false },
});

type StringName<Key> = Key extends `${infer Name}_${'one' | 'other'}` ? Name : Key;
type Values = Record<string, string | number>;

/** Registers a group of strings and returns their typed lookup. Plurals end in `_one` and `_other`. */
export function defineStrings<const English extends Record<string, string>>(group: string, english: English) {
  i18n.addResourceBundle('en', group, english);
  const lookUp = (name: string, values?: Values): string =>
    i18n.t(name, { ns: group, replace: values, count: values?.count as number | undefined });
  // A lookup is slow for something that every row does several times.
  const fixed: Record<string, string> = {};
  return (name: StringName<keyof English & string>, values?: Values): string =>
    values ? lookUp(name, values) : (fixed[name] ??= lookUp(name));
}
