import { truncateText } from '~/shared/lib';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_CHARACTER_COUNT = 60;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;

/** Returns a file name that is valid on every platform, whatever `name` holds. */
export function createFileName(name: string, extension: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, ' ').trim().replace(/ /g, '_');
  return `${truncateText(safeName, MAX_CHARACTER_COUNT)}.${extension}`;
}
