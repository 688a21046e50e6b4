import type { Download } from '@afterglow/core/downloads/download';
import { t } from 'i18next';
import { formatEpisode, formatEpisodeLine, formatPercent } from '../../i18n/format';
import type { TitleCard } from '../../store/titleCard';

export const fullNameOf = (title: TitleCard) => `${title.name} ${formatEpisode(title)}`.trim();

/** Empty for a film. */
export const episodeLineOf = (title: TitleCard) =>
  formatEpisodeLine({ ...title, episodeTitle: title.episodeName });

export const fractionOf = ({ bytesDone, bytesTotal }: Download) => bytesDone / bytesTotal;

export function describeState(download: Download): string {
  if (download.reason) return t(`downloads:reason.${download.reason}`);
  if (download.state !== 'downloading')
    return t(download.state === 'done' ? 'downloads:done' : 'downloads:queued');
  return t('downloads:downloading', { percent: formatPercent(fractionOf(download)) });
}
