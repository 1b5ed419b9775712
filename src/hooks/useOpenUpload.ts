import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Upload } from '../services/api';

const ID_PREFIX_LENGTH = 6;

/** Downloads upload and shows it in another app, or says why that failed. */
export function useOpenUpload(upload: Upload): { isOpening: boolean; openUpload(): void } {
  const { t } = useTranslation();
  const { fileTransfer, services } = useRuntime();
  const { showError, showToast } = useAlerts();
  // A lab can send every patient's result under one name, and all downloads share a directory.
  const fileName = `${upload.id.slice(0, ID_PREFIX_LENGTH)}-${upload.fileName}`;
  const { mutate, isPending } = useMutation({
    mutationFn: () => fileTransfer.download(upload.url, fileName),
    onSuccess: file => {
      services.files.open(file).catch(() => showToast(t('message.noPdfApp'), 'error'));
    },
    onError: showError,
  });
  return { isOpening: isPending, openUpload: () => mutate() };
}
