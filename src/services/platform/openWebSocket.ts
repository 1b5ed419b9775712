import type { OpenSocket } from './types';

/** Opens the platform's built-in WebSocket. */
export const openWebSocket: OpenSocket = (url, protocols, handlers) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = handlers.onOpen;
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = handlers.onClose;
  return {
    send: frame => socket.send(frame),
    close() {
      // On Android, React Native ignores close during the handshake, and the socket then opens.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
};
