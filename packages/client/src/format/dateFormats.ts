/** An ISO 8601 timestamp, or milliseconds since the epoch. */
type Instant = string | number;

const DATE: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit' };

export function createDateFormats(locale: string) {
  /** Instants appear in the device's time zone, so that they agree with its clock. */
  function createInstantFormat(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    // Constructing a DateTimeFormat is slow, so it waits for the first use.
    let format: Intl.DateTimeFormat | undefined;
    return (instant) => (format ??= new Intl.DateTimeFormat(locale, options)).format(new Date(instant));
  }

  /** Calendar dates (YYYY-MM-DD or YYYY-MM) are built and formatted in UTC, so that no time zone shifts them. */
  function createCalendarFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const formatInstant = createInstantFormat({ ...options, timeZone: 'UTC' });
    return (date) => {
      const [year = NaN, month = 1, day = 1] = date.split('-').map(Number);
      return formatInstant(Date.UTC(year, month - 1, day));
    };
  }

  const formatTime = createInstantFormat(TIME);
  const formatDateTime = createInstantFormat({ ...DATE, ...TIME });
  return {
    formatDate: createCalendarFormat(DATE),
    formatDayMonth: createCalendarFormat({ day: 'numeric', month: 'short' }),
    formatLongDate: createCalendarFormat({ ...DATE, month: 'long' }),
    formatWeekday: createCalendarFormat({ weekday: 'long' }),
    formatShortWeekday: createCalendarFormat({ weekday: 'short' }),
    formatMonth: createCalendarFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: createCalendarFormat({ month: 'short' }),
    formatTime,
    formatDateTime,
    /** Omits the date when it is today. */
    formatRecentTime: (instant: Instant) =>
      new Date(instant).toDateString() === new Date().toDateString() ? formatTime(instant) : formatDateTime(instant),
  };
}
