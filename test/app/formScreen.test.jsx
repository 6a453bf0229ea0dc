import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import * as z from 'zod';
import { FormScreen, TextField } from '../../frontend/src/components';
import { useSchemaForm } from '../../frontend/src/hooks/useSchemaForm';
import { renderWithProviders } from './renderWithProviders';

jest.mock('expo-router', () => ({}));

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

const getRouteName = () => navigationRef.getCurrentRoute().name;
const pressSave = () => act(async () => void fireEvent.press(screen.getByText('Save')));

function NameForm({ onSubmit }) {
  const form = useSchemaForm(z.object({ name: z.string() }), { name: '' });
  return (
    <FormScreen title="Client" form={form} onSubmit={onSubmit} onSaved={() => navigationRef.goBack()}>
      <TextField form={form} name="name" label="Name" />
    </FormScreen>
  );
}

async function renderEditedForm(onSubmit) {
  renderWithProviders(
    <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'list' }, { name: 'form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="list" component={View} />
        <Stack.Screen name="form">{() => <NameForm onSubmit={onSubmit} />}</Stack.Screen>
        <Stack.Screen name="ticket" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Alder');
}

async function finishSaveWhileCovered() {
  let resolveSave;
  await renderEditedForm(() => new Promise((resolve) => (resolveSave = resolve)));
  await pressSave();
  await act(async () => navigationRef.navigate('ticket'));
  await act(async () => resolveSave());
}

beforeEach(() => jest.useFakeTimers());

test('leaving an edited form asks first', async () => {
  await renderEditedForm(jest.fn());

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a saved form closes without asking', async () => {
  await renderEditedForm(jest.fn());

  await pressSave();

  expect(getRouteName()).toBe('list');
});

test('a save leaves open the screen that has covered its form', async () => {
  await finishSaveWhileCovered();

  expect(getRouteName()).toBe('ticket');
});

test('a form that was saved while covered closes once it is uncovered', async () => {
  await finishSaveWhileCovered();

  await act(async () => navigationRef.goBack());

  expect(getRouteName()).toBe('list');
});
