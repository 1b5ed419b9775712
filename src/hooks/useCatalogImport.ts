import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { useRuntime } from '../contexts/RuntimeContext';
import type { ColumnMapping, ImportResult } from '../services/api';
import type { LocalFile } from '../services/platform/types';
import { useInvalidatePaths } from './useInvalidatePaths';
import { CATALOG_PATHS } from './useOwnCatalog';

export interface ImportProgress {
  step: 'columns' | 'preview' | 'result';
  file: LocalFile;
  mapping: ColumnMapping;
  /** The server's last answer for file. */
  result: ImportResult;
}

type ImportRequest = Pick<ImportProgress, 'step' | 'file'> & { mapping?: ColumnMapping };

export interface CatalogImport {
  /** Null until the server has read a file. */
  progress: ImportProgress | null;
  isBusy: boolean;
  error: unknown;
  pickFile(): Promise<void>;
  changeMapping(mapping: ColumnMapping): void;
  /** From the columns it requests the preview, and from the preview it applies the file. */
  goToNextStep(): void;
  goToPreviousStep(): void;
  retryRequest(): void;
}

/** Each step sends the file again, so the server keeps no state between them. */
export function useCatalogImport(): CatalogImport {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const { fileTransfer, services } = useRuntime();
  const invalidatePaths = useInvalidatePaths();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const request = useMutation({
    mutationFn: ({ step, file, mapping }: ImportRequest) =>
      fileTransfer.upload<ImportResult>('/me/provider/catalog/import', {
        file,
        fields: {
          dryRun: String(step !== 'result'),
          ...(mapping && { columnMapping: JSON.stringify(mapping) }),
        },
      }),
    onSuccess(result, { step, file }) {
      setProgress({ step, file, mapping: result.columnMapping, result });
      if (result.isApplied) {
        void invalidatePaths(CATALOG_PATHS);
      }
    },
  });

  return {
    progress,
    isBusy: request.isPending,
    error: request.error,
    async pickFile() {
      const file = await services.pickers
        .pickDocument('spreadsheet')
        .catch(() => showToast(t('photo.pickFailed'), 'error'));
      if (file) {
        request.mutate({ step: 'columns', file });
      }
    },
    changeMapping: mapping => setProgress(current => current && { ...current, mapping }),
    goToNextStep: () =>
      progress &&
      request.mutate({ ...progress, step: progress.step === 'columns' ? 'preview' : 'result' }),
    goToPreviousStep() {
      if (!request.isPending) {
        request.reset();
        setProgress(progress?.step === 'preview' ? { ...progress, step: 'columns' } : null);
      }
    },
    // The user can change the mapping between a failure and its retry.
    retryRequest: () =>
      request.variables && request.mutate({ ...request.variables, mapping: progress?.mapping }),
  };
}
