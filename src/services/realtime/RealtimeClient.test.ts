import { FakeEmitter } from '../../../test/FakeEmitter';
import { RealtimeClient } from './RealtimeClient';

async function startClient(getAccessToken = async () => 'token') {
  const emitter = new FakeEmitter();
  const client = new RealtimeClient({ url: '/ws', openSocket: emitter.openSocket, getAccessToken });
  const onGap = jest.fn();
  client.subscribeToGaps(onGap);
  client.start();
  await jest.advanceTimersByTimeAsync(0);
  return { client, emitter, onGap };
}

it('reconnects within a second of a closed socket', async () => {
  const { emitter } = await startClient();

  await emitter.disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect(emitter.connectionCount).toBe(2);
});

it('doubles the delay between failed attempts, up to 30 s', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const attemptSeconds = [];

  await startClient(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('request got no response');
  });
  await jest.advanceTimersByTimeAsync(91_000);
  random.mockRestore();

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('keeps a socket that echoes its heartbeats', async () => {
  const { emitter } = await startClient();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(emitter.connectionCount).toBe(1);
});

it('replaces a socket that stops answering', async () => {
  const { emitter } = await startClient();

  emitter.stopResponding();
  await jest.advanceTimersByTimeAsync(31_000);

  expect(emitter.connectionCount).toBe(2);
});

it('does not reconnect after stop', async () => {
  const { client, emitter } = await startClient();

  await emitter.disconnect();
  client.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(emitter.connectionCount).toBe(1);
});

it('asks the server about the 20 s before the first socket', async () => {
  const { emitter } = await startClient();

  expect(emitter.url).toBe('/ws?lookbackSeconds=20');
});

it('reports no gap when the first socket opens within those 20 s', async () => {
  const { onGap } = await startClient();

  expect(onGap).not.toHaveBeenCalled();
});

it('reports a gap when the first socket opens later', async () => {
  const { onGap } = await startClient(
    () => new Promise(resolve => setTimeout(resolve, 20_000, 'token')),
  );

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onGap).toHaveBeenCalledTimes(1);
});

it('reports a gap when the first attempt has failed', async () => {
  const { onGap } = await startClient(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('request got no response'))
      .mockResolvedValue('token'),
  );

  await jest.advanceTimersByTimeAsync(1000);

  expect(onGap).toHaveBeenCalledTimes(1);
});

it('reports a gap that the server announces', async () => {
  const { emitter, onGap } = await startClient();

  await emitter.emit('relay:updated', { isAvailable: false });
  await emitter.emit('relay:updated', { isAvailable: true });

  expect(onGap).toHaveBeenCalledTimes(1);
});
