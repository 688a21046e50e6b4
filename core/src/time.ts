export {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
  millisecondsInSecond as SECOND,
} from 'date-fns/constants';

/** Every time rule reads the clock it was handed, in epoch milliseconds. */
export interface Clock {
  now(): number;
}

export const toIso = (epochMs: number) => new Date(epochMs).toISOString();
