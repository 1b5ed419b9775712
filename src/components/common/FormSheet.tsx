import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  /** "Save" by default. */
  submitLabel?: string;
  hasUnsavedChanges: boolean;
  mutation: { error: unknown; isPending: boolean };
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/**
 * A sheet of fields that ends with its write's error and its submit button.
 * The button scrolls with the fields: pinned above the keyboard of a 568 dp screen, it would leave room for one field.
 */
export function FormSheet({
  submitLabel,
  mutation,
  onSubmit,
  children,
  ...sheet
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      <ErrorNotice error={mutation.error} onRetry={onSubmit} />
      <Button
        label={submitLabel ?? t('common.save')}
        isBusy={mutation.isPending}
        onPress={onSubmit}
      />
    </Sheet>
  );
}
