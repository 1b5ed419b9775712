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

it.each([
  ['AmbulanceRequest', 'Available near you', 'Request ambulance now'],
  ['Checkout', 'Total', 'Place order'],
] as const)(
  'keeps Home when %s is left before its response',
  async (route, loadedText, submitLabel) => {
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

    expect(api.state.bookings).toHaveLength(1);
    expect(getCurrentRoute()?.name).toBe('Home');
  },
);
