import { signedOut } from './authSlice';
import { bookingKeysSlice } from './bookingKeysSlice';

it('empties on sign-out', () => {
  expect(bookingKeysSlice.reducer({ ambulance: 'key' }, signedOut())).toEqual({});
});
