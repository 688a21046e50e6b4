import { CODE_LIFETIME_MIN, setPin } from '@afterglow/core/accounts/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_KEY, mailPinCode, useAccount } from '../../api/account';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { showNotice } from '../../components/notices';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { FormFailure } from './FormFailure';
import { FormField } from './FormField';
import { FormPage } from './FormPage';
import { ResendCodeButton } from './ResendCodeButton';
import { useAccountForm } from './useAccountForm';

/** Sets the first PIN, or replaces a forgotten one. */
export function SetPinScreen({ navigation }: ScreenProps<'SetPin'>) {
  const { t } = useTranslation('account');
  const { api, queries } = useServices();
  const email = useAccount().data?.email;
  const mailing = useMutation({ mutationFn: () => mailPinCode(api) });
  const { form, submit, busy, error } = useAccountForm(
    setPin.body,
    { code: '', pin: '' },
    async (body) => {
      await api.call(setPin, { body });
      await queries.invalidateQueries({ queryKey: ACCOUNT_KEY });
      showNotice('success', t('pin.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  if (!mailing.isSuccess) {
    return (
      <FormPage title={t('pin.title')} lead={t('pin.lead')}>
        {!!email && (
          <Text variant="strong" centered>
            {email}
          </Text>
        )}
        <FormFailure error={mailing.error} />
        <Button label={t('code.send')} busy={mailing.isPending} onPress={() => mailing.mutate()} />
      </FormPage>
    );
  }
  return (
    <FormPage
      title={t('code.title')}
      lead={t('code.sent', { minutes: CODE_LIFETIME_MIN })}
      footer={<ResendCodeButton send={() => mailPinCode(api)} />}
    >
      <FormField form={form} name="code" kind="code" next="pin" />
      <FormField form={form} name="pin" kind="pin" next={submit} />
      <FormFailure error={error} />
      <Button label={t('pin.submit')} busy={busy} onPress={submit} />
    </FormPage>
  );
}
