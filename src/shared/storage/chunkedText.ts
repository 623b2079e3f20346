import type { Journal } from './Journal';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 256 KB. */
const MAX_CHUNK_LENGTH = 80_000;

function getChunkName(name: string, chunkIndex: number): string {
  return `${name}#${chunkIndex}`;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    // SQLite stores UTF-8, which cannot hold half of a surrogate pair.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Writes each text as `{chunkCount}:{first chunk}` under its name, and the rest under `name#N`. */
export function writeTexts(journal: Journal, texts: Map<string, string>): Promise<void> {
  const values = new Map<string, string>();
  for (const [name, text] of texts) {
    const chunks = splitText(text);
    chunks.forEach((chunk, chunkIndex) => {
      if (chunkIndex === 0) values.set(name, `${chunks.length}:${chunk}`);
      else values.set(getChunkName(name, chunkIndex), chunk);
    });
  }
  return journal.write(values);
}

/** Returns the text of each of `names` that exists. */
export async function readTexts(journal: Journal, names: string[]): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  const continuations: { name: string; chunkName: string }[] = [];
  for (const [name, head] of await journal.read(names)) {
    const separatorIndex = head.indexOf(':');
    const chunkCount = Number(head.slice(0, separatorIndex));
    texts.set(name, head.slice(separatorIndex + 1));
    for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex += 1) {
      continuations.push({ name, chunkName: getChunkName(name, chunkIndex) });
    }
  }
  const chunks = await journal.read(continuations.map(({ chunkName }) => chunkName));
  for (const { name, chunkName } of continuations) {
    const chunk = chunks.get(chunkName);
    if (chunk === undefined) throw new Error(`Storage chunk ${chunkName} is missing`);
    texts.set(name, texts.get(name) + chunk);
  }
  return texts;
}
