import { useState } from 'react';

import type { ActiveShop } from '../model/AuthState';
import { useAuthController } from './useAuthController';

/** Returns the shop that was open at mount, so a screen can still render while sign-out unmounts it. */
export function useActiveShop(): ActiveShop {
  const controller = useAuthController();
  const [state] = useState(controller.state.getState);
  if (state.status !== 'signedIn')
    throw new Error(`useActiveShop mounted in status ${state.status}`);
  return state.shop;
}
