import { act, screen, waitFor } from '@testing-library/react-native';
import { buildRequestFields } from '../../../dev/fake-api/fixtures/bookingRequests';
import { buildAppointment, buildOrder, buildRide } from '../../../dev/fake-api/fixtures/bookings';
import { buildAmbulanceRequest, buildFailedRide } from '../../../dev/fake-api/fixtures/rides';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildQuotedTourism } from '../../../dev/fake-api/fixtures/tourism';
import { renderBookingDetail } from '../../../test/renderBookingDetail';
import { fillField, getCurrentRoute, pressButton, pressByRole } from '../../../test/renderApp';

const STATE_ROUTE = 'PATCH /bookings/{id}/state';

async function pressAndConfirm(label: string) {
  await pressButton(label);
  await pressButton(label);
}

describe('for the client', () => {
  it('shows the slot in Ethiopian time too', async () => {
    await renderBookingDetail(buildAppointment());

    expect(screen.getByText('Tir 6, 4:00 in the morning, Ethiopian time')).toBeOnTheScreen();
  });

  it('shows an ambulance patient’s condition once', async () => {
    await renderBookingDetail(buildAmbulanceRequest());

    expect(screen.getAllByText('Labour, contractions every 4 min')).toHaveLength(1);
  });

  it('shows Emergency call above a failed ambulance’s summary', async () => {
    await renderBookingDetail(
      buildAmbulanceRequest({ ride: buildFailedRide('ambulance'), allowedActions: ['retry_ride'] }),
    );

    const [firstText] = screen.getAllByText(/^(Emergency call|When)$/);

    expect(firstText).toHaveTextContent('Emergency call');
  });

  it('shows the reason for a rejection in the summary', async () => {
    const booking = buildOrder({ state: 'rejected', allowedActions: [] });
    booking.timeline.push({
      state: 'rejected',
      actor: 'provider',
      reason: 'Out of stock',
      createdAt: booking.updatedAt,
    });

    await renderBookingDetail(booking);

    expect(screen.getByText('Reason: Out of stock')).toBeOnTheScreen();
  });

  it('shows when an unanswered request expires', async () => {
    await renderBookingDetail(
      buildOrder({ ...buildRequestFields('client'), expiresAt: getInstantOnDay(1, '09:15') }),
    );

    expect(screen.getByText('Tomorrow · 09:15')).toBeOnTheScreen();
  });

  it('says how to collect a ready order', async () => {
    await renderBookingDetail(buildOrder({ state: 'in_progress', fulfilment: 'pickup' }));

    expect(screen.getByText(/Give W-\u20603HD9XP when you collect it/)).toBeOnTheScreen();
  });

  it('lists the confirmation of a quote as a remaining step', async () => {
    await renderBookingDetail(buildQuotedTourism());

    expect(screen.getByLabelText('Not yet: Quote confirmed')).toBeOnTheScreen();
  });

  it.each([
    ['Book again', buildAppointment],
    ['Order again', buildOrder],
  ])('does not offer %s with a deleted provider', async (label, buildBooking) => {
    const provider = { ...buildBooking().provider, name: '', phone: '' };

    await renderBookingDetail(buildBooking({ state: 'completed', provider }));

    expect(screen.queryByText(label)).not.toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    await renderBookingDetail(buildAppointment());

    await pressAndConfirm('Cancel booking');

    expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is declined', async () => {
    const { api } = await renderBookingDetail(buildAppointment());

    await pressButton('Cancel booking');
    await pressButton('Keep it');

    expect(api.listRequests(STATE_ROUTE)).toEqual([]);
  });

  it('warns that cancelling also cancels the ride', async () => {
    await renderBookingDetail(
      buildAppointment({ ride: buildRide({ purpose: 'outbound', state: 'assigned' }) }),
    );

    await pressButton('Cancel booking');

    expect(screen.getByText(/Its ride will be cancelled too/)).toBeOnTheScreen();
  });

  it('disables Cancel when the deadline passes with the screen open', async () => {
    const { api } = await renderBookingDetail(buildAppointment());

    api.state.bookings[0].allowedActions = ['message'];
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled(),
    );
  });

  it('offers the provider’s phone after the deadline', async () => {
    const { services } = await renderBookingDetail(buildAppointment({ allowedActions: [] }));

    await pressButton('Call 011 661 2345');

    expect(services.externalApps.callPhone).toHaveBeenCalledWith('+251116612345');
  });

  it('refuses to cancel offline', async () => {
    const { setNetworkMode } = await renderBookingDetail(buildAppointment());
    await setNetworkMode('offline');

    await pressAndConfirm('Cancel booking');

    expect(await screen.findByText('No connection; try again')).toBeOnTheScreen();
  });

  it('saves edited notes', async () => {
    await renderBookingDetail(buildAppointment(buildRequestFields('client')));

    await pressButton('Edit');
    await fillField('Notes', 'Fever since Thursday');
    await pressButton('Save');

    expect(await screen.findByText('Fever since Thursday')).toBeOnTheScreen();
  });

  it('labels a trip’s attachments as its request form does', async () => {
    await renderBookingDetail(buildQuotedTourism(buildRequestFields('client')));

    await pressButton('Edit');

    expect(screen.getByText('Medical reports (optional)')).toBeOnTheScreen();
  });

  it('keeps typed notes when the provider accepts meanwhile', async () => {
    const { api, emitter } = await renderBookingDetail(
      buildAppointment(buildRequestFields('client')),
    );
    await pressButton('Edit');
    await fillField('Notes', 'Fever since Thursday');

    api.state.bookings = [buildAppointment()];
    await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'accepted' });
    await screen.findByText('Get a ride', { includeHiddenElements: true });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fever since Thursday');
  });

  it('removes a finished booking and leaves its detail', async () => {
    const { api } = await renderBookingDetail(
      buildAppointment({ state: 'completed', allowedActions: ['remove'] }),
    );

    await pressButton('Remove from my list');
    await pressButton('Remove');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
    expect(api.state.bookings).toEqual([]);
  });

  it('shares tomorrow’s slot by its date', async () => {
    const { services } = await renderBookingDetail(
      buildAppointment({ slotStart: getInstantOnDay(1, '10:00') }),
    );

    await pressButton('Share');

    expect(services.externalApps.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Dr. Selam Bekele\nPediatric visit\nTue, 12 Jan · 10:00'),
    );
  });

  it('opens the ride form from Get a ride', async () => {
    await renderBookingDetail(buildAppointment());

    await pressButton('Get a ride');

    expect(getCurrentRoute()).toMatchObject({
      name: 'RequestRide',
      params: { bookingId: 'appointment', purpose: 'outbound' },
    });
  });

  it('opens the return ride’s form from Get a ride back', async () => {
    await renderBookingDetail(
      buildAppointment({ state: 'completed', allowedActions: ['request_return_ride'] }),
    );

    await pressButton('Get a ride back');

    expect(getCurrentRoute()).toMatchObject({ name: 'RequestRide', params: { purpose: 'return' } });
  });

  it('opens the provider’s page from its name', async () => {
    await renderBookingDetail(buildAppointment());

    await pressByRole('link', /Dr. Selam Bekele/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ProviderDetail',
      params: { providerId: 'doctor' },
    });
  });

  it('books the same service again', async () => {
    await renderBookingDetail(buildAppointment({ state: 'completed', allowedActions: [] }));

    await pressButton('Book again');

    expect(getCurrentRoute()).toMatchObject({
      name: 'BookAppointment',
      params: { providerId: 'doctor', serviceId: 'visit' },
    });
  });
});

describe('for the provider', () => {
  it('shows only the allowed transitions', async () => {
    await renderBookingDetail(buildAppointment({ viewer: 'provider', allowedActions: ['start'] }));

    expect(screen.getByRole('button', { name: 'Start visit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /No-show|Complete|Cancel|Accept/ })).toBeNull();
  });

  it('shows the patient’s sex', async () => {
    await renderBookingDetail(buildAppointment({ viewer: 'provider' }));

    expect(screen.getByText('Male')).toBeOnTheScreen();
  });

  it('hides a booking that has passed to another provider', async () => {
    const { api, emitter } = await renderBookingDetail(buildAppointment({ viewer: 'provider' }));

    api.state.bookings = [];
    await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'requested' });

    await waitFor(() => expect(screen.queryAllByText('Naol, 6 years').length).toBe(0));
  });

  it('marks a pickup order as ready in one press', async () => {
    const { api } = await renderBookingDetail(
      buildOrder({ viewer: 'provider', fulfilment: 'pickup', allowedActions: ['start'] }),
    );

    await pressButton('Ready for pickup');

    expect(api.state.bookings[0].state).toBe('in_progress');
  });

  it('warns that its own delivery cancels the ride', async () => {
    await renderBookingDetail(
      buildOrder({
        viewer: 'provider',
        ride: buildRide({ state: 'assigned' }),
        allowedActions: ['start'],
      }),
    );

    await pressButton('Deliver it ourselves');

    expect(screen.getByText('The Wanza ride for this order will be cancelled.')).toBeOnTheScreen();
  });

  it.each([
    ['the client’s own', '+251911234567', '091 123 4567'],
    ['another', '+251922000111', '092 200 0111'],
  ])('shows %s contact phone of an ambulance once', async (_, contactPhone, expectedText) => {
    const booking = buildAmbulanceRequest({ viewer: 'provider' });
    booking.ambulance.contactPhone = contactPhone;

    await renderBookingDetail(booking);

    expect(screen.getAllByText(expectedText)).toHaveLength(1);
  });

  it('asks before starting a visit of a later day', async () => {
    await renderBookingDetail(buildAppointment({ viewer: 'provider', allowedActions: ['start'] }));

    await pressButton('Start visit');

    expect(screen.getByText('It is booked for Thu, 14 Jan · 10:00.')).toBeOnTheScreen();
  });

  it('marks a no-show after a confirmation', async () => {
    const { api } = await renderBookingDetail(
      buildAppointment({ viewer: 'provider', allowedActions: ['no_show'] }),
    );

    await pressAndConfirm('No-show');

    expect(api.state.bookings[0].state).toBe('no_show');
  });

  it('puts the reason for a cancellation in the timeline', async () => {
    await renderBookingDetail(buildAppointment({ viewer: 'provider', allowedActions: ['cancel'] }));

    await pressButton('Cancel booking');
    await fillField('Reason', 'The doctor is ill');
    await pressButton('Cancel booking');

    expect(await screen.findByText('The doctor is ill')).toBeOnTheScreen();
  });
});
