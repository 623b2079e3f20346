import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useShopStore } from '~/shared/storage';

import { openEditor, type EditorRequest } from '../model/openEditor';

/** Opens the editor once for each mount and `request`. */
export function useOpenedEditor(request: EditorRequest) {
  const store = useShopStore();
  return useQuery({
    queryKey: ['billEditor', useId(), request],
    queryFn: () => openEditor(store, request),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
