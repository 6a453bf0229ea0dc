import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { agreementCommands } from '../../backend/domain/commands/agreements';
import { quoteCommands } from '../../backend/domain/commands/quotes';
import { SubmitButton } from '../../frontend/src/components/form/SubmitButton';
import { useSchemaForm } from '../../frontend/src/hooks/useSchemaForm';
import { SignerEditor } from '../../frontend/src/screens/sales/agreements/SignerEditor';
import { LineEditor } from '../../frontend/src/screens/sales/editor/LineEditor';
import { renderWithProviders } from './renderWithProviders';

jest.mock('../../frontend/src/hooks/useQuery', () => ({ useQuery: () => ({ records: [] }) }));
jest.mock('../../frontend/src/hooks/useMember', () => ({
  useMember: () => ({ id: 'sales', name: 'Callum Reid', email: 'callum@desk.example' }),
  useWorkspace: () => ({ currency: 'USD' }),
}));

const LINES_SCHEMA = quoteCommands.create.schema.pick({ lines: true });
const SIGNERS_SCHEMA = agreementCommands.create.schema.pick({ signers: true });
const LINE = { desc: 'Access point', qty: '1', unitPrice: '100', taxPct: '0' };
const MANY_LINES = Array.from({ length: 14 }, (_, index) => ({ ...LINE, desc: `Part ${index + 1}` }));
const SIGNER = { name: 'Dana Whitlock', email: 'dana@alder.example' };

function EditorForm({ Editor, schema, values }) {
  const form = useSchemaForm(schema, values);
  return (
    <>
      <Editor form={form} />
      <SubmitButton form={form} onSubmit={jest.fn()} />
    </>
  );
}

function renderLines(lines) {
  renderWithProviders(<EditorForm Editor={LineEditor} schema={LINES_SCHEMA} values={{ lines }} />);
}

function renderSigners(signers) {
  renderWithProviders(<EditorForm Editor={SignerEditor} schema={SIGNERS_SCHEMA} values={{ signers }} />);
}

const pressButton = (label) => fireEvent.press(screen.getByText(label));
const expectTextToClear = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

test('an empty list of lines shows its error', async () => {
  renderLines([]);

  pressButton('Save');

  expect(await screen.findByText('Add at least one line.')).toBeOnTheScreen();
});

test('a collapsed line opens to show its field error', async () => {
  renderLines([LINE, { ...LINE, qty: '0' }]);

  pressButton('Save');

  expect(await screen.findByText('Must be above zero.')).toBeOnTheScreen();
});

test('a long draft shows its later lines on request', () => {
  renderLines(MANY_LINES);
  expect(screen.queryByText('Part 13')).not.toBeOnTheScreen();

  pressButton('Show all 14 lines');

  expect(screen.getByText('Part 13')).toBeOnTheScreen();
});

test('a hidden line opens to show its field error', async () => {
  renderLines([...MANY_LINES, { ...LINE, qty: '0' }]);

  pressButton('Save');

  expect(await screen.findByText('Must be above zero.')).toBeOnTheScreen();
});

test('a line added to a long draft stays visible after it is closed', () => {
  renderLines(MANY_LINES);
  pressButton('Add line');
  fireEvent.changeText(screen.getByLabelText('Product or service'), 'Cabling');

  pressButton('Part 1');

  expect(screen.getByText('Cabling')).toBeOnTheScreen();
});

test('the error on the total clears when a line is corrected', async () => {
  renderLines([{ ...LINE, qty: '1000', unitPrice: '1000000000' }]);
  pressButton('Save');
  await screen.findByText('The total is too large.');

  fireEvent.changeText(screen.getByLabelText('Quantity'), '1');

  await expectTextToClear('The total is too large.');
});

test('a repeated address stops being an error when the other signer is corrected', async () => {
  renderSigners([SIGNER, SIGNER]);
  pressButton('Save');
  await screen.findByText('Each signer needs their own address.');

  fireEvent.changeText(screen.getAllByLabelText('Email')[0], 'omar@alder.example');

  await expectTextToClear('Each signer needs their own address.');
});

test('the signer limit error clears when a signer is removed', async () => {
  renderSigners(
    Array.from({ length: 10 }, (_, index) => ({ ...SIGNER, email: `signer${index}@alder.example` })),
  );
  pressButton('Add signer');
  await screen.findByText('Use at most 10 signers.');

  fireEvent.press(screen.getByLabelText('Remove Signer 10'));

  await expectTextToClear('Use at most 10 signers.');
});
