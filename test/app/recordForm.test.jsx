import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { assetCommands, assetFieldsSchema } from '../../backend/domain/commands/assets';
import { assertAssetUnique } from '../../backend/domain/uniqueness';
import { SessionContext } from '../../frontend/src/context/session';
import { useRecordForm } from '../../frontend/src/hooks/useRecordForm';

jest.mock('../../frontend/src/hooks/useEditedOutboxItem', () => ({ useEditedOutboxItem: () => null }));

const FIREWALL = { id: 'firewall', name: 'Firewall', clientName: 'Alder', label: 'A-1' };

function renderAssetForm(record) {
  const store = createStore(() => ({ assets: { firewall: FIREWALL } }));
  const session = { submit: jest.fn(), recordCache: { store } };
  const options = {
    record,
    schema: assetFieldsSchema,
    commands: assetCommands,
    collection: 'assets',
    assertUnique: assertAssetUnique,
  };
  const { result } = renderHook(() => useRecordForm(options), {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
  return { saveAsset: result.current.onSubmit, submit: session.submit };
}

test('a label that a cached asset has is refused on its field and never queued', async () => {
  const { saveAsset, submit } = renderAssetForm(null);

  await expect(saveAsset({ name: 'Switch', label: 'A-1' })).rejects.toMatchObject({ field: 'label' });

  expect(submit).not.toHaveBeenCalled();
});

test('an edit queues only the changed fields', async () => {
  const { saveAsset, submit } = renderAssetForm(FIREWALL);

  await saveAsset({ name: 'Edge firewall', label: 'A-1' });

  expect(submit.mock.lastCall[1]).toEqual({ id: 'firewall', changes: { name: 'Edge firewall' } });
});
