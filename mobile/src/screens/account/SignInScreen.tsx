import { signIn } from '@afterglow/core/accounts/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import type { ScreenProps } from '../../navigation/routes';
import { FormFailure } from './FormFailure';
import { FormField } from './FormField';
import { FormPage } from './FormPage';
import { useAccountForm } from './useAccountForm';
import { useFinishSignIn } from './useFinishSignIn';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['account', 'common']);
  const { api } = useServices();
  const finish = useFinishSignIn();
  const { form, submit, busy, error } = useAccountForm(
    signIn.body,
    { username: '', password: '' },
    async (body) => finish(await api.call(signIn, { body })),
  );

  return (
    <FormPage
      title={t('common:signIn')}
      lead={t(route.params?.ended ? 'signIn.ended' : 'signIn.lead')}
      footer={(['forgotten', 'activation'] as const).map((reason) => (
        <Button
          key={reason}
          compact
          look="quiet"
          label={t(`${reason}.link`)}
          onPress={() =>
            navigation.navigate('NewPassword', { reason, username: form.getValues('username') })
          }
        />
      ))}
    >
      <FormField form={form} name="username" kind="username" next="password" />
      <FormField form={form} name="password" kind="password" next={submit} />
      <FormFailure error={error} />
      <Button label={t('common:signIn')} busy={busy} onPress={submit} />
    </FormPage>
  );
}
