import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Upload, UploadPurpose } from '../../services/api';
import { createRandomId } from '../../utils/randomId';
import type { Photo } from '../photo/Photo';

interface PhotoUpload {
  /** Of the running upload, from 0 to 1. */
  progress: number;
  /** Resolves with the photo's URL. A retry does not upload a file again that has already arrived. */
  uploadPhoto(photo: Photo, purpose: UploadPurpose): Promise<string>;
}

export function usePhotoUpload(): PhotoUpload {
  const { fileTransfer } = useRuntime();
  const [progress, setProgress] = useState(0);
  const [attempts] = useState(() => new Map<string, { idempotencyKey: string; upload?: Upload }>());

  async function uploadPhoto(photo: Photo, purpose: UploadPurpose): Promise<string> {
    if ('url' in photo) {
      return photo.url;
    }
    const key = `${purpose} ${photo.file.uri}`;
    const attempt = attempts.get(key) ?? { idempotencyKey: createRandomId() };
    attempts.set(key, attempt);
    attempt.upload ??= await fileTransfer.upload<Upload>(
      '/uploads',
      { file: photo.file, fields: { purpose }, onProgress: setProgress },
      { idempotencyKey: attempt.idempotencyKey },
    );
    return attempt.upload.url;
  }

  return { progress, uploadPhoto };
}
