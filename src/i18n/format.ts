import { getLanguage, isolateValue } from './instance';

export function formatNumber(value: number): string {
  return value.toLocaleString(getLanguage());
}

export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(getLanguage(), {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** Joins the non-empty `parts` into one line, e.g. "Portugal · 14 places", isolating each part. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateValue(part)] : [])).join(' · ');
}
