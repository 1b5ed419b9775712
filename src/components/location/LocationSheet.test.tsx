import { act, screen } from '@testing-library/react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressButton, renderApp } from '../../../test/renderApp';

async function renderLocationSheet() {
  const app = await renderApp({ user: buildUser('client'), route: ['Addresses'] });
  await pressButton('Edit: Home');
  await pressButton(/^Location/);
  return app;
}

it('shows the earlier position on the map', async () => {
  await renderLocationSheet();

  await pressButton('Pin on the map');

  expect(screen.getByLabelText('pin: Map pin')).toHaveAccessibilityValue({ text: '8.985,38.823' });
});

it("does not offer an area's centre as an exact position", async () => {
  await renderLocationSheet();
  await pressButton(/Choose an area/);
  await pressButton('Adama');
  await pressButton(/^Location/);

  await pressButton('Pin on the map');

  expect(screen.getByRole('button', { name: 'Use this location' })).toBeDisabled();
});

it.each([
  ['Pin on the map', 'map'],
  ['Choose an area', 'City or sub-city'],
])('keeps "%s" open when an earlier position request resolves', async (title, expectedLabel) => {
  const { services } = await renderLocationSheet();
  let resolvePosition;
  services.location.getCurrentPosition = () => new Promise(resolve => (resolvePosition = resolve));
  await pressButton(/Current location/);
  await pressButton(new RegExp(title));

  await act(async () => resolvePosition(fakePosition));

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
