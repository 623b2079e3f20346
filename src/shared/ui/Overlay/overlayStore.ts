import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs, topmost last. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useHasOverlay(): boolean {
  return useOverlayStore((state) => state.ids.length > 0);
}

/** Registers an overlay while `isOpen`, and returns whether it is the topmost. */
export function useIsTopmostOverlay(isOpen: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isOpen]);
  return useOverlayStore((state) => state.ids.at(-1) === id);
}
