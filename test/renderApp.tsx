import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FakeApi, type NetworkMode } from '../dev/fake-api/FakeApi';
import { createFakeDevice } from '../dev/fake-api/fakeDevice';
import type { AppSetup, RouteTarget } from '../dev/scenarios/types';
import { App } from '../src/App';
import { navigationRef } from '../src/routes/navigationRef';
import { FakeEmitter } from './FakeEmitter';
import { FakeCamera, FakeDateTimePicker, FakeMap } from './fakeViews';

const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);

/** Starts the whole app on the fake API, the fake emitter and fake device services. */
export async function renderApp(setup: AppSetup = {}) {
  const api = new FakeApi();
  const emitter = new FakeEmitter();
  const device = createFakeDevice(api, setup);
  const services = {
    ...device.services,
    openSocket: emitter.openSocket,
    foregroundService: { isSupported: true, start: createAsyncMock(), stop: createAsyncMock() },
    externalApps: {
      callPhone: createAsyncMock(),
      openMap: createAsyncMock(),
      shareText: createAsyncMock(),
    },
    crashReporter: { setUser: jest.fn(), reportError: jest.fn() },
    CameraView: FakeCamera,
    DateTimePicker: FakeDateTimePicker,
    MapView: setup.hasMap === false ? null : FakeMap,
  };
  setup.prepare?.(api);

  async function startApp() {
    render(<App services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  await startApp();
  if (setup.route) {
    await navigateTo(...setup.route);
  }
  return {
    api,
    emitter,
    services,
    setNetworkMode: (mode: NetworkMode) => act(async () => device.setNetworkMode(mode)),
    /** A cold start that keeps the device's storage. */
    async restartApp() {
      screen.unmount();
      await startApp();
    },
  };
}

export function navigateTo(...[name, params]: RouteTarget) {
  return act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Presses the last match, which is the one in an open sheet or dialog. */
export async function pressByRole(role: string, name: string | RegExp) {
  const matches = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(matches.at(-1));
  });
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
