import { render, screen } from '@testing-library/react-native';
import { applyLanguage } from '../../translations';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function FailingComponent() {
  throw renderError;
}

function renderCrash() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingComponent />
    </ErrorBoundary>,
  );
  return crashReporter;
}

it('reports a render error', () => {
  expect(renderCrash().reportError).toHaveBeenCalledWith(renderError);
});

it("explains a crash in the user's language", () => {
  applyLanguage('am');

  renderCrash();

  expect(screen.getByText('ችግር ተፈጥሯል')).toBeOnTheScreen();
});
