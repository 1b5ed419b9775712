import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildUser } from '../../dev/fake-api/fixtures/users';
import { pressButton, renderApp } from '../../test/renderApp';

function renderComposer() {
  return renderApp({
    user: buildUser('client'),
    route: ['Messages', { bookingId: 'appointment' }],
  });
}

async function attachPdf() {
  await pressButton('Attach a photo or PDF');
  await pressButton('Choose a PDF');
}

it('shows the file name of an attached PDF', async () => {
  await renderComposer();

  await attachPdf();

  expect(await screen.findByText('result.pdf')).toBeOnTheScreen();
});

it('announces a failed upload', async () => {
  const { services } = await renderComposer();
  jest.spyOn(services.files, 'upload').mockRejectedValueOnce(new Error('timeout'));

  await attachPdf();

  await screen.findByRole('button', { name: 'Retry' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'No connection; try again',
  );
});

it('retries a failed upload with the same Idempotency-Key', async () => {
  const { services } = await renderComposer();
  const upload = jest.spyOn(services.files, 'upload').mockRejectedValueOnce(new Error('timeout'));
  await attachPdf();

  await pressButton('Retry');

  const actualKeys = upload.mock.calls.map(([request]) => request.headers['Idempotency-Key']);
  expect(actualKeys).toEqual([expect.any(String), actualKeys[0]]);
});
