import { multiplyRate } from '~/shared/lib';

import type { EditorState } from '../api/DraftEditor';

/** Returns what a line shows. An edit of another line leaves the result shallowly equal. */
export function selectLine({ draft, evaluation }: EditorState, lineId: string) {
  const line = draft.lines.find(({ id }) => id === lineId);
  const parsedLine = evaluation.linesById.get(lineId);
  if (!line || !parsedLine) return null;
  const { product, batch, stockMilli, quantityMilli, ratePaise } = parsedLine;
  return {
    line,
    product,
    batch,
    stockMilli,
    grossPaise: multiplyRate(ratePaise ?? 0, quantityMilli ?? 0),
    isTaxed: draft.billType === 'GST' && product.gstRate > 0,
    issue: evaluation.lineIssues.get(lineId) ?? null,
  };
}

export type SelectedLine = NonNullable<ReturnType<typeof selectLine>>;
