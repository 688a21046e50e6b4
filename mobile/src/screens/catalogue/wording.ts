import type { Title } from '@afterglow/core/catalogue/contract';
import { MINUTE } from '@afterglow/core/time';
import { t } from 'i18next';
import { formatDate, formatDuration, formatTime, unbroken } from '../../i18n/format';

/** A running time, or a number of seasons. */
export const lengthOf = ({ kind, seasonCount, durationMin }: Title) =>
  kind === 'series'
    ? t('catalogue:seasons', { count: seasonCount })
    : unbroken(formatDuration(durationMin * MINUTE));

/** Never "tomorrow": the end of something paid for should leave no doubt. */
export const formatRentalEnd = (end: number | string) => `${formatDate(end)}, ${formatTime(end)}`;
