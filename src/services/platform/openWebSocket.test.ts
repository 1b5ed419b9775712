import { openWebSocket } from './openWebSocket';

it('closes a socket that opens after it was closed', () => {
  const socket = { close: jest.fn() };
  global.WebSocket = jest.fn(() => socket);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  openWebSocket('/ws', [], handlers).close();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalled();
});
