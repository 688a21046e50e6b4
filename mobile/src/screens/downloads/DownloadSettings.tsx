import { DownloadQuality } from '@afterglow/core/catalogue/playback-contract';
import Gauge from 'lucide-react-native/icons/gauge';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/layout';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { Toggle } from '../../components/Toggle';
import { useSettings } from '../../store/settings';

export function DownloadSettings() {
  const { t } = useTranslation('downloads');
  const { downloadQuality, wifiOnlyDownloads } = useSettings();
  const [choosing, setChoosing] = useState(false);

  function choose(quality: DownloadQuality) {
    useSettings.setState({ downloadQuality: quality });
    setChoosing(false);
  }

  return (
    <>
      <ListGroup label={t('title')}>
        <ListRow
          icon={Gauge}
          label={t('settings.quality')}
          detail={t(`quality.${downloadQuality}`)}
          onPress={() => setChoosing(true)}
        />
        <ListRow
          role="switch"
          aria-checked={wifiOnlyDownloads}
          icon={Wifi}
          label={t('settings.wifiOnly')}
          detail={t('settings.wifiOnlyDetail')}
          trailing={<Toggle on={wifiOnlyDownloads} />}
          onPress={() => useSettings.setState({ wifiOnlyDownloads: !wifiOnlyDownloads })}
        />
      </ListGroup>
      {choosing && (
        <Sheet title={t('settings.quality')} onClose={() => setChoosing(false)}>
          <Column role="radiogroup">
            {DownloadQuality.options.map((quality) => (
              <Choice
                key={quality}
                label={t(`quality.${quality}`)}
                detail={t(`settings.${quality}`)}
                selected={quality === downloadQuality}
                onPress={() => choose(quality)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
