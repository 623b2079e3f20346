import { MILLI_PER_UNIT, PAISE_PER_RUPEE } from './arithmetic';

const MINUS_SIGN = '−';
const integerFormat = new Intl.NumberFormat('en-IN');

/** Formats an integer with Latin digits and lakh grouping: `1,25,000`. */
export function formatCount(count: number): string {
  return integerFormat.format(count);
}

/** Formats paise for display: `₹1,25,000`, `₹266.50`, `−₹300`. */
export function formatMoney(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = formatCount(Math.floor(magnitude / PAISE_PER_RUPEE));
  const remainder = magnitude % PAISE_PER_RUPEE;
  const fraction = remainder === 0 ? '' : `.${String(remainder).padStart(2, '0')}`;
  return `${paise < 0 ? MINUS_SIGN : ''}₹${rupees}${fraction}`;
}

/** Formats paise as an ungrouped decimal for files and UPI links: `266.50`, `-300.00`. */
export function formatDecimalAmount(paise: number): string {
  return (paise / PAISE_PER_RUPEE).toFixed(2);
}

/** Formats paise as the initial text of an amount field: `266.50`, `300`. */
export function formatAmountInput(paise: number): string {
  return formatDecimalAmount(paise).replace(/\.00$/, '');
}

/** Formats thousandths without grouping or trailing zeros: `2.5`, `120`, `-1`. */
export function formatQuantity(quantityMilli: number): string {
  return String(quantityMilli / MILLI_PER_UNIT);
}

/** Formats an E.164 Indian number without its country code: `98765 43210`. */
export function formatPhone(phone: string): string {
  return `${phone.slice(-10, -5)} ${phone.slice(-5)}`;
}
