import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useSession } from '../../../context/session';
import { useToaster } from '../../../context/ToastProvider';

const BACKUP_DELAY_MS = 500;

/**
 * Keeps a changed form's values on the device until the member leaves its screen, and restores them after
 * the app was terminated or crashed.
 */
export function useFormBackup(form, storageKey) {
  const navigation = useNavigation();
  const { deviceValues } = useSession();
  const toaster = useToaster();

  useEffect(() => {
    const initialJson = JSON.stringify(form.formState.defaultValues);
    let timeoutId;
    let isLeavingScreen = false;

    function saveBackup(values) {
      deviceValues.setValue(storageKey, values).catch(toaster.showError);
    }

    function saveChangedValues() {
      const json = JSON.stringify(form.getValues());
      saveBackup(json === initialJson ? undefined : JSON.parse(json));
    }

    function scheduleBackup() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(saveChangedValues, BACKUP_DELAY_MS);
    }

    const backup = deviceValues.store.getState()[storageKey];
    if (backup) {
      form.reset(backup, { keepDefaultValues: true });
      toaster.show({ message: t('sales.editor.restored'), tone: 'blue' });
    }

    const unsubscribeFromForm = form.subscribe({ formState: { values: true }, callback: scheduleBackup });
    const unsubscribeFromNavigation = navigation.addListener('beforeRemove', () => {
      isLeavingScreen = true;
    });
    return () => {
      unsubscribeFromForm();
      unsubscribeFromNavigation();
      clearTimeout(timeoutId);
      if (isLeavingScreen) saveBackup(undefined);
    };
  }, [form, storageKey, navigation, deviceValues, toaster]);
}
