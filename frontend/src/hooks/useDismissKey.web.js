import { useEffect, useEffectEvent } from 'react';

const handlers = [];

/** Calls `onDismiss` for the Escape key. The component mounted last takes the press. */
export function useDismissKey(onDismiss) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    function handleKey({ key }) {
      if (key === 'Escape' && handlers.at(-1) === handleKey) dismiss();
    }
    handlers.push(handleKey);
    window.addEventListener('keyup', handleKey);
    return () => {
      handlers.splice(handlers.indexOf(handleKey), 1);
      window.removeEventListener('keyup', handleKey);
    };
  }, []);
}
