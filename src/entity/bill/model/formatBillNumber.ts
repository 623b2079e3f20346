const MIN_SEQUENCE_LENGTH = 3;

function padSequence(sequence: number): string {
  return String(sequence).padStart(MIN_SEQUENCE_LENGTH, '0');
}

/** Returns a number such as `KK-O-001`. */
export function formatBillNumber(prefix: string, deviceLetter: string, sequence: number): string {
  return `${prefix}-${deviceLetter}-${padSequence(sequence)}`;
}

/** Returns a number such as `KK-O-R001`. */
export function formatCreditNoteNumber(
  prefix: string,
  deviceLetter: string,
  sequence: number
): string {
  return `${prefix}-${deviceLetter}-R${padSequence(sequence)}`;
}
