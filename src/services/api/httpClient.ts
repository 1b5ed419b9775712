import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { PlatformServices } from '../platform/types';
import { ApiError } from './ApiError';
import type { TokenManager } from './TokenManager';

const REQUEST_TIMEOUT_MS = 10_000;

const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });
let tokenManager: TokenManager;

export interface RequestOptions {
  idempotencyKey?: string;
}

/** Points the generated client at the server. Call it before the first request. */
export function configureHttpClient(services: PlatformServices, tokens: TokenManager): void {
  client.defaults.baseURL = services.config.apiUrl;
  client.defaults.adapter = services.httpAdapter;
  tokenManager = tokens;
}

/** Sends each request of the generated client. It rejects only with ApiError. */
export const sendRequest = <Result>(
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Result> => {
  const sendAttempt = async (authorization: Record<string, string>): Promise<Result> => {
    const headers = {
      ...config.headers,
      ...authorization,
      'Idempotency-Key': options?.idempotencyKey,
    };
    try {
      return (await client.request<Result>({ ...config, headers })).data;
    } catch (error) {
      throw isAxiosError(error) && error.response
        ? ApiError.fromResponse(error.response.status, error.response.data)
        : ApiError.fromNetworkFailure();
    }
  };
  // The refresh request itself must not wait for a refresh.
  return config.url?.startsWith('/auth/') ? sendAttempt({}) : tokenManager.authorize(sendAttempt);
};

/** The error type of the generated hooks; orval passes the response body's type. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<_Body> = ApiError;
