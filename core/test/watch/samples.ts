import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = `${import.meta.dirname}/samples`;

/** Exchanges that the phone, the watchOS app and the Wear OS app must all understand. */
export const samples = readdirSync(FOLDER).map((name) => ({
  name,
  ...JSON.parse(readFileSync(`${FOLDER}/${name}`, 'utf8')),
}));
