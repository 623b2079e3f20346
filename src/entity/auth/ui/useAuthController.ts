import { useServices, type Services } from '~/shared/services';
import { setActiveShopStore } from '~/shared/storage';

import { AuthController } from '../api/AuthController';

const controllersByServices = new WeakMap<Services, AuthController>();

function getController(services: Services): AuthController {
  const existingController = controllersByServices.get(services);
  if (existingController) return existingController;
  const controller = new AuthController(services);
  controller.state.subscribe((state) => {
    if (state.status === 'signedIn') setActiveShopStore(state.shop.store);
  });
  controllersByServices.set(services, controller);
  void controller.restoreSession();
  return controller;
}

/** Returns the app's one controller. The first call starts restoring the stored session. */
export function useAuthController(): AuthController {
  return getController(useServices());
}
