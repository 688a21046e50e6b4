import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { showTab } from '../../navigation/navigator';
import { hasNoNetwork, useSession } from '../../store/session';

export function DownloadsScreen() {
  const { t } = useTranslation('downloads');
  const offline = useSession(hasNoNetwork);
  return (
    <Screen>
      <TopBar title={t('title')} />
      <PageScroll>
        {offline && <InlineNotice tone="info" message={t('offline')} />}
        <EmptyState icon={Download} title={t('empty.title')} message={t('empty.message')}>
          {!offline && (
            <Button
              compact
              label={t('empty.browse')}
              onPress={() => showTab({ screen: 'Catalogue' })}
            />
          )}
        </EmptyState>
      </PageScroll>
    </Screen>
  );
}
