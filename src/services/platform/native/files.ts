import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { FileService } from '../types';
import {
  clearCache,
  convertPathToUri,
  convertUriToPath,
  deleteIfPresent,
  prepareCachePath,
  prepareUniqueCachePath,
  sanitizeFileName,
} from './fileCache';

/** Upload progress ends when the socket's buffer has the last byte, long before a 2G link has sent it. */
const STALL_TIMEOUT_MS = 60_000;

/** Cancels transfer when no byte moves for STALL_TIMEOUT_MS. The library sets no read timeout on an Android download. */
async function awaitTransfer(
  transfer: StatefulPromise<FetchBlobResponse>,
  onUploadProgress?: (fraction: number) => void,
): Promise<FetchBlobResponse> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => transfer.cancel(), STALL_TIMEOUT_MS);
  }
  restartTimer();
  transfer.progress(restartTimer);
  transfer.uploadProgress((sentBytes, totalBytes) => {
    restartTimer();
    onUploadProgress?.(sentBytes / totalBytes);
  });
  try {
    return await transfer;
  } finally {
    clearTimeout(timer);
  }
}

function getContentType(headers: Record<string, string>): string {
  const header = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type');
  return header?.[1].split(';')[0] ?? 'application/octet-stream';
}

export const files: FileService = {
  exists: ({ uri }) => BlobUtil.fs.exists(convertUriToPath(uri)),

  async upload({ url, headers, file, fields, onProgress }) {
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        filename: sanitizeFileName(file.name),
        type: file.contentType,
        data: BlobUtil.wrap(convertUriToPath(file.uri)),
      },
    ];
    const response = await awaitTransfer(
      BlobUtil.fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, parts),
      onProgress,
    );
    return { status: response.info().status, body: await response.text() };
  },

  async download({ url, headers, fileName }) {
    const path = await prepareCachePath(fileName);
    // Only a complete, successful response replaces the file at path.
    const partialPath = await prepareUniqueCachePath('download.part');
    try {
      const transfer = BlobUtil.config({ path: partialPath }).fetch('GET', url, headers);
      const response = (await awaitTransfer(transfer)).info();
      if (response.status < 300) {
        await deleteIfPresent(path);
        await BlobUtil.fs.mv(partialPath, path);
      }
      const contentType = getContentType(response.headers);
      return {
        status: response.status,
        file: { uri: convertPathToUri(path), name: fileName, contentType },
      };
    } finally {
      await deleteIfPresent(partialPath);
    }
  },

  async open({ uri, contentType }) {
    const path = convertUriToPath(uri);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.openDocument(path);
    } else {
      await BlobUtil.android.actionViewIntent(path, contentType);
    }
  },

  clearCache,
};
