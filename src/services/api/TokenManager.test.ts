import { ApiError } from './ApiError';
import { TokenManager } from './TokenManager';

const expiredTokens = { accessToken: 'expired', refreshToken: 'first' };
const freshTokens = { accessToken: 'fresh', refreshToken: 'second' };
const unauthenticated = new ApiError(401, 'unauthenticated', 'the token is refused');

async function sendRequest(headers: Record<string, string>) {
  if (headers.Authorization !== 'Bearer fresh') {
    throw unauthenticated;
  }
  return 'response';
}

async function createManager() {
  let storedValue: string | null = null;
  const options = {
    secureStorage: {
      read: async () => storedValue,
      async write(value: string) {
        storedValue = value;
      },
      async clear() {
        storedValue = null;
      },
    },
    requestTokens: jest.fn().mockResolvedValue(freshTokens),
    onRevoked: jest.fn(),
  };
  const manager = new TokenManager(options);
  await manager.save(expiredTokens);
  async function restartManager() {
    const restarted = new TokenManager(options);
    await restarted.restore();
    return restarted;
  }
  return { manager, restartManager, ...options };
}

it('refreshes once and retries all five requests that get 401 together', async () => {
  const { manager, requestTokens } = await createManager();

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => manager.authorize(sendRequest)),
  );

  expect(responses).toEqual(Array(5).fill('response'));
  expect(requestTokens).toHaveBeenCalledTimes(1);
});

it('does not send an access token that is 15 minutes old', async () => {
  const { restartManager } = await createManager();
  const send = jest.fn(sendRequest);
  jest.advanceTimersByTime(15 * 60 * 1000);

  await (await restartManager()).authorize(send);

  expect(send.mock.calls).toEqual([[{ Authorization: 'Bearer fresh' }]]);
});

it("does not send a request that awaited a refresh with the next user's token", async () => {
  const { manager, requestTokens } = await createManager();
  jest.advanceTimersByTime(15 * 60 * 1000);
  requestTokens.mockImplementation(async () => {
    await manager.clear();
    await manager.save(freshTokens);
    return freshTokens;
  });

  await expect(manager.authorize(sendRequest)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { manager, requestTokens } = await createManager();
  const fastRequest = manager.authorize(sendRequest);

  await manager.authorize(headers => fastRequest.then(() => sendRequest(headers)));

  expect(requestTokens).toHaveBeenCalledTimes(1);
});

it('keeps the refreshed tokens across a restart', async () => {
  const { manager, restartManager } = await createManager();

  await manager.authorize(sendRequest);

  expect((await restartManager()).getTokens()).toMatchObject(freshTokens);
});

it.each([
  ['a network error', ApiError.fromNetworkFailure()],
  ['a 5xx', ApiError.fromResponse(503, '')],
])('stays signed in when the refresh ends in %s', async (_name, failure) => {
  const { manager, requestTokens, onRevoked } = await createManager();
  requestTokens.mockRejectedValueOnce(failure);

  await expect(manager.authorize(sendRequest)).rejects.toBe(failure);

  expect(onRevoked).not.toHaveBeenCalled();
  expect(manager.getTokens()).toMatchObject(expiredTokens);
});

it('repeats the idempotency key of a lost refresh after a restart', async () => {
  const { manager, restartManager, requestTokens } = await createManager();
  requestTokens.mockRejectedValueOnce(ApiError.fromNetworkFailure());
  await expect(manager.authorize(sendRequest)).rejects.toThrow();
  const [, expectedKey] = requestTokens.mock.calls[0];

  await (await restartManager()).authorize(sendRequest);

  expect(requestTokens).toHaveBeenLastCalledWith('first', expectedKey);
});

it('reports the revocation when the server refuses the refresh token', async () => {
  const { manager, requestTokens, onRevoked } = await createManager();
  requestTokens.mockRejectedValue(unauthenticated);

  await expect(manager.authorize(sendRequest)).rejects.toThrow();

  expect(onRevoked).toHaveBeenCalledTimes(1);
});

it('discards tokens that arrive after sign-out', async () => {
  const { manager, restartManager, requestTokens } = await createManager();
  requestTokens.mockImplementation(() => manager.clear().then(() => freshTokens));

  await expect(manager.authorize(sendRequest)).rejects.toThrow();

  expect((await restartManager()).getTokens()).toBeNull();
});

it("does not retry one user's request with the next user's token", async () => {
  const { manager } = await createManager();
  const send = jest.fn(sendRequest).mockImplementationOnce(async () => {
    await manager.clear();
    await manager.save(freshTokens);
    throw unauthenticated;
  });

  await expect(manager.authorize(send)).rejects.toBe(unauthenticated);
});

it('rejects a response that arrives after sign-out', async () => {
  const { manager } = await createManager();

  const request = manager.authorize(() => manager.clear().then(() => 'response'));

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});
