import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scenarios } from '../dev/scenarios';
import { i18n } from '../src/translations';
import { renderApp } from './renderApp';

afterEach(() => {
  console.error.mockRestore();
  console.warn.mockRestore();
});

it.each(scenarios)('renders $name without a console warning', async scenario => {
  const spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

  await renderApp(scenario);
  for (const press of scenario.listPresses?.(i18n.t) ?? []) {
    const { label, text } = typeof press === 'string' ? { label: press } : press;
    const target = await waitFor(
      () => screen.queryAllByLabelText(label).at(-1) ?? screen.getAllByText(label).at(-1),
    );
    await act(async () => {
      if (text) {
        fireEvent.changeText(target, text);
      } else {
        fireEvent.press(target);
      }
    });
  }
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  const messages = spies.flatMap(spy => spy.mock.calls).map(call => call.join(' '));
  expect(messages.filter(message => !scenario.expectedError?.test(message))).toEqual([]);
});
