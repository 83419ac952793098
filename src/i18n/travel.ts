import { formatNumber } from './format';
import { i18n } from './instance';

/** Rounds to 10 m below a kilometre, to 100 m below 10 km, and to whole kilometres beyond. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1_000) return i18n.t('place.distance.meters', { value: roundedMeters });
  const kilometers = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1_000);
  return i18n.t('place.distance.kilometers', { value: formatNumber(kilometers) });
}

/** Formats an estimate as approximate: whole minutes, and 5-minute steps from an hour. */
export function formatTravelDuration(seconds: number): string {
  const exactMinutes = Math.max(1, Math.round(seconds / 60));
  if (exactMinutes < 60) return i18n.t('place.duration.minutes', { minutes: exactMinutes });
  const totalMinutes = Math.round(exactMinutes / 5) * 5;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0
    ? i18n.t('place.duration.hours', { hours })
    : i18n.t('place.duration.hoursAndMinutes', { hours, minutes });
}
