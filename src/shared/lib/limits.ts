/** Input limits. The server enforces the same values on every record. */
export const MAX_AMOUNT_PAISE = 10_00_00_000_00;
export const MAX_QUANTITY_MILLI = 99_999_999;
export const MAX_BILL_LINE_COUNT = 200;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 300;
export const MAX_BATCH_NUMBER_LENGTH = 40;
