import type { ReactNode } from 'react';

import { Text, type TextProps } from '.';

/** Renders string or number `children` as styled text, and any other node unchanged. */
export function TextSlot({ children, ...props }: TextProps): ReactNode {
  if (children === '') return null;
  const isText = typeof children === 'string' || typeof children === 'number';
  return isText ? <Text {...props}>{children}</Text> : children;
}
