export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

type SpreadsheetErrorCode =
  | 'fileTooLarge'
  | 'expandsTooMuch'
  | 'tooManyRows'
  | 'notUtf8'
  | 'unclosedQuote'
  | 'unreadableWorkbook'
  | 'noRows';

/** Refuses a whole file. */
export class SpreadsheetError extends Error {
  override readonly name = 'SpreadsheetError';

  constructor(
    readonly code: SpreadsheetErrorCode,
    message: string,
    readonly rowNumber = 0
  ) {
    super(message);
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new SpreadsheetError(
    'fileTooLarge',
    `File has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}`
  );
}
