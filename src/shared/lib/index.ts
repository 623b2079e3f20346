export { MILLI_PER_UNIT, multiplyRate, PAISE_PER_RUPEE, scaleInteger } from './arithmetic';
export { assertOwner } from './assertOwner';
export {
  addCalendarDays,
  addCalendarMonths,
  convertFromLocalDate,
  convertToLocalDate,
  countDaysBetween,
  getCalendarDate,
  getFinancialYearRange,
  getLaterDate,
  getMonthKey,
  getMonthRange,
  INDIA_OFFSET_MILLISECONDS,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
export { compareStrings, groupItems, splitIntoBatches, sumItems } from './collections';
export { createId, deriveId } from './createId';
export {
  formatAmountInput,
  formatCount,
  formatDecimalAmount,
  formatMoney,
  formatPhone,
  formatQuantity,
} from './formatNumber';
export { getOrCreate } from './getOrCreate';
export { joinDetails } from './joinDetails';
export {
  MAX_AMOUNT_PAISE,
  MAX_BATCH_NUMBER_LENGTH,
  MAX_BILL_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY_MILLI,
} from './limits';
export {
  computeGstinCheckCharacter,
  parseBillPrefix,
  parseGstin,
  parsePhone,
} from './parseIdentifier';
export { normalizeDigits, parseAmount, parseQuantity, parseQuantityOrZero } from './parseNumber';
export { replaceInvalidCharacters } from './replaceInvalidCharacters';
export { sortByKey, sortByName } from './sorting';
export { truncateText } from './truncateText';
export { yieldToEventLoop } from './yieldToEventLoop';
