import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { CommandError } from '../../backend/domain/errors';
import { emailSchema } from '../../backend/domain/schemas';
import { FormSheet } from '../../frontend/src/components/form/FormSheet';
import { TextField } from '../../frontend/src/components/form/TextField';
import { useSchemaForm } from '../../frontend/src/hooks/useSchemaForm';
import { renderWithProviders } from './renderWithProviders';

function EmailSheet(props) {
  const form = useSchemaForm(z.object({ email: emailSchema }), { email: '' });
  return (
    <FormSheet title="Contact" form={form} {...props}>
      <TextField form={form} name="email" type="email" label="Email" />
    </FormSheet>
  );
}

async function renderAndType(text, onSubmit = jest.fn()) {
  const onClose = jest.fn();
  renderWithProviders(<EmailSheet onSubmit={onSubmit} onClose={onClose} />);
  fireEvent.changeText(await screen.findByLabelText('Email'), text);
  return { onSubmit, onClose };
}

test('valid input is submitted as the schema parses it, and the sheet closes', async () => {
  const { onSubmit, onClose } = await renderAndType(' Pat@Alder.example ');

  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit).toHaveBeenCalledWith({ email: 'pat@alder.example' });
});

test('invalid input shows its error and is not submitted', async () => {
  const { onSubmit } = await renderAndType('pat');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a server rejection is shown and the input is kept', async () => {
  await renderAndType(
    'pat@alder.example',
    jest.fn().mockRejectedValue(new CommandError('exists', 'In use.', 'email')),
  );

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('In use.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('pat@alder.example');
});

test('closing with unsaved input asks first', async () => {
  const { onClose } = await renderAndType('pat');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
