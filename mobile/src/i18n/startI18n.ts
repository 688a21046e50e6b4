import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { nb } from './nb';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function startI18n() {
  void i18next.use(initReactI18next).init({
    lng: new Intl.DateTimeFormat().resolvedOptions().locale,
    fallbackLng: { no: ['nb'], nn: ['nb'], default: ['en'] },
    resources: { en, nb },
    defaultNS: 'common',
    initAsync: false,
    // Native text is never parsed as markup.
    interpolation: { escapeValue: false },
  });
}
