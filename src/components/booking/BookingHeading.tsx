import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookingText } from '../../hooks/useBookingText';
import type { Booking } from '../../services/api';
import { AppText, CategoryTile, IconTile, Row } from '../common';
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
      <Row $fill $wrap $gap={4}>
        <View style={styles.titles}>
          <AppText preset="heading">{title}</AppText>
          <AppText color="textSecondary" numberOfLines={isExpanded ? undefined : 2}>
            {subject}
          </AppText>
        </View>
        {tag ?? <StatusTag booking={booking} />}
      </Row>
    </Row>
  );
}

// With less room than flexBasis, the tag moves under the titles.
const styles = StyleSheet.create({ titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
