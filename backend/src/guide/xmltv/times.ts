import { DAY, HOUR, MINUTE } from '@afterglow/core/time';
import { tzOffset } from '@date-fns/tz';

/** XMLTV's own form, `20270115200000 +0100`, and ISO 8601, which some publishers write instead. */
const TIME =
  /^((?:19|20)\d\d)-?(\d\d)-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?\s*(\S*)$/;
const OFFSET = /^(?:UTC|GMT)?([+-])(1[0-4]|0?\d):?([0-5]\d)?$/;

/** Hours from UTC. Names with several common meanings, such as CST and IST, are left out. */
const NAMED_ZONES = new Map(
  Object.entries({
    ...{ Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, BST: 1, WEST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3 },
    ...{ EST: -5, EDT: -4, MST: -7, MDT: -6, PST: -8, PDT: -7, NZST: 12, NZDT: 13 },
  }),
);

function offsetOf(zone: string): number {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  if (!sign) return (NAMED_ZONES.get(zone) ?? NaN) * HOUR;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

/** The offset on that very date. A time that a clock change repeats is read as the first. */
function fromWallClock(wall: number, zone: string): number {
  const offsetAt = (moment: number) => tzOffset(zone, new Date(moment)) * MINUTE;
  const [before, after] = [offsetAt(wall - DAY), offsetAt(wall + DAY)];
  return wall - ([before, after].find((offset) => offsetAt(wall - offset) === offset) ?? before);
}

/** Epoch milliseconds, or NaN. A time that names no zone is in `defaultZone`, or else UTC. */
export function parseTime(text: string, defaultZone?: string | null): number {
  const [, year, month, day, hour = 0, minute = 0, second = 0, zone] = TIME.exec(text.trim()) ?? [];
  const wall = Date.UTC(Number(year), Number(month) - 1, Number(day), +hour, +minute, +second);
  const date = new Date(wall - +hour * HOUR);
  const exists =
    date.getUTCMonth() + 1 === Number(month) && +hour <= 24 && +minute < 60 && +second <= 60;
  if (!exists) return NaN;
  if (zone) return wall - offsetOf(zone.toUpperCase());
  return defaultZone ? fromWallClock(wall, defaultZone) : wall;
}
