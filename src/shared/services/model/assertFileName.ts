export function assertFileName(fileName: string): void {
  if (/^\.{0,2}$|[/\\]/.test(fileName)) {
    throw new Error(`fileName must be a single path segment, received "${fileName}"`);
  }
}
