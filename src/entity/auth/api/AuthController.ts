import { createStore } from 'zustand/vanilla';

import { openBooks } from '~/entity/books/core';
import {
  createApiClient,
  zOtpRequestResponse,
  zSignInResponse,
  type OtpRequestResponse,
  type ShopCreateRequest,
} from '~/shared/api';
import type { Services } from '~/shared/services/core';
import { clearShopData } from '~/shared/storage/core';
import { SyncScheduler } from '~/shared/sync';

import type { ActiveShop, AuthState, SignOutReason } from '../model/AuthState';
import {
  loadCredentials,
  removeCredentials,
  saveAccessToken,
  saveCredentials,
  type Credentials,
} from './credentials';
import { loadInstallation } from './installation';

type AuthServices = Pick<
  Services,
  | 'keyValueStore'
  | 'secureStore'
  | 'clock'
  | 'server'
  | 'connectivity'
  | 'appState'
  | 'crashReporter'
  | 'deviceName'
>;

/** The life cycle of a session: sign-in, the open shop with its sync, and sign-out. */
export class AuthController {
  readonly state = createStore<AuthState>(() => ({ status: 'loading' }));

  constructor(private readonly services: AuthServices) {}

  /** Opens the stored session without the network. Call it at start-up and after `storageError`. */
  async restoreSession(): Promise<void> {
    this.setState({ status: 'loading' });
    try {
      const credentials = await loadCredentials(this.services);
      if (credentials)
        this.setState({ status: 'signedIn', shop: await this.openShop(credentials) });
      else this.setState({ status: 'signedOut', reason: null, unsentCount: 0 });
    } catch (error) {
      this.services.crashReporter.captureException(error);
      this.setState({ status: 'storageError' });
    }
  }

  requestCode(phone: string): Promise<OtpRequestResponse> {
    const config = { method: 'POST', url: '/auth/otp/request', data: { phone } };
    return createApiClient(this.services.server).request(zOtpRequestResponse, config);
  }

  async verifyCode(phone: string, code: string): Promise<void> {
    const { server, keyValueStore, deviceName } = this.services;
    const data = { phone, code, deviceName, ...(await loadInstallation(keyValueStore)) };
    const config = { method: 'POST', url: '/auth/otp/verify', data };
    const { accessToken, session } = await createApiClient(server).request(zSignInResponse, config);
    if (session) await this.signIn({ session, accessToken });
    else this.setState({ status: 'needsShop', phone, setupToken: accessToken });
  }

  async createShop(details: ShopCreateRequest): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'needsShop')
      throw new Error(`Cannot create a shop in status ${state.status}`);
    const client = createApiClient(this.services.server, () => state.setupToken);
    const config = { method: 'POST', url: '/shops', data: details };
    const { accessToken, session } = await client.request(zSignInResponse, config);
    if (!session) throw new Error('POST /shops returned session=null');
    await this.signIn({ session, accessToken });
  }

  /** Ends the session, or leaves shop setup. Unsent records stay on the device. */
  async signOut(reason: SignOutReason = 'userRequest'): Promise<void> {
    const state = this.state.getState();
    const shop = state.status === 'signedIn' ? state.shop : null;
    this.setState({ status: 'loading' });
    try {
      shop?.scheduler.stop();
      await shop?.store.close();
      try {
        if (shop && reason !== 'sessionExpired') {
          await clearShopData(this.services.keyValueStore, shop.store.session.shopId);
        }
      } finally {
        // `clearShopData` fails on a full disk, and the credentials must still be removed.
        await removeCredentials(this.services);
      }
      this.setState({
        status: 'signedOut',
        reason,
        unsentCount: shop?.store.outbox.unsentCount ?? 0,
      });
    } catch (error) {
      this.services.crashReporter.captureException(error);
      this.setState({ status: 'storageError' });
    }
  }

  private async signIn(credentials: Credentials): Promise<void> {
    await saveCredentials(this.services, credentials);
    this.setState({ status: 'signedIn', shop: await this.openShop(credentials) });
  }

  private async openShop(credentials: Credentials): Promise<ActiveShop> {
    const { services } = this;
    let { accessToken } = credentials;
    const getAccessToken = () => accessToken;
    const store = await openBooks({ ...services, session: credentials.session });
    const client = createApiClient(services.server, getAccessToken);
    const scheduler = new SyncScheduler({
      store,
      client,
      services,
      getAccessToken,
      onAccessTokenRenewed: (renewedToken) => {
        accessToken = renewedToken;
        return saveAccessToken(services, renewedToken);
      },
      onAccessRefused: ({ code }) =>
        void this.signOut(code === 'access_revoked' ? 'accessRevoked' : 'sessionExpired'),
    });
    await scheduler.start();
    return { store, scheduler, client, getAccessToken };
  }

  private setState(state: AuthState): void {
    this.state.setState(state, true);
  }
}
