import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the booking's detail, or goes back to it if it is already in the stack. */
export function useOpenBookingDetail(bookingId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('BookingDetail', { bookingId }, { pop: true });
}
