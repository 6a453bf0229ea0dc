import { useEffect, useState } from 'react';
import { useSession } from '../context/session';
import { useIsOffline } from './useIsOffline';

const STATUS_BY_ERROR_CODE = { forbidden: 'forbidden', 'not-found': 'missing', invalid: 'missing' };

/** Fetches a PDF into memory. Unlike useServerRead, it keeps the file out of the bounded disk cache. */
export function usePdfFile(command, input) {
  const session = useSession();
  const isOffline = useIsOffline();
  const inputKey = JSON.stringify(input);
  const [response, setResponse] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const { file = null, error } =
    response?.inputKey === inputKey && response.attempt === attempt ? response : {};
  const shouldFetch = !file && !isOffline;

  useEffect(() => {
    if (!shouldFetch) return undefined;
    let isCurrent = true;
    const saveResponse = (fields) => isCurrent && setResponse({ inputKey, attempt, ...fields });
    session.call(command, JSON.parse(inputKey)).then(
      (fetchedFile) => saveResponse({ file: fetchedFile }),
      (fetchError) => saveResponse({ error: fetchError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, command, inputKey, attempt, shouldFetch]);

  function getStatus() {
    if (file) return 'ready';
    if (isOffline) return 'offline';
    return error ? (STATUS_BY_ERROR_CODE[error.code] ?? 'error') : 'loading';
  }

  return { file, status: getStatus(), retry: () => setAttempt(attempt + 1) };
}
