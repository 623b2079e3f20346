/** Keeps the first `maxCodePointCount` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}
