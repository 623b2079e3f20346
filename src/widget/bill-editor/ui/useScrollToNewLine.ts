import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns a ref for the scroll view, which scrolls to its end when a further line is added. */
export function useScrollToNewLine(lineCount: number) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const previousCountRef = useRef(lineCount);

  useEffect(() => {
    const previousCount = previousCountRef.current;
    previousCountRef.current = lineCount;
    if (previousCount === 0 || lineCount <= previousCount) return;
    // The native content size includes the new line from the next frame.
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [lineCount]);

  return scrollRef;
}
