// An instant is epoch milliseconds. A day is a local date, counted from 1970-01-01.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 1440;

export const toIso = (instant) => new Date(instant).toISOString();
export const dayOfDate = (isoDate) => Date.parse(isoDate) / DAY;
export const dateOfDay = (day) => toIso(day * DAY).slice(0, 10);

export function isDate(text) {
  const day = dayOfDate(text);
  return Number.isInteger(day) && dateOfDay(day) === text;
}

/**
 * Local time from the phone's own `offsetAt(instant)`. Offsets are remembered, so make a new zone
 * for each wake: the phone may have moved.
 */
export function createZone(offsetAt) {
  const offsets = new Map();

  function offsetAtUtcMidnight(day) {
    let offset = offsets.get(day);
    if (offset === undefined) offsets.set(day, (offset = offsetAt(day * DAY)));
    return offset;
  }

  function wallTime(instant) {
    const day = Math.floor(instant / DAY);
    const offset = offsetAtUtcMidnight(day - 1);
    return instant + (offset === offsetAtUtcMidnight(day + 2) ? offset : offsetAt(instant));
  }

  function instantOf(day, minute) {
    const wall = day * DAY + minute * MINUTE;
    // No zone is a day from UTC, so these two lie on either side of any clock change near `day`.
    const before = offsetAtUtcMidnight(day - 1);
    const after = offsetAtUtcMidnight(day + 2);
    if (before === after || offsetAt(wall - before) === before) return wall - before;
    // A skipped time keeps the old offset, which moves it on by the size of the gap.
    return offsetAt(wall - after) === after ? wall - after : wall - before;
  }

  return { wallTime, instantOf, dayOf: (instant) => Math.floor(wallTime(instant) / DAY) };
}
