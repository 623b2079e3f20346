import type { Services } from '~/shared/services/core';

import { getRetryDelay } from './getRetryDelay';

/** A WebSocket whose every message means "pull now". Sync works without it. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly server: Services['server'],
    private readonly getAccessToken: () => string,
    private readonly onChange: () => void
  ) {}

  /** Does nothing while a socket is open or opening. */
  connect(): void {
    if (this.socket) return;
    clearTimeout(this.retryTimer);
    const socket = this.server.openSocket(
      `${this.server.baseUrl.replace(/^http/, 'ws')}/sync/live`
    );
    // The token is a message because URLs reach proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: this.getAccessToken() }));
    socket.onmessage = () => {
      this.failureCount = 0;
      this.onChange();
    };
    socket.onclose = () => {
      this.socket = null;
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => this.connect(), getRetryDelay(this.failureCount));
    };
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
