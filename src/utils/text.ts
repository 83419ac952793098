export type Direction = 'ltr' | 'rtl';

const RTL_LETTER = /[\p{Script=Hebrew}\p{Script=Arabic}]/u;
const LETTER = /\p{L}/u;

/** Counts Unicode scalar values, as the server does. `text.length` counts UTF-16 code units. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns the direction of the first letter, or null when `text` has no letter. */
export function detectDirection(text: string): Direction | null {
  const firstLetter = LETTER.exec(text)?.[0];
  if (firstLetter === undefined) return null;
  return RTL_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

export function containsRtlText(text: string): boolean {
  return RTL_LETTER.test(text);
}

/** Wraps `text` in FIRST STRONG ISOLATE and POP DIRECTIONAL ISOLATE. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Keeps text without letters, such as "2 / 6", left-to-right in a right-to-left layout. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Removes invisible characters, such as the direction marks in text copied from Hebrew. */
export function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Lower-cases `text` and removes accents and Hebrew points, for matching on the phone. */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Returns the first characters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const initials = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [];
  return (
    initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')
  ).toUpperCase();
}
