import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../context/session';
import { useToaster } from '../context/ToastProvider';

/** Like useState, but saved on this device for this member. Setting `undefined` deletes the value. */
export function useDeviceValue(key, defaultValue) {
  const { deviceValues } = useSession();
  const toaster = useToaster();
  const value = useStore(deviceValues.store, (values) => values[key]);
  const setValue = useCallback(
    (nextValue) => deviceValues.setValue(key, nextValue).catch(toaster.showError),
    [deviceValues, key, toaster],
  );
  return [value ?? defaultValue, setValue];
}
