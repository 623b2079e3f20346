import { useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

export function Pressable({ pressedScale = 0.97, style, ...props }: PressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isMotionReduced ? 1 : pressedScale;
  return (
    <NativePressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed ? { opacity: 0.7, transform: [{ scale }] } : {}]}
    />
  );
}
