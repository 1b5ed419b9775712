import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { applyLanguage } from '../../translations';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function FailingComponent() {
  throw renderError;
}

function renderCrash(queryClient = new QueryClient()) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };
  render(
    <QueryClientProvider client={queryClient}>
      <ErrorBoundary crashReporter={crashReporter}>
        <FailingComponent />
      </ErrorBoundary>
    </QueryClientProvider>,
  );
  return crashReporter;
}

it('reports a render error', () => {
  expect(renderCrash().reportError).toHaveBeenCalledWith(renderError);
});

it.each([
  ['discards', true, undefined],
  ['keeps', false, 'stored'],
])('%s cached responses on a restart when isOnline is %s', (_, isOnline, expectedData) => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['/bookings'], 'stored');
  onlineManager.setOnline(isOnline);
  renderCrash(queryClient);

  fireEvent.press(screen.getByRole('button', { name: 'Open again' }));

  expect(queryClient.getQueryData(['/bookings'])).toBe(expectedData);
});

it("explains a crash in the user's language", () => {
  applyLanguage('am');

  renderCrash();

  expect(screen.getByText('ችግር ተፈጥሯል')).toBeOnTheScreen();
});
