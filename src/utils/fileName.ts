/** At 4 bytes a character, the name stays under the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** Turns a user's title into a file name that holds only letters, digits and hyphens. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['map'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
