import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../src/components/common';
import type { DateTimePickerProps } from '../../src/services/platform/types';

const inputStyle = { padding: 12, fontSize: 18 };

export function BrowserDateTimePicker({
  isOpen,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  if (!isOpen) {
    return null;
  }
  return (
    <Sheet title={t('common.choose')} onClose={onCancel}>
      <input
        ref={input}
        required
        aria-label={`${mode} picker`}
        type={mode}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={inputStyle}
      />
      <Button
        label={t('common.done')}
        onPress={() => input.current?.reportValidity() && onConfirm(input.current.value)}
      />
    </Sheet>
  );
}
