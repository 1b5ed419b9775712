import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import { buildDoctor } from '../../../dev/fake-api/fixtures/providers';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { toProviderSummary } from '../../../dev/fake-api/routes/search';
import type { AppSetup } from '../../../dev/scenarios/types';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

const PROVIDER_ROUTE = 'GET /providers/search';
const DRUG_ROUTE = 'GET /drugs/search';
const DRUG_NAME = 'Amoxicillin 500 mg capsule';

function renderSearch({ category, ...setup } = {}) {
  const params = category && { category };
  return renderApp({ user: buildUser('client'), route: ['Search', params], ...setup });
}

function expectLastQuery(api, route, expectedQuery) {
  return waitFor(() => expect(api.listRequests(route).at(-1)?.query).toMatchObject(expectedQuery));
}

describe('search origin', () => {
  const storeOrigin = searchOrigin => ({ storedState: { preferences: { searchOrigin } } });
  const adama = { lat: 8.55, lng: 39.27 };

  it('searches within 10 km of the device', async () => {
    const { api } = await renderSearch({ category: 'doctor' });

    await expectLastQuery(api, PROVIDER_ROUTE, {
      ...fakePosition,
      radiusKm: 10,
      category: 'doctor',
    });
  });

  it('replaces the device position of an earlier run', async () => {
    const { api } = await renderSearch(storeOrigin({ kind: 'device', position: adama }));

    await expectLastQuery(api, PROVIDER_ROUTE, fakePosition);
  });

  it('keeps a chosen area although the device has a position', async () => {
    const { api } = await renderSearch(storeOrigin({ kind: 'area', position: adama }));
    await screen.findByText('Abay Pharmacy');

    await expectLastQuery(api, PROVIDER_ROUTE, adama);
  });

  it('explains a denied permission', async () => {
    await renderSearch({ permissions: { location: 'blocked' } });

    expect(await screen.findByText(/cannot see your location/)).toBeOnTheScreen();
  });

  it('searches from no default position when location is denied', async () => {
    const { api } = await renderSearch({ permissions: { location: 'blocked' } });

    await screen.findByText(/cannot see your location/);
    expect(api.listRequests(PROVIDER_ROUTE)).toEqual([]);
  });

  it('searches a typed city when location is denied', async () => {
    const { api } = await renderSearch({ permissions: { location: 'blocked' } });

    await fillField('Type your city', ' Nazret ');
    await pressButton('Search in this city');

    await expectLastQuery(api, PROVIDER_ROUTE, { city: 'Nazret' });
  });
});

describe('provider results', () => {
  it('sends one request for quickly typed text', async () => {
    const { api } = await renderSearch();

    await fillField('Search', 'sel');
    await fillField('Search', 'selam');

    await expectLastQuery(api, PROVIDER_ROUTE, { q: 'selam' });
    expect(api.listRequests(PROVIDER_ROUTE).map(({ query }) => query.q)).not.toContain('sel');
  });

  it('counts the specialties that a card has no room for', async () => {
    function prepare(api) {
      api.state.providers = [buildDoctor({ specialties: ['cardiology', 'pediatrics', 'surgery'] })];
    }

    await renderSearch({ prepare });

    expect(await screen.findByText(/Cardiology \+2/)).toBeOnTheScreen();
  });

  it('gives no spelling advice for an empty result without text', async () => {
    await renderSearch({ category: 'oxygen_plant' });

    await screen.findByText('No providers found; widen the radius');
    expect(screen.queryByText(/Check the spelling/)).toBeNull();
  });

  it('names the limit when the text exceeds 100 characters', async () => {
    await renderSearch();

    await fillField('Search', 'a'.repeat(101));

    expect(await screen.findByText('Use at most 100 characters')).toBeOnTheScreen();
  });

  it('applies the filters of the sheet', async () => {
    const { api } = await renderSearch();

    await pressButton('Filters');
    await pressByRole('switch', 'Open now');
    await pressByRole('switch', 'Home service');
    await pressByRole('radio', '50 km');
    await pressByRole('radio', 'Nursing');
    await pressButton('Show results');

    await expectLastQuery(api, PROVIDER_ROUTE, {
      openNow: true,
      homeService: true,
      radiusKm: 50,
      category: 'nursing',
    });
  });

  it('widens the radius from the empty state', async () => {
    const { api } = await renderSearch({ category: 'dental' });
    await screen.findByText('No providers found; widen the radius');

    await pressButton('Search within 25 km');

    await expectLastQuery(api, PROVIDER_ROUTE, { radiusKm: 25 });
  });

  function renderEmptyCitySearch(city: string) {
    const preferences = { searchOrigin: { kind: 'city', city } };
    return renderSearch({ category: 'dental', storedState: { preferences } });
  }

  it('widens a typed city to a radius around it', async () => {
    const { api } = await renderEmptyCitySearch('adaamaa');
    await screen.findByText('No providers found; widen the radius');

    await pressButton('Search within 25 km');

    await expectLastQuery(api, PROVIDER_ROUTE, { lat: 8.55, lng: 39.27, radiusKm: 25 });
  });

  it('offers another origin for a typed city without a bundled position', async () => {
    await renderEmptyCitySearch('Nairobi');

    expect(await screen.findByRole('button', { name: 'Search somewhere else' })).toBeOnTheScreen();
  });

  it('opens the booking form with a pressed slot', async () => {
    await renderSearch({ category: 'doctor' });

    await pressButton('09:30');

    expect(getCurrentRoute()).toMatchObject({
      name: 'BookAppointment',
      params: {
        providerId: 'doctor',
        scheduleId: 'schedule',
        slotStart: buildDoctor().nextSlots[1].start,
      },
    });
  });

  it('loads the next page at the end of the list', async () => {
    function prepare(api) {
      api.routes[PROVIDER_ROUTE] = ({ query: { cursor = 'first' } }) => ({
        items: [toProviderSummary(buildDoctor({ id: cursor, name: `Dr. ${cursor}` }))],
        nextCursor: cursor === 'first' ? 'second' : null,
      });
    }
    await renderSearch({ prepare });
    const firstResult = await screen.findByText('Dr. first');

    await act(async () => fireEvent(firstResult, 'endReached'));

    expect(await screen.findByText('Dr. second')).toBeOnTheScreen();
  });

  it('shows the card of a pressed pin', async () => {
    await renderSearch();
    await pressButton('Map');

    fireEvent.press(screen.getByLabelText('pin: Abay Pharmacy'));

    expect(screen.getByText('Abay Pharmacy')).toBeOnTheScreen();
    expect(screen.queryByText('Dr. Selam Bekele')).toBeNull();
  });

  it('offers no map on a phone without one', async () => {
    await renderSearch({ hasMap: false });
    await screen.findByText('Abay Pharmacy');

    expect(screen.queryByText('Map')).toBeNull();
  });
});

describe('drug results', () => {
  /** prepare runs after the first results, so that it affects only the requests for text. */
  async function renderTextSearch(text: string, prepare?: AppSetup['prepare']) {
    const app = await renderSearch();
    await screen.findByText('Abay Pharmacy');
    prepare?.(app.api);
    await fillField('Search', text);
    await expectLastQuery(app.api, DRUG_ROUTE, { q: text });
    return app;
  }

  it('shows stock without waiting for the provider search', async () => {
    function prepare(api) {
      api.routes[PROVIDER_ROUTE] = () => new Promise(() => {});
    }
    await renderTextSearch('amox', prepare);

    expect(await screen.findByText(DRUG_NAME)).toBeOnTheScreen();
  });

  it('offers the drugs on a tab when providers match too', async () => {
    await renderTextSearch('am');

    await pressByRole('tab', 'Drugs');

    expect(screen.getByText(DRUG_NAME)).toBeOnTheScreen();
  });

  async function renderSuggestions() {
    function prepare(api) {
      api.state.drugSuggestions = ['Amoxicillin'];
    }
    await renderTextSearch('amoxacillin', prepare);
    await screen.findByText('Did you mean one of these?');
  }

  it('lists no stock of a suggestion that the user has not chosen', async () => {
    await renderSuggestions();

    expect(screen.queryByText(DRUG_NAME)).toBeNull();
  });

  it('searches the chosen suggestion', async () => {
    await renderSuggestions();

    await pressButton('Amoxicillin');

    expect(await screen.findByText(DRUG_NAME)).toBeOnTheScreen();
  });

  it('widens the radius for the typed name from the suggestions', async () => {
    function prepare(api) {
      api.state.drugSuggestions = ['Prednisolone'];
    }
    const { api } = await renderTextSearch('prednisone', prepare);
    await screen.findByText('Did you mean one of these?');

    await pressButton('Search within 25 km');

    await expectLastQuery(api, DRUG_ROUTE, { q: 'prednisone', radiusKm: 25 });
  });

  it('sorts by price', async () => {
    const { api } = await renderTextSearch('amox');

    await pressButton('Closest first');
    await pressByRole('radio', 'Cheapest first');

    await expectLastQuery(api, DRUG_ROUTE, { q: 'amox', sort: 'cheapest' });
  });

  it('reports a failed drug search instead of an empty result', async () => {
    await renderTextSearch('amox', api => api.failOnce(DRUG_ROUTE, 500, 'internal'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('retries a failed drug search on its tab when providers match', async () => {
    await renderTextSearch('am', api => api.failOnce(DRUG_ROUTE, 500, 'internal'));

    await pressByRole('tab', 'Drugs');
    await pressButton('Retry');

    expect(await screen.findByText(DRUG_NAME)).toBeOnTheScreen();
  });

  it('reports a failed provider search instead of drug suggestions', async () => {
    function prepare(api) {
      api.state.drugSuggestions = ['Selenium'];
      api.failOnce(PROVIDER_ROUTE, 500, 'internal');
    }

    await renderTextSearch('selam', prepare);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
