import { act, screen } from '@testing-library/react-native';
import { buildCart } from '../../dev/fake-api/fixtures/catalog';
import { buildUser } from '../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, renderApp } from '../../test/renderApp';

const RESPONSE_DELAY_MS = 5000;

function delayResponses(api, route: string) {
  const handler = api.routes[route];
  api.routes[route] = async (request, state) => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return handler(request, state);
  };
}

describe.each([
  ['AmbulanceRequest', 'Available near you', 'Request ambulance now'],
  ['Checkout', 'Total', 'Place order'],
] as const)('when %s is left before its response', (route, loadedText, submitLabel) => {
  async function submitAndGoBack() {
    const { api } = await renderApp({
      user: buildUser('client'),
      route: [route],
      storedState: { cart: buildCart() },
      prepare: ({ state }) => Object.assign(state, { bookings: [] }),
    });
    delayResponses(api, 'POST /bookings');
    await screen.findByText(loadedText);
    await pressButton(submitLabel);
    await pressButton('Back');
    await act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS));
    return api;
  }

  it('keeps Home', async () => {
    const api = await submitAndGoBack();

    expect(api.state.bookings).toHaveLength(1);
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('logs no unhandled action', async () => {
    const logError = jest.spyOn(console, 'error').mockClear();

    await submitAndGoBack();

    expect(logError).not.toHaveBeenCalled();
  });
});
