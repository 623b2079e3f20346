import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { LOCAL_QUERY_OPTIONS, useShopStore } from '~/shared/storage';

import { openEditor, type EditorRequest } from '../api/openEditor';

/** Opens the editor once for each mount and `request`. */
export function useOpenedEditor(request: EditorRequest) {
  const store = useShopStore();
  return useQuery({
    queryKey: ['billEditor', useId(), request],
    queryFn: () => openEditor(store, request),
    ...LOCAL_QUERY_OPTIONS,
  });
}
