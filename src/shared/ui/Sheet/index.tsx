import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { SHEET_ANIMATION, SheetPanel, type SheetProps } from './SheetPanel';

export type { SheetProps };

/**
 * A modal bottom sheet. Its children mount afresh on each opening, at the root portal, so they do
 * not see the screen's React contexts.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const [state, setState] = useState({ isOpen, isMounted: isOpen, openCount: 0 });
  if (isOpen !== state.isOpen) {
    setState({ isOpen, isMounted: true, openCount: state.openCount + (isOpen ? 1 : 0) });
  }

  // Runs before the portal mounts the content, so an `autoFocus` input keeps its keyboard.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // The library ignores a close that precedes its first layout, so a timer unmounts the sheet.
  useEffect(() => {
    if (isOpen || !state.isMounted) return;
    const timer = setTimeout(
      () => setState((current) => ({ ...current, isMounted: false })),
      SHEET_ANIMATION.duration
    );
    return () => clearTimeout(timer);
  }, [isOpen, state.isMounted]);

  if (!state.isMounted) return null;
  return (
    <Portal key={state.openCount}>
      <SheetPanel {...props} />
    </Portal>
  );
}
