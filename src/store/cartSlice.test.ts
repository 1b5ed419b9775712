import { buildCart } from '../../dev/fake-api/fixtures/catalog';
import { signedOut } from './authSlice';
import { cartLineRemoved, cartRepriced, cartSlice } from './cartSlice';

const emptyCart = { seller: null, lines: [] };

it('empties on sign-out', () => {
  expect(cartSlice.reducer(buildCart(), signedOut())).toEqual(emptyCart);
});

it('drops the seller with the last line', () => {
  expect(cartSlice.reducer(buildCart(), cartLineRemoved('amoxicillin'))).toEqual(emptyCart);
});

it('takes the price but not the quantity of an earlier preview', () => {
  const cart = buildCart();

  const { lines } = cartSlice.reducer(
    cart,
    cartRepriced([{ ...cart.lines[0], qty: 1, unitPrice: '120' }]),
  );

  expect(lines).toMatchObject([{ qty: 2, unitPrice: '120' }]);
});
