import type { LocalFile, PlatformServices, UploadRequest } from '../platform/types';
import { ApiError } from './ApiError';
import type { RequestOptions } from './httpClient';
import type { TokenManager } from './TokenManager';

type UploadForm = Omit<UploadRequest, 'url' | 'headers'>;

/** Authorized uploads and downloads, which stream through the platform and not through axios. */
export interface FileTransfer {
  upload<Result>(path: string, form: UploadForm, options?: RequestOptions): Promise<Result>;
  download(path: string, fileName: string): Promise<LocalFile>;
}

const downloadErrorCodes: Record<number, string> = { 401: 'unauthenticated', 404: 'not_found' };

function throwNetworkFailure(): never {
  throw ApiError.fromNetworkFailure();
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createFileTransfer(
  { config, files }: PlatformServices,
  tokens: TokenManager,
): FileTransfer {
  return {
    upload: <Result>(path: string, form: UploadForm, { idempotencyKey }: RequestOptions = {}) =>
      tokens.authorize(async authorization => {
        if (!(await files.exists(form.file))) {
          throw ApiError.fromMissingFile();
        }
        const headers = {
          ...authorization,
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        };
        const request = { ...form, url: config.apiUrl + path, headers };
        const { status, body } = await files.upload(request).catch(throwNetworkFailure);
        const result = parseJson(body);
        if (status >= 300 || result === undefined) {
          throw ApiError.fromResponse(status, result);
        }
        return result as Result;
      }),
    download: (path, fileName) =>
      tokens.authorize(async headers => {
        const request = { url: config.apiUrl + path, headers, fileName };
        const { status, file } = await files.download(request).catch(throwNetworkFailure);
        if (status >= 300) {
          const code = downloadErrorCodes[status] ?? 'internal';
          throw new ApiError(status, code, `download failed with status ${status}`);
        }
        return file;
      }),
  };
}
