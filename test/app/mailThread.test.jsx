import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMessage } from '../../backend/domain/messages';
import { MailHtml } from '../../frontend/src/screens/thread/html/MailHtml';
import { MailHtmlProvider } from '../../frontend/src/screens/thread/html/MailHtmlProvider';
import { renderWithProviders } from './renderWithProviders';

function renderMail(html) {
  renderWithProviders(
    <MailHtmlProvider>
      <MailHtml message={buildMessage({})} html={html} />
    </MailHtmlProvider>,
  );
}

test('a line break at the end of bold text is kept', async () => {
  renderMail('<b>Dana<br /></b>Manager');

  expect(await screen.findByText('Dana\nManager', { normalizer: (text) => text })).toBeOnTheScreen();
});

test('a table with spanning cells keeps every cell', async () => {
  renderMail(
    '<table><tr><td rowspan="2">A</td><td colspan="2">B</td></tr><tr><td>C</td><td>D</td></tr></table>',
  );

  expect(await screen.findByLabelText('Table')).toHaveTextContent('ABCD');
});

test('a link shows its real address before it opens', async () => {
  renderMail('<a href="https://phish.example/login">Microsoft 365</a>');

  fireEvent.press(await screen.findByText('Microsoft 365'));

  expect(await screen.findByText('https://phish.example/login')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
});
