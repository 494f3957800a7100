import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import type {Localization} from '.';

const DAYS_IN_WEEK = 7;

export function formatDecimal(
  {languageCode}: Localization,
  value: number,
  decimalCount: number = 1,
): string {
  return value.toLocaleString(languageCode, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

export function formatSeconds(
  localization: Localization,
  durationMs: number,
): string {
  return localization.translate('common.seconds', {
    value: formatDecimal(localization, durationMs / 1000),
  });
}

/** Formats `timestamp` relative to `now`: minutes, hours, yesterday, the weekday, then the date. */
export function formatRelativeTime(
  {translate, dateLocale}: Localization,
  timestamp: number,
  now: number = Date.now(),
): string {
  const minutes = differenceInMinutes(now, timestamp);
  const hours = differenceInHours(now, timestamp);
  const days = differenceInCalendarDays(now, timestamp);
  if (minutes < 1) {
    return translate('common.time.justNow');
  }
  if (hours < 1) {
    return translate('common.time.minutesAgo', {minutes});
  }
  if (days <= 1) {
    return days === 0
      ? translate('common.time.hoursAgo', {hours})
      : translate('common.time.yesterday');
  }
  const datePattern = translate(
    isSameYear(now, timestamp)
      ? 'common.datePatterns.dayMonth'
      : 'common.datePatterns.full',
  );
  return format(timestamp, days < DAYS_IN_WEEK ? 'EEEE' : datePattern, {
    locale: dateLocale,
  });
}
