import { useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Upload, UploadPurpose } from '../services/api';
import type { LocalFile } from '../services/platform/types';
import { createRandomId } from '../utils/randomId';

export interface Attachment {
  id: string;
  /** Absent for a file that was uploaded earlier. */
  file?: LocalFile;
  /** Present once the upload has finished. */
  url?: string;
  progress: number;
  error?: unknown;
}

export interface Attachments {
  items: Attachment[];
  /** The URLs of the finished uploads. */
  urls: string[];
  /** True while an upload runs or has failed. Submitting then would lose that file. */
  isIncomplete: boolean;
  add(file: LocalFile): void;
  retry(attachment: Attachment): void;
  remove(id: string): void;
  clear(): void;
}

/** Uploads each file as soon as it is added, with progress and retry. */
export function useAttachments(purpose: UploadPurpose, initialUrls: string[] = []): Attachments {
  const { fileTransfer } = useRuntime();
  const [items, setItems] = useState<Attachment[]>(() =>
    initialUrls.map(url => ({ id: url, url, progress: 1 })),
  );

  function startUpload(id: string, file: LocalFile): void {
    const updateAttachment = (change: Partial<Attachment>): void =>
      setItems(current => current.map(item => (item.id === id ? { ...item, ...change } : item)));
    updateAttachment({ progress: 0, error: undefined });
    fileTransfer
      .upload<Upload>(
        '/uploads',
        { file, fields: { purpose }, onProgress: progress => updateAttachment({ progress }) },
        { idempotencyKey: id },
      )
      .then(
        ({ url }) => updateAttachment({ url }),
        error => updateAttachment({ error }),
      );
  }

  return {
    items,
    urls: items.flatMap(item => item.url ?? []),
    isIncomplete: items.some(item => !item.url),
    add(file) {
      const id = createRandomId();
      setItems(current => [...current, { id, file, progress: 0 }]);
      startUpload(id, file);
    },
    retry: ({ id, file }) => file && startUpload(id, file),
    remove: id => setItems(current => current.filter(item => item.id !== id)),
    clear: () => setItems([]),
  };
}
