import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotificationAccess } from '../../alerts/alerts';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { space } from '../../theme';

/** Says what keeps alerts from showing on time, if anything does, and leads to that setting. */
export function AccessNotice() {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices().device;
  const { allowed, punctual } = useNotificationAccess();
  if (allowed && punctual) return null;
  return (
    <InlineNotice tone="warning" message={t(allowed ? 'permission.late' : 'permission.silenced')}>
      <Button
        compact
        look="secondary"
        label={t(allowed ? 'permission.allowAlarms' : 'permission.openSettings')}
        onPress={() => notifications.openSettings(allowed ? 'punctual' : 'allowed')}
        style={styles.action}
      />
    </InlineNotice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
