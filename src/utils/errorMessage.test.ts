import { ApiError } from '../services/api/ApiError';
import { getErrorMessage } from './errorMessage';

it('translates a known code', () => {
  expect(getErrorMessage(ApiError.fromNetworkFailure())).toBe('No connection; try again');
});

it("shows the server's message for an unknown code", () => {
  const error = ApiError.fromResponse(400, {
    code: 'unknown_code',
    message: 'qty must be positive',
  });

  expect(getErrorMessage(error)).toBe('qty must be positive');
});

it("does not show a proxy's error page", () => {
  const error = ApiError.fromResponse(502, '<html>Bad Gateway</html>');

  expect(getErrorMessage(error)).toBe('Something went wrong on our side; try again');
});
