import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
// Hermes has no Intl.PluralRules, which i18next needs to count.
import 'intl-pluralrules';
import {formatNumber} from '../utils/format';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React already shows every value as plain text.
  interpolation: {escapeValue: false},
});

// Numbers follow the device's region, as money and dates do, and not the language.
i18n.services.formatter?.add('number', formatNumber);
