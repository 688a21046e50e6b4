import { decimalsIn } from '@afterglow/core/catalogue/money';
import { MINUTE } from '@afterglow/core/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import i18next, { t } from 'i18next';

/** Epoch milliseconds, or an ISO time from the backend. */
type Moment = number | string;

function dateFormatter(options: Intl.DateTimeFormatOptions) {
  let cached: { madeFor: string; formatter: Intl.DateTimeFormat } | undefined;
  return (moment: Moment) => {
    // A formatter is slow to make, but keeps the language and time zone that it was made in.
    const madeFor = `${i18next.language} ${new Date().getTimezoneOffset()}`;
    if (cached?.madeFor !== madeFor) {
      cached = { madeFor, formatter: new Intl.DateTimeFormat(undefined, options) };
    }
    return cached.formatter.format(new Date(moment));
  };
}

export const formatTime = dateFormatter({ timeStyle: 'short' });

export const formatDate = dateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });

export const formatWeekday = dateFormatter({ weekday: 'short', day: 'numeric' });

export const formatTimeSpan = ({ start, end }: { start: Moment; end: Moment }) =>
  `${formatTime(start)}–${formatTime(end)}`;

export function formatDay(moment: Moment, now: number): string {
  const daysAhead = differenceInCalendarDays(moment, now);
  if (daysAhead === 0) return t('today');
  if (daysAhead === 1) return t('tomorrow');
  return daysAhead === -1 ? t('yesterday') : formatDate(moment);
}

export const formatDayAndTime = (moment: Moment, now: number) =>
  `${formatDay(moment, now)} ${formatTime(moment)}`;

export const formatDayAndTimeSpan = (span: { start: Moment; end: Moment }, now: number) =>
  `${formatDay(span.start, now)} ${formatTimeSpan(span)}`;

export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('minutes', { minutes });
  return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
}

/** "12 min left", and never "0 min left". */
export const formatTimeLeft = (leftMs: number) =>
  t('timeLeft', { duration: formatDuration(Math.max(MINUTE, leftMs)) });

/** As a player shows it: 4:05, or 1:04:05. */
export const formatPlayTime = (ms: number) =>
  new Date(Math.max(0, ms))
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');

export const formatPercent = (fraction: number) =>
  fraction.toLocaleString(undefined, { style: 'percent' });

export function formatBytes(bytes: number): string {
  const [amount, unit] = bytes >= 1e9 ? [bytes / 1e9, 'GB'] : [bytes / 1e6, 'MB'];
  return `${amount.toLocaleString(undefined, { maximumFractionDigits: amount < 100 ? 1 : 0 })}\u00A0${unit}`;
}

/** A whole amount drops its decimals, as on a price tag. */
export function formatPrice(decimal: string, currency: string): string {
  const amount = Number(decimal);
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : decimalsIn(currency);
  return amount.toLocaleString(undefined, { style: 'currency', currency, minimumFractionDigits });
}

type Numbered = Record<'season' | 'episode', number | null>;

/** "S3 E12", either half alone, or an empty string. */
export function formatEpisode({ season, episode }: Numbered) {
  const seasonPart = season === null ? '' : t('seasonShort', { season });
  const episodePart = episode === null ? '' : t('episodeShort', { episode });
  return `${seasonPart} ${episodePart}`.trim();
}

/** Keeps a few words together when a line wraps. */
export const unbroken = (words: string) => words.replaceAll(' ', '\u00A0');

export const joinDetails = (...details: (string | number | false | null | undefined)[]) =>
  details.filter(Boolean).join(' · ');

/** "S3 E12 · The Thaw", or as much of that as is known. */
export const formatEpisodeLine = (showing: Numbered & { episodeTitle: string | null }) =>
  joinDetails(formatEpisode(showing), showing.episodeTitle);
