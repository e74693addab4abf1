const HOURS_PER_DAY = 24;
const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

/** What the calendar and the clock show in some time zone. */
interface ZonedTime {
  /** "2026-05-12" */
  date: string;
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  minuteOfDay: number;
}

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formats = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formats.set(timeZone, format);
  return format;
}

/** Reads the digits of "12/05/2026, 08:00", because Hermes lacks a complete `formatToParts`. */
export function getZonedTime(timeMs: number, timeZone: string): ZonedTime {
  const [day, month, year, hour, minute] = getFormat(timeZone).format(timeMs).split(/\D+/);
  const date = `${year}-${month}-${day}`;
  return {
    date,
    weekday: new Date(date).getUTCDay() || DAYS_PER_WEEK,
    // Some engines write midnight as 24:00.
    minuteOfDay: (Number(hour) % HOURS_PER_DAY) * MINUTES_PER_HOUR + Number(minute),
  };
}
