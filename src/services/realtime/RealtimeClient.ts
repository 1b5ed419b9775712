import type { OpenSocket, SocketConnection, Unsubscribe } from '../platform/types';
import type { RealtimeEvent } from './events';

const SUBPROTOCOL = 'wanza';
const HEARTBEAT_FRAME = 'ping';
const HEARTBEAT_INTERVAL_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The first socket asks the server to report a gap if the user had an event this long before it opened. */
const LOOKBACK_MS = 20_000;

interface RealtimeClientOptions {
  url: string;
  openSocket: OpenSocket;
  /** Resolves with an access token that the server has just accepted. */
  getAccessToken(): Promise<string>;
}

/** One WebSocket that reconnects with exponential backoff between start and stop. */
export class RealtimeClient {
  private readonly eventListeners = new Set<(event: RealtimeEvent) => void>();
  private readonly statusListeners = new Set<() => void>();
  private readonly gapListeners = new Set<() => void>();
  private socket: SocketConnection | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the current connection attempt, so that callbacks of earlier ones are ignored. */
  private attemptId = 0;
  private retryCount = 0;
  private hasReceivedFrame = false;
  private isLive = false;
  /** The time of start, until a connection attempt succeeds or fails. */
  private startTime: number | null = null;

  constructor(private readonly options: RealtimeClientOptions) {}

  /** True while every event reaches this device. */
  getIsLive = (): boolean => this.isLive;

  subscribeToStatus = (listener: () => void): Unsubscribe => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  subscribeToEvents(listener: (event: RealtimeEvent) => void): Unsubscribe {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  /** Calls listener when events arrive again after some may have been lost. */
  subscribeToGaps(listener: () => void): Unsubscribe {
    this.gapListeners.add(listener);
    return () => this.gapListeners.delete(listener);
  }

  /** From this call on, each event either arrives or is reported as a gap. */
  start(): void {
    this.startTime = Date.now();
    this.reconnect();
  }

  /** Connects at once, replacing any current connection. */
  reconnect(): void {
    this.stop();
    this.retryCount = 0;
    void this.connect();
  }

  stop(): void {
    this.attemptId += 1;
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.setIsLive(false);
  }

  private async connect(): Promise<void> {
    const attemptId = this.attemptId;
    const isCurrent = (): boolean => attemptId === this.attemptId;
    const accessToken = await this.options.getAccessToken().catch(() => null);
    if (!isCurrent()) {
      return;
    }
    if (accessToken === null) {
      this.scheduleReconnect();
      return;
    }
    this.hasReceivedFrame = false;
    this.scheduleHeartbeat();
    const query = this.startTime === null ? '' : `?lookbackSeconds=${LOOKBACK_MS / 1000}`;
    this.socket = this.options.openSocket(this.options.url + query, [SUBPROTOCOL, accessToken], {
      onOpen: () => isCurrent() && this.handleOpen(),
      onMessage: frame => isCurrent() && this.handleFrame(frame),
      onClose: () => isCurrent() && this.scheduleReconnect(),
    });
  }

  private handleOpen(): void {
    const isWithinLookback = this.startTime !== null && Date.now() - this.startTime < LOOKBACK_MS;
    this.startTime = null;
    this.retryCount = 0;
    this.hasReceivedFrame = true;
    this.setIsLive(true);
    if (!isWithinLookback) {
      this.reportGap();
    }
  }

  private handleFrame(frame: string): void {
    this.hasReceivedFrame = true;
    if (frame === HEARTBEAT_FRAME) {
      return;
    }
    const event = JSON.parse(frame) as RealtimeEvent;
    if (event.type === 'relay:updated') {
      this.setIsLive(event.data.isAvailable);
      if (event.data.isAvailable) {
        this.reportGap();
      }
    }
    this.eventListeners.forEach(listener => listener(event));
  }

  /** A mobile network can drop a connection without closing it; a missing echo reveals that. */
  private scheduleHeartbeat(): void {
    this.timer = setTimeout(() => {
      if (!this.hasReceivedFrame) {
        this.scheduleReconnect();
        return;
      }
      this.hasReceivedFrame = false;
      this.scheduleHeartbeat();
      this.socket?.send(HEARTBEAT_FRAME);
    }, HEARTBEAT_INTERVAL_MS);
  }

  private scheduleReconnect(): void {
    this.stop();
    // The requests beside a failed first attempt have probably failed too, and only a gap repeats them.
    this.startTime = null;
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.retryCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.retryCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    this.timer = setTimeout(() => this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private reportGap(): void {
    this.gapListeners.forEach(listener => listener());
  }

  private setIsLive(isLive: boolean): void {
    if (this.isLive !== isLive) {
      this.isLive = isLive;
      this.statusListeners.forEach(listener => listener());
    }
  }
}
