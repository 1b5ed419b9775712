import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../services/api';
import { Button } from '../common';
import { QuoteSheet } from './QuoteSheet';

interface QuoteButtonProps {
  booking: Booking;
  flex: number;
  isCompact?: boolean;
}

/** Opens the agency's form for a first or a revised quote. */
export function QuoteButton({ booking, ...button }: QuoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRevision = booking.tourism?.quote !== undefined;
  const label = t(isRevision ? 'tourism.quote.revise' : 'tourism.quote.send');
  return (
    <>
      <Button
        {...button}
        variant={isRevision ? 'outline' : 'primary'}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <QuoteSheet title={label} booking={booking} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
