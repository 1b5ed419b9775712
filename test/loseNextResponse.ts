import { ApiError } from '../src/services/api';

/** Stores the next request to route and fails it. A request with its key then gets the stored record. */
export function loseNextResponse(api, route: string) {
  const handler = api.routes[route];
  api.routes[route] = (lostRequest, state) => {
    const stored = handler(lostRequest, state);
    const lostKey = lostRequest.headers['Idempotency-Key'];
    api.routes[route] = request =>
      request.headers['Idempotency-Key'] === lostKey ? stored : handler(request, state);
    throw new ApiError(504, 'internal', 'gateway timeout');
  };
}
