import { ApiError } from '../api/api-error';
import { getServices, type LiveSocket } from '../services';
import { invalidateMemorialUnless, invalidateResource } from './invalidation';
import {
  UNAUTHENTICATED_CLOSE_CODE,
  USER_RESOURCES,
  type ServerMessage,
  type SubscriptionRequest,
} from './protocol';

export const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
export const HEARTBEAT_INTERVAL_MS = 60_000;
export const RESPONSE_TIMEOUT_MS = 20_000;

function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  // Jitter spreads the clients of a restarted server.
  return delay * (0.5 + Math.random() / 2);
}

function hasContentVersion(data: unknown, minimumVersion: number): boolean {
  const { contentVersion } = Object(data) as { contentVersion?: number };
  return contentVersion !== undefined && contentVersion >= minimumVersion;
}

/** The WebSocket of one session. It reconnects until `close` is called. */
export class LiveConnection {
  private socket: LiveSocket | undefined;
  private isOpen = false;
  /** The response timeout, the next heartbeat or the next reconnection. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** The memorials that the server has confirmed on this socket. Null before its first response. */
  private confirmedIds: string[] | null = null;

  constructor(private request: SubscriptionRequest) {
    this.openSocket();
  }

  get token(): string | null {
    return this.request.token;
  }

  setMemorialIds(memorialIds: string[]): void {
    if (memorialIds.join() === this.request.memorialIds.join()) return;
    this.request = { ...this.request, memorialIds };
    if (this.isOpen) this.sendRequest();
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.isOpen = false;
    this.confirmedIds = null;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private openSocket(): void {
    const services = getServices();
    this.socket = services.openWebSocket(`${services.appOrigin.replace(/^http/, 'ws')}/live`);
    this.socket.onopen = () => {
      this.isOpen = true;
      this.sendRequest();
    };
    this.socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data) as ServerMessage);
    this.socket.onclose = ({ code }) => {
      // The 401 of this refetch ends the session, unless a sign-out in progress ends it first.
      if (code === UNAUTHENTICATED_CLOSE_CODE) invalidateResource(['me']);
      this.scheduleReconnection();
    };
    this.setTimer(() => this.scheduleReconnection(), RESPONSE_TIMEOUT_MS);
  }

  private scheduleReconnection(): void {
    this.close();
    if (this.failureCount > 0) {
      // These requests detect an unreachable API, and replace events where WebSockets are blocked.
      for (const memorialId of this.request.memorialIds) {
        invalidateMemorialUnless(memorialId, ({ error }) => error !== null);
      }
    }
    this.setTimer(() => this.openSocket(), getReconnectDelay(this.failureCount++));
  }

  private sendRequest(): void {
    this.setTimer(() => this.scheduleReconnection(), RESPONSE_TIMEOUT_MS);
    this.socket?.send(JSON.stringify(this.request));
  }

  private handleMessage(message: ServerMessage): void {
    switch (message.resource) {
      case 'subscribed':
        return this.confirmSubscription(message.contentVersions);
      case 'refused':
        return invalidateMemorialUnless(
          message.id,
          ({ error }) => error instanceof ApiError && !error.isRetryable,
        );
      case 'memorial':
        return invalidateResource(['memorial', message.id]);
      default:
        return invalidateResource([message.resource]);
    }
  }

  /** Refetches what may have changed before the subscription took effect. */
  private confirmSubscription(contentVersions: Record<string, number>): void {
    if (this.confirmedIds === null && this.token !== null) {
      for (const resource of USER_RESOURCES) invalidateResource([resource]);
    }
    // A change of role has no content version, so an outage needs a full refetch.
    const isReconnection = this.failureCount > 0;
    for (const [memorialId, version] of Object.entries(contentVersions)) {
      if (this.confirmedIds?.includes(memorialId)) continue;
      invalidateMemorialUnless(
        memorialId,
        ({ data, error }) => !isReconnection && !error && hasContentVersion(data, version),
      );
    }
    this.confirmedIds = Object.keys(contentVersions);
    this.failureCount = 0;
    // Repeating the request detects a socket that a change of network has dropped silently.
    this.setTimer(() => this.sendRequest(), HEARTBEAT_INTERVAL_MS);
  }
}
