import { act } from '@testing-library/react-native';
import type { OpenSocket, SocketHandlers } from '../src/services/platform/types';
import type { EventData } from '../src/services/realtime/events';

/** Stands in for the server's WebSocket and replays its events. */
export class FakeEmitter {
  private handlers: SocketHandlers | null = null;
  connectionCount = 0;
  url = '';

  openSocket: OpenSocket = (url, _protocols, handlers) => {
    this.url = url;
    this.handlers = handlers;
    this.connectionCount += 1;
    Promise.resolve().then(handlers.onOpen);
    return {
      send: frame => this.handlers?.onMessage(frame),
      close: () => {
        this.handlers = null;
      },
    };
  };

  emit<Type extends keyof EventData>(type: Type, data: EventData[Type]) {
    return act(async () => this.handlers!.onMessage(JSON.stringify({ type, data })));
  }

  disconnect() {
    return act(async () => this.handlers!.onClose());
  }

  /** Loses the connection without closing it, as a mobile network can. */
  stopResponding() {
    this.handlers = null;
  }
}
