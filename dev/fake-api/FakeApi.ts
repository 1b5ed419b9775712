import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';
import { ApiError } from '../../src/services/api/ApiError';
import type { FileService } from '../../src/services/platform/types';
import { sampleDocumentUri } from '../stand-ins/sampleDocument';
import { fakeRoutes } from './routes';
import { createFakeState } from './state';
import type { FakeRequest, FakeRoutes } from './types';

/** `loading` never answers, `error` answers 500, and `offline` fails without a response. */
export type NetworkMode = 'online' | 'loading' | 'error' | 'offline';

/** An in-memory server with the API's routes, which the app reaches through its HTTP adapter and file service. */
export class FakeApi {
  readonly state = createFakeState();
  /** Assign to a route to replace its handler. */
  readonly routes: FakeRoutes = { ...fakeRoutes };
  networkMode: NetworkMode = 'online';
  private readonly requests: FakeRequest[] = [];

  /** Without route, it returns every request. */
  listRequests(route?: string): FakeRequest[] {
    return this.requests.filter(request => !route || request.route === route);
  }

  /** Makes the next request to route fail. */
  failOnce(route: string, status: number, code: string, details?: Record<string, unknown>): void {
    const handler = this.routes[route];
    this.routes[route] = () => {
      this.routes[route] = handler;
      throw new ApiError(status, code, `${route} failed with ${code}`, details);
    };
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const { status, body } = await this.handle(`${config.method?.toUpperCase()} ${config.url}`, {
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    });
    const response: AxiosResponse = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  readonly transfers: Pick<FileService, 'upload' | 'download'> = {
    upload: ({ url, headers, file, fields }) =>
      this.handle(`POST ${url}`, { query: {}, headers, body: { ...fields, file } }),
    download: async ({ url, headers, fileName }) => {
      const { status } = await this.handle(`GET ${url}`, { query: {}, headers, body: undefined });
      return {
        status,
        file: { uri: sampleDocumentUri, name: fileName, contentType: 'image/jpeg' },
      };
    },
  };

  private async handle(
    target: string,
    content: Omit<FakeRequest, 'route' | 'id'>,
  ): Promise<{ status: number; body: string }> {
    if (this.networkMode === 'offline') {
      throw new AxiosError('Network Error');
    }
    if (this.networkMode === 'loading') {
      return new Promise(() => {});
    }
    if (this.networkMode === 'error') {
      return { status: 500, body: '' };
    }
    try {
      const request = { ...content, ...this.matchRoute(target) };
      this.requests.push(request);
      const result = await this.routes[request.route](request as FakeRequest<never>, this.state);
      return result === undefined
        ? { status: 204, body: '' }
        : { status: 200, body: JSON.stringify(result) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        console.error(error);
        throw error;
      }
      const { status, code, message, details } = error;
      return { status, body: JSON.stringify({ code, message, details }) };
    }
  }

  /** As in chi, a literal segment wins over `{id}`. */
  private matchRoute(target: string): Pick<FakeRequest, 'route' | 'id'> {
    if (target in this.routes) {
      return { route: target, id: '' };
    }
    for (const route of Object.keys(this.routes)) {
      const match = new RegExp(`^${route.replace('{id}', '([^/]+)')}$`).exec(target);
      if (match) {
        return { route, id: match[1] };
      }
    }
    throw new Error(`the fake API has no handler for ${target}`);
  }
}
