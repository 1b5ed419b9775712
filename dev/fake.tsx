import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '../src/routes/navigationRef';
import type { Language } from '../src/services/api';
import { FakeApi, type NetworkMode } from './fake-api/FakeApi';
import { createFakeDevice } from './fake-api/fakeDevice';
import { mountApp } from './mountApp';
import { scenarios } from './scenarios';
import type { AppSetup } from './scenarios/types';
import { browserServices } from './stand-ins/browserServices';

// The preview without a server: /fake.html?scenario=ride/tracking&language=am&network=error
const parameters = new URLSearchParams(window.location.search);
const setup: AppSetup = scenarios.find(({ name }) => name === parameters.get('scenario')) ?? {};
const language = (parameters.get('language') ?? 'en') as Language;

const api = new FakeApi();
const device = createFakeDevice(api, {
  ...setup,
  storedState: {
    ...setup.storedState,
    preferences: { ...setup.storedState?.preferences, language },
  },
});
setup.prepare?.(api);
device.setNetworkMode((parameters.get('network') ?? 'online') as NetworkMode);
window.addEventListener('offline', () => device.setNetworkMode('offline'));
window.addEventListener('online', () => device.setNetworkMode('online'));
// For the browser's console and the screenshots: setNetworkMode('error') fails the next submit.
Object.assign(window, { setNetworkMode: device.setNetworkMode });

const unsubscribe = navigationRef.addListener('ready', () => {
  unsubscribe();
  if (setup.route) {
    navigationRef.dispatch(CommonActions.navigate(setup.route[0], setup.route[1]));
  }
  document.body.dataset.ready = 'true';
});

mountApp({
  ...browserServices,
  ...device.services,
  MapView: setup.hasMap === false ? null : browserServices.MapView,
  openSocket: (_url, _protocols, handlers) => {
    const timer = setTimeout(handlers.onOpen, 0);
    return { send: handlers.onMessage, close: () => clearTimeout(timer) };
  },
});
