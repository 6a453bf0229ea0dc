import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/Toast';
import { getErrorMessage } from '../utils/errorMessage';

const DEFAULT_DURATION_MS = 5000;

const ToasterContext = createContext(null);

/** Returns `show({ message, tone, actions: [{ label, onPress }], durationMs })`, `showError` and `dismiss`. */
export function useToaster() {
  return useContext(ToasterContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const toaster = useMemo(
    () => ({
      show: setToast,
      dismiss: () => setToast(null),
      showError: (error) => setToast({ message: getErrorMessage(error), tone: 'red' }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToasterContext value={toaster}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToasterContext>
  );
}
