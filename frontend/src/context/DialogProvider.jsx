import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../components/Dialog';

const DialogsContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to a
 * boolean. A `cancelLabel` of `null` leaves a single button.
 */
export function useDialogs() {
  return useContext(DialogsContext);
}

export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const dialogs = useMemo(() => {
    function confirm(options) {
      Keyboard.dismiss();
      return new Promise((resolve) => setRequests((pending) => [...pending, { options, resolve }]));
    }
    return { confirm };
  }, []);

  function handleAnswer(isConfirmed) {
    requests[0].resolve(isConfirmed);
    setRequests((pending) => pending.slice(1));
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {requests.length > 0 && <Dialog {...requests[0].options} onAnswer={handleAnswer} />}
    </DialogsContext>
  );
}
