import 'intl-pluralrules';
import { focusManager } from '@tanstack/react-query';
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

const phoneLanguage = () => new Intl.DateTimeFormat().resolvedOptions().locale;

export function startI18n() {
  void i18next.use(initReactI18next).init({
    lng: phoneLanguage(),
    fallbackLng: { no: ['nb'], nn: ['nb'], default: ['en'] },
    resources: { en, nb },
    defaultNS: 'common',
    initAsync: false,
    // Native text is never parsed as markup.
    interpolation: { escapeValue: false },
  });
  // Android lets the language change without starting the app again.
  focusManager.subscribe(() => {
    if (phoneLanguage() !== i18next.language) void i18next.changeLanguage(phoneLanguage());
  });
}
