import type { z } from 'zod';
import { MAX_MESSAGE_BYTES, ROWS_PER_REPLY, type WatchReply } from './protocol';

const MAX_LINE_LENGTH = 80;
const MAX_TEXT_LENGTH = 400;

/** Undefined for anything that is not the expected message. */
export function readMessage<Message>(schema: z.ZodType<Message>, text: string) {
  if (text.length > MAX_MESSAGE_BYTES) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function clip(text: string, maxLength = MAX_LINE_LENGTH) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** Always within the message limit: long texts are cut, and logos are the first thing left out. */
export function writeReply(reply: WatchReply): string {
  const clipped = {
    ...reply,
    title: clip(reply.title),
    text: reply.text ? clip(reply.text, MAX_TEXT_LENGTH) : undefined,
    rows: reply.rows.slice(0, ROWS_PER_REPLY).map((row) => ({
      ...row,
      title: clip(row.title),
      detail: row.detail ? clip(row.detail) : undefined,
    })),
  };
  const message = JSON.stringify(clipped);
  if (countBytes(message) <= MAX_MESSAGE_BYTES) return message;
  return JSON.stringify({ ...clipped, rows: clipped.rows.map(({ logo, ...row }) => row) });
}

const countBytes = (text: string) => encodeURI(text).replace(/%../g, '.').length;
