import { screen } from '@testing-library/react-native';
import {
  buildQuote,
  buildQuotedTourism,
  buildTourismDetails,
} from '../../../dev/fake-api/fixtures/tourism';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderBookingDetail } from '../../../test/renderBookingDetail';

async function reviseAmount(text: string) {
  const app = await renderBookingDetail(
    buildQuotedTourism({ viewer: 'provider', allowedActions: ['quote'] }),
  );
  await pressButton('Revise quote');
  await fillField('Total price in ETB', text);
  await pressButton('Send quote');
  return app;
}

it('revises the amount as typed and keeps the other terms', async () => {
  const { details, validUntil } = buildQuote();

  const { api } = await reviseAmount('795,000 Br');

  expect(api.listRequests('PUT /bookings/{id}/quote')[0].body).toEqual({
    amount: '795000.00',
    details,
    validUntil,
  });
});

it('refuses an amount of 0', async () => {
  await reviseAmount('0');

  expect(await screen.findByText('Enter a price above 0')).toBeOnTheScreen();
});

it('refuses an amount that is not a number', async () => {
  await reviseAmount('about 5');

  expect(await screen.findByText(/Enter an amount such as/)).toBeOnTheScreen();
});

it('confirms the revision that the dialog named, not a later one', async () => {
  const { api, emitter } = await renderBookingDetail(buildQuotedTourism());
  await pressButton('Confirm quote');
  api.state.bookings[0].tourism = buildTourismDetails({
    quote: buildQuote({ revision: 2, amount: '990000' }),
  });
  await emitter.emit('booking:updated', { bookingId: 'tourism', state: 'accepted' });
  await screen.findByText('Quote, version 2', { includeHiddenElements: true });

  await pressButton('Confirm');

  expect(api.listRequests('POST /bookings/{id}/quote/confirm')[0].body).toEqual({ revision: 1 });
});

it('tells the client what to do about an expired quote', async () => {
  await renderBookingDetail(buildQuotedTourism({ allowedActions: ['cancel', 'message'] }));

  expect(screen.getByText(/Message the agency for a new one/)).toBeOnTheScreen();
});
