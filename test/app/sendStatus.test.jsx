import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { buildMessage } from '@rovedesk/backend/domain/messages.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SendStatus } from '../../frontend/src/screens/composer/SendStatus';
import { createCachedSession } from './cachedSession';
import { renderWithProviders } from './renderWithProviders';

jest.mock('expo-router', () => ({}));

const UNCERTAIN_MESSAGE = buildMessage({
  id: 'reply',
  ticketId: 'ticket',
  sendState: 'failed',
  sendError: { code: 'uncertain', message: 'May have been sent' },
});

function renderUncertainMessage() {
  const session = createCachedSession();
  renderWithProviders(<SendStatus message={UNCERTAIN_MESSAGE} />, { session });
  return session;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

beforeEach(() => jest.useFakeTimers());

test('an unconfirmed mail is shown as "May have been sent"', async () => {
  renderUncertainMessage();

  expect(await screen.findByText('May have been sent')).toBeOnTheScreen();
});

test('an unconfirmed mail is retried only after a confirmation', async () => {
  const { submit } = renderUncertainMessage();

  await pressButton('Retry');
  expect(submit).not.toHaveBeenCalled();
  await pressButton('Send again');

  expect(submit).toHaveBeenCalledWith(
    messageCommands.retry,
    { ticketId: 'ticket', messageId: 'reply' },
    expect.anything(),
  );
});
