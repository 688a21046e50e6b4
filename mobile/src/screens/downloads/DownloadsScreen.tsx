import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app/services';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { showNotice } from '../../components/notices';
import { OpenTabButton } from '../../components/OpenTabButton';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useDownloads, type StoredDownload } from '../../store/downloads';
import { hasNoNetwork, useSession } from '../../store/session';
import { space } from '../../theme';
import { DownloadCard } from './DownloadCard';
import { StorageMeter } from './StorageMeter';
import { fullNameOf } from './wording';

export function DownloadsScreen() {
  const { t } = useTranslation('downloads');
  const { remove } = useServices().downloads;
  const offline = useSession(hasNoNetwork);
  const downloads = useDownloads((state) => state.downloads);
  const [deleting, setDeleting] = useState<StoredDownload | null>(null);

  return (
    <Screen>
      <TopBar title={t('title')} />
      <PageScroll contentContainerStyle={{ gap: space.md }}>
        {offline && <InlineNotice tone="info" message={t('offline')} />}
        {downloads.length > 0 ? (
          <StorageMeter />
        ) : (
          <EmptyState icon={Download} title={t('empty.title')} message={t('empty.message')}>
            {!offline && <OpenTabButton tab="Catalogue" />}
          </EmptyState>
        )}
        {downloads.map((download) => (
          <DownloadCard key={download.id} download={download} onDelete={setDeleting} />
        ))}
      </PageScroll>
      {deleting && (
        <ConfirmSheet
          title={t('confirmDelete.title')}
          message={t('confirmDelete.message', { name: fullNameOf(deleting.title) })}
          confirmLabel={t('confirmDelete.confirm')}
          onConfirm={() => {
            setDeleting(null);
            remove(deleting).catch(() => showNotice('error', t('confirmDelete.failed')));
          }}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
