import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scenarios } from '../dev/scenarios';
import { DEBOUNCE_MS } from '../src/hooks/useDebouncedValue';
import { i18n } from '../src/translations';
import { listInaccessibleControls } from './listInaccessibleControls';
import { renderApp } from './renderApp';

async function openScenario(scenario) {
  await renderApp(scenario);
  for (const press of scenario.listPresses?.(i18n.t) ?? []) {
    const { label, text } = typeof press === 'string' ? { label: press } : press;
    const target = await waitFor(
      () => screen.queryAllByLabelText(label).at(-1) ?? screen.getAllByText(label).at(-1),
    );
    if (text) {
      await act(async () => fireEvent.changeText(target, text));
      await act(() => jest.advanceTimersByTimeAsync(DEBOUNCE_MS));
    } else {
      await act(async () => {
        fireEvent.press(target);
      });
    }
  }
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

describe.each(scenarios)('$name', scenario => {
  let consoleMessages;
  let inaccessibleControls;

  // Rendering is the slow part, so both tests share one render.
  beforeAll(async () => {
    const spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
    await openScenario(scenario);
    consoleMessages = spies.flatMap(spy => spy.mock.calls).map(call => call.join(' '));
    inaccessibleControls = listInaccessibleControls();
  });

  afterAll(() => {
    console.error.mockRestore();
    console.warn.mockRestore();
  });

  it('renders without a console warning', () => {
    expect(consoleMessages.filter(message => !scenario.expectedError?.test(message))).toEqual([]);
  });

  it('exposes every control to screen readers', () => {
    expect(inaccessibleControls).toEqual([]);
  });
});
