const LINK_PATTERN = /(?:[a-z][a-z0-9+.-]*:\/\/|\bgeo:|[a-z0-9-]\.[a-z]{2,}[/?])\S/i;
const MAP_PATH_PATTERN = /^(?:m\/([A-Za-z0-9]+)|maps\/([0-9a-f-]{36}))/;

/** Whether `text` holds anything like a link. The server decides whether it is supported. */
export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/** Returns the `MapDetail` parameters of a link in `text` to a map on the server at `apiUrl`. */
export function findFondmapLink(
  text: string,
  apiUrl: string,
): { shareToken: string } | { mapId: string } | null {
  const serverPrefix = `${apiUrl.replace(/^https?:\/\/|\/$/g, '')}/`;
  for (const prefix of [serverPrefix, 'fondmap://']) {
    const [, shareToken, mapId] = MAP_PATH_PATTERN.exec(text.split(prefix)[1] ?? '') ?? [];
    if (shareToken) return { shareToken };
    if (mapId) return { mapId };
  }
  return null;
}

/** Returns the first link in `text` without its scheme and `www.`, for display. */
export function formatLink(text: string): string {
  const link = text.split(/\s+/).find(containsLink) ?? text;
  return link.replace(/^.*?:\/\/(www\.)?/, '');
}
