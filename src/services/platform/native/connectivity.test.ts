import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("checks reachability with a GET of the server's /healthz", () => {
  createConnectivity('https://api.example.com');

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/healthz',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

it.each([
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createConnectivity('https://api.example.com').subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
