import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns a ref for the scroll view. Cancel is at its end and the resulting notice at its start. */
export function useScrollToCancellation(isCancelled: boolean) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (isCancelled) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isCancelled]);
  return scrollRef;
}
