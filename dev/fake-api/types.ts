import type { FakeState } from './state';

export interface FakeRequest<Body = unknown> {
  /** The matched pattern, such as `GET /bookings/{id}`. */
  route: string;
  /** The value of the pattern's `{id}`. */
  id: string;
  query: Record<string, string | number | boolean | undefined>;
  headers: Record<string, unknown>;
  body: Body;
}

/** Returns the response body, or throws an ApiError. Each handler names its own Body type. */
export type FakeHandler = (request: FakeRequest<never>, state: FakeState) => unknown;

/** Handlers by chi-style pattern. They store what they are sent and hold no business rule. */
export type FakeRoutes = Record<string, FakeHandler>;
