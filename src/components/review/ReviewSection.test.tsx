import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildReview } from '../../../dev/fake-api/fixtures/reviews';
import { openCompletedBooking } from '../../../dev/scenarios/review';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

async function openReviewSheet() {
  const app = await renderApp(openCompletedBooking({ allowedActions: ['review'] }));
  await pressButton('Review');
  return app;
}

const renderReviewedBooking = () =>
  renderApp(openCompletedBooking({ review: buildReview({ bookingId: 'appointment' }) }));

it('replaces the Review button with the sent review', async () => {
  await openReviewSheet();

  await pressByRole('radio', '4 stars');
  await fillField('Comment', 'On time');
  await pressButton('Send review');

  expect(await screen.findByText('On time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

it('shows the sent review when the refetch fails', async () => {
  const { api } = await openReviewSheet();
  await pressByRole('radio', '4 stars');
  api.failOnce('GET /bookings/{id}', 500, 'internal');

  await pressButton('Send review');

  expect(await screen.findByRole('img', { name: '4 stars' })).toBeOnTheScreen();
});

it('asks for stars before sending', async () => {
  await openReviewSheet();

  await pressButton('Send review');

  expect(await screen.findByRole('alert')).toHaveTextContent('Tap a star to rate');
});

it('announces the missing stars', async () => {
  await openReviewSheet();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Send review');

  expect(announce).toHaveBeenCalledWith('Tap a star to rate');
});

it('counts the characters of the comment', async () => {
  await openReviewSheet();

  await fillField('Comment', 'On time');

  expect(screen.getByText('7 / 500')).toBeOnTheScreen();
});

it('names the limit of a longer comment', async () => {
  await openReviewSheet();

  await fillField('Comment', 'a'.repeat(501));
  await pressButton('Send review');

  expect(await screen.findByText('Use at most 500 characters')).toBeOnTheScreen();
});

it('shows the edited stars', async () => {
  await renderReviewedBooking();

  await pressButton('Edit: Your review');
  await pressByRole('radio', '2 stars');
  await pressButton('Save');

  expect(await screen.findByRole('img', { name: '2 stars' })).toBeOnTheScreen();
});

it('offers the Review button again after a deletion', async () => {
  await renderReviewedBooking();

  await pressButton('Delete: Your review');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

it('removes a deleted review when the refetch fails', async () => {
  const { api } = await renderReviewedBooking();
  await pressButton('Delete: Your review');
  api.failOnce('GET /bookings/{id}', 500, 'internal');

  await pressButton('Delete');

  await screen.findByText(/Could not update/);
  expect(screen.queryByText('Your review')).toBeNull();
});
