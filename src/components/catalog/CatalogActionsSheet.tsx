import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { ApiError } from '../../services/api';
import { colors } from '../../styles/theme';
import { getToday } from '../../utils/calendar';
import { ErrorNotice, MenuRow, Notice, Sheet } from '../common';

interface CatalogActionsSheetProps {
  onImport(): void;
  onSelect(): void;
  onClose(): void;
}

export function CatalogActionsSheet({
  onImport,
  onSelect,
  onClose,
}: CatalogActionsSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={t('catalog.actions')} onClose={onClose}>
      <MenuRow
        icon={FileUp}
        title={t('catalog.import.title')}
        subtitle={t('catalog.import.subtitle')}
        onPress={() => closeAndRun(onImport)}
      />
      <ExportRow onExported={onClose} />
      <MenuRow
        icon={ListChecks}
        title={t('catalog.selection.start')}
        subtitle={t('catalog.selection.startHint')}
        onPress={() => closeAndRun(onSelect)}
      />
    </Sheet>
  );
}

function ExportRow({ onExported }: { onExported(): void }): ReactElement {
  const { t } = useTranslation();
  const { fileTransfer, services } = useRuntime();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const fileName = `wanza-catalog-${getToday()}.xlsx`;
      await services.files.open(
        await fileTransfer.download('/me/provider/catalog/export', fileName),
      );
    },
    onSuccess: () => onExported(),
  });
  return (
    <>
      <MenuRow
        icon={FileDown}
        title={t('catalog.export.title')}
        subtitle={t('catalog.export.subtitle')}
        trailing={
          isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        }
        onPress={() => isPending || mutate()}
      />
      {error instanceof ApiError ? (
        <ErrorNotice error={error} onRetry={mutate} />
      ) : (
        error && <Notice tone="failed" message={t('catalog.export.openFailed')} />
      )}
    </>
  );
}
