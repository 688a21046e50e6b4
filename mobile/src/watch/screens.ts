import type { Decoder } from '@afterglow/core/decoders/contract';
import type { WatchRow, WatchScreen, WatchSymbol } from '@afterglow/core/watch/protocol';
import { t } from 'i18next';
import { decodersQuery } from '../api/recordings';
import type { Basics } from '../app/services';
import { describeDecoder } from '../screens/recordings/wording';
import { writeTarget, type Target } from './targets';

export const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

export function button(
  symbol: WatchSymbol,
  title: string,
  target: Target,
  detail?: string,
): WatchRow {
  return { look: 'button', symbols: [symbol], title, detail, target: writeTarget(target) };
}

export function confirmation(title: string, text?: string, undo?: Target): WatchScreen {
  return {
    tone: 'success',
    title,
    text,
    rows: undo ? [button('undo', t('watch:undo'), undo)] : [],
  };
}

export function failure(text: string): WatchScreen {
  return { tone: 'error', title: t('watch:failed'), text, rows: [] };
}

export function needsPhone(errand: 'signIn' | 'allowNotifications'): WatchScreen {
  return {
    tone: 'phone',
    title: t(`watch:${errand}.title`),
    text: t(`watch:${errand}.text`),
    rows: [],
  };
}

/** Acts on the target's decoder. Where there are several and it names none, asks first. */
export async function onDecoder(
  { api, queries }: Basics,
  target: Target<'record' | 'autoSwitch' | 'showOnTv'>,
  act: (decoder: Decoder) => Promise<WatchScreen>,
): Promise<WatchScreen> {
  const decoders = (await queries.fetchQuery(decodersQuery(api))).filter(
    ({ id, revoked }) => !revoked && id === (target.decoderId ?? id),
  );
  if (!decoders[0]) return failure(t('reminders:noDecoder'));
  if (decoders.length === 1) return act(decoders[0]);
  const rows = decoders.map((decoder) =>
    button('tv', decoder.name, { ...target, decoderId: decoder.id }, describeDecoder(decoder)),
  );
  return { tone: 'plain', title: t('reminders:chooseDecoder'), rows };
}
