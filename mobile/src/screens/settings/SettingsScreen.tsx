import { useTranslation } from 'react-i18next';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../store/session';
import { SignOutButton } from '../account/SignOutButton';
import { DownloadSettings } from '../downloads/DownloadSettings';
import { NotificationsSection } from '../reminders/NotificationsSection';
import { AccountSection } from './AccountSection';
import { PlaceSection } from './PlaceSection';

export function SettingsScreen() {
  const { t } = useTranslation('menu');
  const signedIn = useSession((session) => session.signedIn);
  return (
    <Screen>
      <TopBar title={t('rows.Settings.label')} />
      <PageScroll>
        <AccountSection />
        <PlaceSection />
        <NotificationsSection />
        <DownloadSettings />
        {signedIn && <SignOutButton />}
      </PageScroll>
    </Screen>
  );
}
