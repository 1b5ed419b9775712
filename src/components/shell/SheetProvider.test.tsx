import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

it('hides the screen behind an open sheet from the screen reader', async () => {
  await renderApp();

  await pressButton('Emergency call');

  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

it('exposes the screen again when the sheet closes', async () => {
  await renderApp();
  await pressButton('Emergency call');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
