import { useFocusEffect } from '@react-navigation/native';
import { parseLabelCode } from '@rovedesk/backend/domain/assetLabels.js';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';

// On return from an asset, its label is often still in front of the camera.
const REOPEN_DELAY_MS = 3000;

/** Turns the camera's stream of codes into one `onLabel(label)` call per visit to the screen. */
export function useLabelScanner(onLabel) {
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const scanningSince = useRef(null);
  const lastLabel = useRef(null);

  useFocusEffect(
    useCallback(() => {
      scanningSince.current = Date.now();
    }, []),
  );

  function handleScan(code) {
    if (scanningSince.current === null) return;
    const label = parseLabelCode(code);
    setHasForeignCode(!label);
    if (!label) return;
    if (label === lastLabel.current && Date.now() - scanningSince.current < REOPEN_DELAY_MS) return;

    scanningSince.current = null;
    lastLabel.current = label;
    selectionAsync();
    onLabel(label);
  }

  return { hasForeignCode, handleScan };
}
