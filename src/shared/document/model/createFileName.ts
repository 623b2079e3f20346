/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_CHARACTER_COUNT = 60;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;

/** Returns a file name that is valid on every platform, whatever `name` holds. */
export function createFileName(name: string, extension: string): string {
  const characters = Array.from(name.replace(UNSAFE_CHARACTERS, ' ').trim().replace(/ /g, '_'));
  return `${characters.slice(0, MAX_CHARACTER_COUNT).join('')}.${extension}`;
}
