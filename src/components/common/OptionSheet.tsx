import type { ReactElement } from 'react';
import { OptionRow } from './OptionRow';
import type { ChoiceProps } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  onClose(): void;
}

/** A sheet of exclusive options that closes on a choice. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
