import type { ReactElement } from 'react';
import { AppText, Band } from '../common';

/** A band with one prominent value, such as a total. */
export function ValueBand({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Band accessible $spread $wrap $gap={4}>
      <AppText>{label}</AppText>
      <AppText preset="heading" color="primary">
        {value}
      </AppText>
    </Band>
  );
}
