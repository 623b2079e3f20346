import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme/useColors';

interface FieldFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid: boolean;
}

export function FieldFrame({ children, isFocused = false, isInvalid }: FieldFrameProps) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderWidth = isFocused || isInvalid ? 2 : 1;
  return (
    <View
      className="min-h-[52px] flex-row items-center gap-1.5 rounded-xl bg-background"
      style={{
        borderWidth,
        borderColor: isInvalid ? colors.danger : validBorderColor,
        // The padding absorbs the change of border width, so the content does not move on focus.
        paddingHorizontal: 16 - borderWidth,
        paddingVertical: 2 - borderWidth,
      }}>
      {children}
    </View>
  );
}
