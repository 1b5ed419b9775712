import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useBookingText } from '../../hooks/useBookingText';
import type { Booking } from '../../services/api';
import { CategoryTile, IconTile, Row, TaggedTitle } from '../common';
import { StatusTag } from './StatusTag';

const TILE_SIZE = 48;

interface BookingHeadingProps {
  booking: Booking;
  /** Replaces the status tag. */
  tag?: ReactNode;
  /** Shows the whole subject instead of its first two lines. */
  isExpanded?: boolean;
}

/** The other party of a booking, its subject and its status. */
export function BookingHeading({ booking, tag, isExpanded }: BookingHeadingProps): ReactElement {
  const { title, subject } = useBookingText(booking);
  const { viewer, provider } = booking;
  return (
    <Row>
      {viewer === 'provider' ? (
        <IconTile icon={UserRound} size={TILE_SIZE} />
      ) : (
        <CategoryTile
          category={provider?.category ?? 'ambulance'}
          photoUrl={provider?.photoUrl}
          size={TILE_SIZE}
        />
      )}
      <TaggedTitle title={title} subtitle={subject} subtitleLineLimit={isExpanded ? undefined : 2}>
        {tag ?? <StatusTag booking={booking} />}
      </TaggedTitle>
    </Row>
  );
}
