import { createHmac } from 'node:crypto';

/** A digest that only holders of the secret can make. Start `text` with a word for its purpose. */
export const secretDigest = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest();
