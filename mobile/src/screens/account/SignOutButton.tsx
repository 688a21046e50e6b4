import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showNotice } from '../../components/notices';
import { describeFailure } from '../../i18n/describeFailure';
import { isInContact, useSession } from '../../store/session';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const inContact = useSession(isInContact);
  const [asking, setAsking] = useState(false);
  function signOut() {
    setAsking(false);
    session.signOut().then(
      () => showNotice('success', t('signOut.done')),
      (error: unknown) => showNotice('error', describeFailure(error)),
    );
  }
  return (
    <>
      <Button
        look="danger"
        icon={LogOut}
        label={t('signOut.label')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t(inContact ? 'signOut.message' : 'signOut.messageOffline')}
          confirmLabel={t('signOut.label')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
