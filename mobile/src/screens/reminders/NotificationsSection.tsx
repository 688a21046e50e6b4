import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationAccess } from '../../alerts/alerts';
import { useServices } from '../../app/services';
import { ListGroup, ListRow } from '../../components/ListGroup';

export function NotificationsSection() {
  const { t } = useTranslation('reminders', { keyPrefix: 'permission' });
  const { alerts, device } = useServices();
  const { allowed, punctual } = useNotificationAccess();
  const [asked, setAsked] = useState(false);
  const openSettings = () => device.notifications.openSettings('allowed');

  async function ask() {
    await device.notifications.askPermission();
    await alerts.reconcile();
    setAsked(true);
  }

  return (
    <ListGroup label={t('section')}>
      <ListRow
        icon={allowed ? Bell : BellOff}
        label={t('label')}
        detail={t(allowed ? 'allowed' : 'denied')}
        onPress={allowed ? openSettings : ask}
      />
      {asked && !allowed && (
        <ListRow icon={Settings} label={t('openSettings')} onPress={openSettings} />
      )}
      {allowed && !punctual && (
        <ListRow
          icon={AlarmClock}
          label={t('allowAlarms')}
          detail={t('late')}
          onPress={() => device.notifications.openSettings('punctual')}
        />
      )}
    </ListGroup>
  );
}
