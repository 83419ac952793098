import { getLanguage, isolateValue } from './instance';

export function formatNumber(value: number): string {
  return value.toLocaleString(getLanguage());
}

/** Leaves out the year when it is the current one. */
export function formatDate(isoDate: string, nowMs = Date.now()): string {
  const date = new Date(isoDate);
  return date.toLocaleDateString(getLanguage(), {
    year: date.getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** Joins the non-empty `parts` into one line, e.g. "Portugal · 14 places", isolating each part. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateValue(part)] : [])).join(' · ');
}
