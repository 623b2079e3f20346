import { getOrCreate } from '~/shared/lib';
import { useServices, type Services } from '~/shared/services';
import { setActiveShopStore } from '~/shared/storage';

import { AuthController } from '../api/AuthController';

const controllersByServices = new WeakMap<Services, AuthController>();

function createController(services: Services): AuthController {
  const controller = new AuthController(services);
  controller.state.subscribe((state) => {
    if (state.status === 'signedIn') setActiveShopStore(state.shop.store);
  });

  void controller.restoreSession();
  return controller;
}

/** Returns the app's one controller. The first call starts restoring the stored session. */
export function useAuthController(): AuthController {
  return getOrCreate(controllersByServices, useServices(), createController);
}
