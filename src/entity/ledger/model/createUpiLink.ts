import { formatDecimalAmount, truncateText } from '~/shared/lib';

const MAX_UPI_NOTE_LENGTH = 50;

interface UpiRequest {
  upiId: string;
  payeeName: string;
  /** With 0 the payer enters the amount. */
  amountPaise: number;
  note?: string;
}

/** Returns the content of a UPI payment QR code. */
export function createUpiLink({ upiId, payeeName, amountPaise, note = '' }: UpiRequest): string {
  const parameters = {
    pa: upiId,
    pn: payeeName,
    am: amountPaise > 0 ? formatDecimalAmount(amountPaise) : '',
    cu: 'INR',
    tn: truncateText(note, MAX_UPI_NOTE_LENGTH),
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== '')
    // `@` is valid in a query, and a UPI ID is conventionally written with it unescaped.
    .map(([name, value]) => `${name}=${encodeURIComponent(value).replace(/%40/g, '@')}`)
    .join('&');
  return `upi://pay?${query}`;
}
