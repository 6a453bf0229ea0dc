import { useState } from 'react';
import { OptionSheet } from './OptionSheet';
import { Pill } from './Pills';

/** A Pill that opens an OptionSheet of `options` under `title`. Other props reach the Pill. */
export function OptionPill({ title, options, value, onSelect, ...pillProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill {...pillProps} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
