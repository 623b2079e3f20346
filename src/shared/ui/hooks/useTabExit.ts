import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onExit` when another tab is selected, but not when a screen opens over this tab. */
export function useTabExit(onExit: () => void): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const handleBlur = useEffectEvent(() => {
    const state = navigation.getState();
    if (state?.routes[state.index]?.key !== key) onExit();
  });
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
}
