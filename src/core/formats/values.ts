/** NaN where there is no number: an empty value is unknown, not 0. Accepts a decimal comma. */
export function readNumber(text: string | undefined): number {
  if (!text) return NaN;
  const value = +text;
  if (value === 0) return text.includes('0') ? 0 : NaN;
  return value === value ? value : +text.replace(',', '.');
}

const TIMESTAMP =
  /^\s*(\d{4})[-/]?(\d\d?)[-/]?(\d\d?)[T\s]+(\d\d?):?(\d\d)(?::?(\d\d(?:[.,]\d+)?))?\s*(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?\s*$/i;

/** Consecutive points nearly always share their minute, so only the seconds need reading. */
const last = { minute: '?', rest: '', length: 0, time: 0 };
const ISO_SECONDS_AT = 17;

/** Epoch milliseconds of a year-first timestamp, or NaN. One with no zone is UTC. */
export function readTimestamp(text: string | undefined): number {
  if (!text) return NaN;
  const seconds =
    (text.charCodeAt(ISO_SECONDS_AT) - 48) * 10 + text.charCodeAt(ISO_SECONDS_AT + 1) - 48;
  const sameMinute =
    text.length === last.length && text.startsWith(last.minute) && text.endsWith(last.rest);
  if (sameMinute) return last.time + seconds * 1000;

  const isIso = text[10] === 'T' && text[16] === ':';
  const time = (isIso && text.endsWith('Z') && Date.parse(text)) || readAnyTimestamp(text);
  if (isIso && time) {
    last.minute = text.slice(0, ISO_SECONDS_AT);
    last.rest = text.slice(ISO_SECONDS_AT + 2);
    last.length = text.length;
    last.time = time - seconds * 1000;
  }
  return time;
}

function readAnyTimestamp(text: string): number {
  const match = TIMESTAMP.exec(text);
  if (!match) return NaN;
  const [, year, month, day, hour, minute, second = '0', sign, zoneHours = 0, zoneMinutes = 0] =
    match;
  const offsetMinutes = (+zoneHours * 60 + +zoneMinutes) * (sign === '-' ? -1 : 1);
  const wholeMinute = Date.UTC(+year, +month - 1, +day, +hour, +minute - offsetMinutes);
  return wholeMinute + Math.round(readNumber(second) * 1000);
}
