import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildMessage } from '../../../dev/fake-api/fixtures/messaging';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { setForeground } from '../../../test/foreground';
import { fillField, navigateTo, pressButton, renderApp } from '../../../test/renderApp';

const INPUT_LABEL = 'Write a message';
const LIST_ROUTE = 'GET /bookings/{id}/messages';
const SEND_ROUTE = 'POST /bookings/{id}/messages';
const READ_ROUTE = 'POST /bookings/{id}/messages/read';

async function renderThread() {
  const app = await renderApp({
    user: buildUser('client'),
    route: ['Messages', { bookingId: 'appointment' }],
  });
  await screen.findByText('Please bring the vaccination card.');
  return {
    ...app,
    async receiveMessage() {
      const message = buildMessage({ text: 'Come to room 4' });
      app.api.state.messages.unshift(message);
      await app.emitter.emit('message:new', { bookingId: 'appointment', messageId: message.id });
      await screen.findByText(message.text, { includeHiddenElements: true });
    },
  };
}

async function sendText(text: string) {
  await fillField(INPUT_LABEL, text);
  await pressButton('Send');
}

it('separates the days', async () => {
  await renderThread();

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

it('moves a sent message from the input to the conversation', async () => {
  await renderThread();

  await sendText('We are on our way');

  expect(await screen.findByText('We are on our way')).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
});

it('shows a sent message when the refetch fails', async () => {
  const { api } = await renderThread();
  api.failOnce(LIST_ROUTE, 500, 'internal');

  await sendText('We are on our way');

  expect(await screen.findByText('We are on our way')).toBeOnTheScreen();
});

it('keeps the text when sending fails', async () => {
  const { setNetworkMode } = await renderThread();
  await setNetworkMode('offline');

  await sendText('We are on our way');

  await screen.findByText('No connection; try again');
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('We are on our way');
});

it('keeps what was typed during a slow send', async () => {
  const { api } = await renderThread();
  let finishRequest = () => {};
  api.routes[SEND_ROUTE] = () =>
    new Promise(resolve => {
      finishRequest = () => resolve(buildMessage({ sender: 'client', text: 'Hello.' }));
    });
  await sendText('Hello.');
  await fillField(INPUT_LABEL, 'Hello.Is there parking?');

  await act(async () => finishRequest());

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Is there parking?');
});

it('disables Send for blank text', async () => {
  await renderThread();

  await fillField(INPUT_LABEL, ' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('names the limit of a long message', async () => {
  await renderThread();

  await fillField(INPUT_LABEL, 'a'.repeat(2001));

  expect(screen.getByText('Use at most 2000 characters')).toBeOnTheScreen();
});

it('asks before discarding a draft', async () => {
  await renderThread();
  await fillField(INPUT_LABEL, 'Unfinished');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('sends a PDF without text', async () => {
  await renderThread();
  await pressButton('Attach a photo or PDF');
  await pressButton('Choose a PDF');
  await screen.findByText('Attached');

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Open result.pdf' })).toBeOnTheScreen();
});

it('says when no app can open a PDF', async () => {
  const { services } = await renderThread();
  jest.spyOn(services.files, 'open').mockRejectedValue(new Error('no activity found'));

  await pressButton('Open Blood count.pdf');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Install a PDF reader/);
});

it('loads the booking and its messages with one Retry', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['Messages', { bookingId: 'appointment' }],
    prepare(api) {
      api.routes['GET /bookings'] = () => ({ items: [], nextCursor: null });
      api.failOnce('GET /bookings/{id}', 500, 'internal');
      api.failOnce(LIST_ROUTE, 500, 'internal');
    },
  });

  await pressButton('Retry');

  expect(await screen.findByText('Please bring the vaccination card.')).toBeOnTheScreen();
});

it('offers Retry when a received message fails to load', async () => {
  const { api, emitter } = await renderThread();
  const message = buildMessage({ text: 'Come to room 4' });
  api.state.messages.unshift(message);
  api.failOnce(LIST_ROUTE, 500, 'internal');
  await emitter.emit('message:new', { bookingId: 'appointment', messageId: message.id });

  await pressButton('Retry');

  expect(await screen.findByText(message.text)).toBeOnTheScreen();
});

it('announces a received message', async () => {
  const { receiveMessage } = await renderThread();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await receiveMessage();

  expect(announce).toHaveBeenCalledWith('Come to room 4');
});

it('marks nothing as read in the background', async () => {
  const { api, receiveMessage } = await renderThread();
  await setForeground(false);

  await receiveMessage();

  expect(api.listRequests(READ_ROUTE)).toEqual([]);
});

it('marks nothing as read under another screen', async () => {
  const { api, receiveMessage } = await renderThread();
  await navigateTo('Inbox');

  await receiveMessage();

  expect(api.listRequests(READ_ROUTE)).toEqual([]);
});

it('marks a message as read on return to the foreground', async () => {
  const { api, receiveMessage } = await renderThread();
  await setForeground(false);
  await receiveMessage();

  await setForeground(true);

  await waitFor(() => expect(api.state.messages[0].readAt).toBeDefined());
});
