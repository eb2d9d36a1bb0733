import { Temporal } from 'temporal-polyfill';

// When rules run, worked out with Temporal and none of the app's code.

function occursOn(rule, date) {
  if (rule.repeat === 'daily') return true;
  if (rule.repeat === 'weekdays') return rule.weekdays.includes(date.dayOfWeek);
  if (rule.repeat === 'once') return date.toString() === rule.dates[0];
  return rule.dates.some((first) => {
    const days = date.since(first).days;
    return days === 0 || (days > 0 && Boolean(rule.intervalDays) && days % rule.intervalDays === 0);
  });
}

function instantOf(date, minute, zone) {
  const wall = date.toPlainDateTime({ hour: Math.floor(minute / 60), minute: minute % 60 });
  return wall.toZonedDateTime(zone, { disambiguation: 'compatible' }).epochMilliseconds;
}

/** The rule's runs as `{ start, end }`, from four days before `instant` to `days` after it. */
export function referenceRuns(rule, zone, instant, days) {
  const today = Temporal.Instant.fromEpochMilliseconds(instant)
    .toZonedDateTimeISO(zone)
    .toPlainDate();
  const runs = [];
  for (let offset = -4; offset <= days; offset++) {
    const date = today.add({ days: offset });
    if (!occursOn(rule, date)) continue;
    const endDate = rule.endMinute < rule.startMinute ? date.add({ days: 1 }) : date;
    const start = instantOf(date, rule.startMinute, zone);
    const end = rule.endMinute === null ? null : instantOf(endDate, rule.endMinute, zone);
    if (end === null || end > start) runs.push({ start, end });
  }
  return runs;
}

/** The instants at which a zone's clocks change in a year. */
export function clockChanges(zone, year) {
  const changes = [];
  let time = Temporal.ZonedDateTime.from({ year, month: 1, day: 1, timeZone: zone });
  while ((time = time.getTimeZoneTransition('next'))?.year === year)
    changes.push(time.epochMilliseconds);
  return changes;
}
