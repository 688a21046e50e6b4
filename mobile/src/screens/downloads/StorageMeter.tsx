import { SECOND } from '@afterglow/core/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app/services';
import { Panel, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../i18n/format';
import { useDownloads } from '../../store/downloads';
import { colors, space } from '../../theme';

// A sliver that can still be seen.
const LEAST_FRACTION = 0.02;

export function StorageMeter() {
  const { t } = useTranslation('downloads');
  const { files } = useServices().device;
  const used = useDownloads(({ downloads }) =>
    downloads.reduce((sum, { bytesDone }) => sum + bytesDone, 0),
  );
  const { data: free } = useQuery({
    queryKey: ['public', 'free-space'],
    queryFn: files.freeBytes,
    staleTime: 0,
    refetchInterval: 5 * SECOND,
  });
  return (
    <Panel gap={10}>
      <Row wrap gap={space.xs} style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{t('used', { size: formatBytes(used) })}</Text>

        {free != null && (
          <Text variant="detail" color={colors.dim}>
            {t('free', { size: formatBytes(free) })}
          </Text>
        )}
      </Row>
      {free != null && (
        <ProgressBar height={8} fraction={used && Math.max(LEAST_FRACTION, used / (used + free))} />
      )}
    </Panel>
  );
}
