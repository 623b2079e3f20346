import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { useServices } from '~/shared/services';

interface Toast {
  id: number;
  kind: 'success' | 'error';
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function useToast() {
  const { haptics } = useServices();
  return useMemo(() => {
    function showToast(kind: Toast['kind'], message: string) {
      haptics.playFeedback(kind);
      AccessibilityInfo.announceForAccessibility(message);
      useToastStore.setState(({ toast }) => ({
        toast: { id: (toast?.id ?? 0) + 1, kind, message },
      }));
    }
    return {
      showSuccess: (message: string) => showToast('success', message),
      showError: (message: string) => showToast('error', message),
    };
  }, [haptics]);
}
