import { useRef, useState } from 'react';

/** Tracks the cursor of a text input that shows `text`. Spread `inputProps` on the input. */
export function useTextInsertion(text, onChangeText) {
  const inputRef = useRef(null);
  // The selection is controlled only from an insertion until the next event, so that it never resets the IME.
  const [cursor, setCursor] = useState({ index: text.length, isControlled: false });
  const cursorIndex = Math.min(cursor.index, text.length);

  function handleChangeText(nextText) {
    setCursor(({ index }) => ({ index, isControlled: false }));
    onChangeText(nextText);
  }

  /** Replaces the text from `startIndex` to the cursor with `insertion`. */
  function insertText(insertion, startIndex = cursorIndex) {
    inputRef.current.focus();
    onChangeText(text.slice(0, startIndex) + insertion + text.slice(cursorIndex));
    setCursor({ index: startIndex + insertion.length, isControlled: true });
  }

  const inputProps = {
    ref: inputRef,
    selection: cursor.isControlled ? { start: cursorIndex, end: cursorIndex } : undefined,
    onChangeText: handleChangeText,
    onSelectionChange: ({ nativeEvent }) =>
      setCursor({ index: nativeEvent.selection.end, isControlled: false }),
  };
  return { cursorIndex, insertText, inputProps };
}
