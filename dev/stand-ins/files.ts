import axios from 'axios';
import type { FileService, LocalFile, Pickers } from '../../src/services/platform/types';

export function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, contentType: blob.type };
}

function pickFile(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? toLocalFile(file, file.name) : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickPhoto: () => pickFile('image/jpeg,image/png,image/webp'),
  pickDocument: kind => pickFile(kind === 'pdf' ? '.pdf' : '.csv,.xlsx'),
};

export const browserFiles: FileService = {
  exists: ({ uri }) =>
    fetch(uri).then(
      response => response.ok,
      () => false,
    ),
  async upload({ url, headers, file, fields, onProgress }) {
    const blob = await (await fetch(file.uri)).blob();
    const response = await axios.postForm<string>(
      url,
      { ...fields, file: new File([blob], file.name) },
      {
        headers,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      },
    );
    return { status: response.status, body: response.data };
  },
  async download({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    return { status: response.status, file: toLocalFile(await response.blob(), fileName) };
  },
  open: async file =>
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click(),
  // The browser frees object URLs with the page.
  clearCache: () => Promise.resolve(),
};
