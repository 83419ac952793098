import { formatDate, formatNumber } from './format';
import { i18n } from './instance';

// Hermes has neither compact notation on iOS nor Intl.RelativeTimeFormat.

function truncateForDisplay(value: number): string {
  return formatNumber(value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value));
}

/** Abbreviates from 1,000, rounding down: 1,290 is "1.2K". */
export function formatCompactCount(count: number): string {
  if (count < 1e3) return formatNumber(count);
  return count < 1e6
    ? i18n.t('social.count.thousands', { value: truncateForDisplay(count / 1e3) })
    : i18n.t('social.count.millions', { value: truncateForDisplay(count / 1e6) });
}

/** Formats the time since `isoDate` in its largest whole unit, and as a date from a week. */
export function formatAge(isoDate: string, nowMs = Date.now()): string {
  const minutes = Math.floor((nowMs - Date.parse(isoDate)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('social.age.now');
  if (hours < 1) return i18n.t('social.age.minutes', { count: minutes });
  if (days < 1) return i18n.t('social.age.hours', { count: hours });
  return days < 7 ? i18n.t('social.age.days', { count: days }) : formatDate(isoDate, nowMs);
}
