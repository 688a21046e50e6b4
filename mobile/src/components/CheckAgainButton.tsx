import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useServices } from '../app/services';
import { useSession } from '../store/session';
import { Button } from './Button';
import { showNotice } from './notices';

/** Asks the backend again where the viewer is, and says so when the answer is the same. */
export function CheckAgainButton(props: Pick<ComponentProps<typeof Button>, 'look' | 'style'>) {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const check = useMutation({
    async mutationFn() {
      const before = useSession.getState();
      await session.recheck();
      if (!shallow(before, useSession.getState()) || before.outage) return;
      showNotice('info', t(`unchanged.${before.suspended ? 'suspended' : before.context}`));
    },
  });
  return (
    <Button
      compact
      look="secondary"
      label={t('checkAgain')}
      disabled={check.isPending}
      onPress={() => check.mutate()}
      {...props}
    />
  );
}
