import {
  BUYER_DETAILS_THRESHOLD_PAISE,
  type BillIssue,
  type DraftEvaluation,
} from '~/entity/bill-draft/core';
import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';
import { formatMoney, MAX_AMOUNT_PAISE, MAX_BILL_LINE_COUNT } from '~/shared/lib';

import { messages } from '../locales';

export function describeBillIssue(issue: BillIssue, language: Language): string {
  return createTranslator(messages, language)(issue, {
    lineCount: MAX_BILL_LINE_COUNT,
    maximumAmount: formatMoney(MAX_AMOUNT_PAISE),
    thresholdAmount: formatMoney(BUYER_DETAILS_THRESHOLD_PAISE),
  });
}

/** Returns null when the line `lineId` has no issue. */
export function describeLineIssue(
  { lineIssues, linesById }: DraftEvaluation,
  lineId: string,
  language: Language
): string | null {
  const issue = lineIssues.get(lineId);
  const line = linesById.get(lineId);
  if (!issue || !line) return null;
  return createTranslator(messages, language)(issue, {
    quantity: createFormatter(language).formatQuantityWithUnit(line.stockMilli, line.product.unit),
    amount: formatMoney(line.batch.mrpPaise ?? 0),
  });
}

/** Describes the first issue, with the product's name when it belongs to a line. */
export function describeFirstIssue(evaluation: DraftEvaluation, language: Language): string {
  for (const { id, product } of evaluation.linesById.values()) {
    const description = describeLineIssue(evaluation, id, language);
    if (description !== null) return `${product.name}: ${description}`;
  }
  const [issue] = evaluation.billIssues;
  if (!issue) throw new Error('describeFirstIssue was called with an evaluation without issues');
  return describeBillIssue(issue, language);
}
