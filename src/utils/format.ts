import {dayIn} from '../../rules/calendar';
import {formatDay} from '../../rules/format';

export * from '../../rules/format';

const momentFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** In the device's time zone. */
export const formatMoment = (moment: string): string =>
  momentFormat.format(new Date(moment));

/** The day of a moment, in the device's time zone. */
export const formatDayOf = (moment: string): string =>
  formatDay(dayIn(momentFormat.resolvedOptions().timeZone, new Date(moment)));
