import { CODE_LIFETIME_MIN, setPassword } from '@afterglow/core/accounts/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mailPasswordCode } from '../../api/account';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { showNotice } from '../../components/notices';
import type { RootRoutes, ScreenProps } from '../../navigation/routes';
import { FormFailure } from './FormFailure';
import { FormField } from './FormField';
import { FormPage } from './FormPage';
import { ResendCodeButton } from './ResendCodeButton';
import { useAccountForm } from './useAccountForm';
import { useFinishSignIn } from './useFinishSignIn';

type StepProps = RootRoutes['NewPassword'];

const WhoseAccount = setPassword.body.pick({ username: true });

/** First-time activation and a forgotten password: both ask for a code, then use it. */
export function NewPasswordScreen({ route: { params } }: ScreenProps<'NewPassword'>) {
  const [username, setUsername] = useState<string | null>(null);
  return username === null ? (
    <AskForCode {...params} onAsked={setUsername} />
  ) : (
    <ChoosePassword reason={params.reason} username={username} />
  );
}

function AskForCode({ reason, username, onAsked }: StepProps & { onAsked(name: string): void }) {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const { form, submit, busy, error } = useAccountForm(
    WhoseAccount,
    { username },
    async (typed) => {
      await mailPasswordCode(api, typed.username);
      onAsked(typed.username);
    },
  );
  const skip = form.handleSubmit((typed) => onAsked(typed.username));

  return (
    <FormPage
      title={t(`${reason}.title`)}
      lead={t(`${reason}.lead`)}
      footer={<Button compact look="quiet" label={t('code.haveOne')} onPress={() => skip()} />}
    >
      <FormField form={form} name="username" kind="username" next={submit} />
      <FormFailure error={error} />
      <Button label={t('code.send')} busy={busy} onPress={submit} />
    </FormPage>
  );
}

function ChoosePassword({ reason, username }: StepProps) {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const finish = useFinishSignIn();
  const withPin = reason === 'activation';
  const { form, submit, busy, error } = useAccountForm(
    setPassword.body,
    { username, code: '', password: '', pin: withPin ? '' : undefined },
    async (body) => {
      await finish(await api.call(setPassword, { body }));
      showNotice('success', t(`${reason}.done`));
    },
  );

  return (
    <FormPage
      title={t('code.title')}
      lead={t('code.sentIfKnown', { username, minutes: CODE_LIFETIME_MIN })}
      footer={<ResendCodeButton send={() => mailPasswordCode(api, username)} />}
    >
      <FormField form={form} name="code" kind="code" next="password" />
      <FormField form={form} name="password" kind="newPassword" next={withPin ? 'pin' : submit} />
      {withPin && <FormField form={form} name="pin" kind="pin" next={submit} />}
      <FormFailure error={error} />
      <Button label={t(`${reason}.submit`)} busy={busy} onPress={submit} />
    </FormPage>
  );
}
