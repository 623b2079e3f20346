import { STATE_CODES, useFormatter } from '~/shared/i18n';

import { sortByKey } from '~/shared/lib';
import type { Option } from '../model/option';

export const MAHARASHTRA_STATE_CODE = '27';

/** Returns the GST states as options: Maharashtra, then the others by name. */
export function useStateOptions(): Option<string>[] {
  const { formatState } = useFormatter();
  const otherOptions = STATE_CODES.filter((code) => code !== MAHARASHTRA_STATE_CODE).map(
    (value) => ({ value, label: formatState(value) })
  );
  return [
    { value: MAHARASHTRA_STATE_CODE, label: formatState(MAHARASHTRA_STATE_CODE) },
    ...sortByKey(otherOptions, (option) => option.label),
  ];
}
