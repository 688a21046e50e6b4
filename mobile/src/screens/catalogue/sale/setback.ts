import { MINUTE } from '@afterglow/core/time';
import { t } from 'i18next';
import { refusalCodeOf, refusalIn } from '../../../api/ApiError';
import type { NoticeTone } from '../../../components/InlineNotice';
import { describeFailure } from '../../../i18n/describeFailure';
import { formatDuration } from '../../../i18n/format';

/** Why a sale has not gone through, and what the sheet offers next. */
export interface Setback {
  tone: NoticeTone;
  message: string;
  next: 'enterPin' | 'choosePin' | 'resetPin' | 'close';
}

export const noPinYet = (): Setback => ({
  tone: 'info',
  message: t('catalogue:sale.noPin'),
  next: 'choosePin',
});

export const alreadyHeld = (): Setback => ({
  tone: 'success',
  message: t('catalogue:sale.alreadyHeld'),
  next: 'close',
});

function lockedOut(retryAfterSec: number): Setback {
  const time = formatDuration(Math.ceil(retryAfterSec / 60) * MINUTE);
  const message = t(`catalogue:sale.${retryAfterSec ? 'lockedOutFor' : 'lockedOut'}`, { time });
  return { tone: 'error', message, next: 'resetPin' };
}

export function setbackFrom(error: unknown, price: string): Setback {
  const refusal = refusalIn(error);
  if (!refusal)
    return { tone: 'warning', message: t('catalogue:sale.unconfirmed'), next: 'enterPin' };

  const count = Number(refusal.attemptsLeft);
  switch (refusalCodeOf(error)) {
    case 'wrong_pin':
      if (count === 0) return lockedOut(0);
      return { tone: 'error', message: t('catalogue:sale.wrongPin', { count }), next: 'enterPin' };
    case 'too_many_requests':
      return lockedOut(Number(refusal.retryAfterSec ?? 0));
    case 'pin_not_set':
      return noPinYet();
    case 'price_changed':
      return {
        tone: 'warning',
        message: t('catalogue:sale.priceChanged', { price }),
        next: 'enterPin',
      };
    case 'already_owned':
      return alreadyHeld();
    case 'not_for_sale':
      return { tone: 'info', message: t('catalogue:sale.notForSale'), next: 'close' };
    default:
      return { tone: 'error', message: describeFailure(error), next: 'close' };
  }
}
