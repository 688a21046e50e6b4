import { CODE_LIFETIME_MIN, type MailLanguage } from '@afterglow/core/accounts/contract';
import type { Mail } from '../platform/mailer';
import type { CodePurpose } from './tables';
import type { User } from './users';

const WORDING = {
  en: {
    subjects: {
      activation: 'Activate your Afterglow account',
      password: 'Choose a new Afterglow password',
      pin: 'Choose your Afterglow PIN',
    },
    lead: (username: string) => `Enter this code in the app for the account ${username}:`,
    terms: `It works once, within ${CODE_LIFETIME_MIN} minutes. Never give it to anyone.`,
    unasked: 'If you did not ask for a code, you can ignore this email. Nothing has changed.',
  },
  nb: {
    subjects: {
      activation: 'Aktiver Afterglow-kontoen din',
      password: 'Velg et nytt Afterglow-passord',
      pin: 'Velg PIN-kode for Afterglow',
    },
    lead: (username: string) => `Skriv inn denne koden i appen for kontoen ${username}:`,
    terms: `Den virker én gang, innen ${CODE_LIFETIME_MIN} minutter. Gi den aldri til andre.`,
    unasked: 'Har du ikke bedt om en kode, kan du se bort fra denne e-posten. Ingenting er endret.',
  },
};

export function codeMail(
  user: User,
  purpose: CodePurpose,
  language: MailLanguage,
  code: string,
): Mail {
  const { subjects, lead, terms, unasked } = WORDING[language];
  return {
    to: user.email,
    subject: subjects[user.passwordHash ? purpose : 'activation'],
    text: [lead(user.username), code, terms, unasked].join('\n\n'),
  };
}
