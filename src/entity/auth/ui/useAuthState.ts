import { useStore } from 'zustand';

import type { AuthState } from '../model/AuthState';
import { useAuthController } from './useAuthController';

export function useAuthState(): AuthState {
  return useStore(useAuthController().state);
}
