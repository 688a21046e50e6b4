import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showNotice } from '../../components/notices';
import { describeAccountFailure } from './FormFailure';

export function ResendCodeButton({ send }: { send(): Promise<void> }) {
  const { t } = useTranslation('account');
  const resend = useMutation({
    mutationFn: send,
    onSuccess: () => showNotice('success', t('code.resent')),
    onError: (error) => showNotice('error', describeAccountFailure(error)),
  });
  return (
    <Button
      compact
      look="quiet"
      label={t('code.resend')}
      busy={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
