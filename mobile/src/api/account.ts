import {
  getAccount,
  MailLanguage,
  requestPasswordCode,
  requestPinCode,
} from '@afterglow/core/accounts/contract';
import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useServices } from '../app/services';
import { useSession } from '../store/session';
import type { Api } from './client';

export const ACCOUNT_KEY = ['household', 'account'] as const;

export function useAccount() {
  const { api } = useServices();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => api.call(getAccount, {}),
    enabled: useSession((session) => session.signedIn),
  });
}

const language = () => MailLanguage.safeParse(i18next.resolvedLanguage).data;

export const mailPasswordCode = (api: Api, username: string) =>
  api.call(requestPasswordCode, { body: { username, language: language() } });

export const mailPinCode = (api: Api) =>
  api.call(requestPinCode, { body: { language: language() } });
