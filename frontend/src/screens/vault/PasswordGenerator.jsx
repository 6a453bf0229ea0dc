import { generatePassword } from '@rovedesk/backend/domain/passwordGenerator.js';
import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Pill, Row } from '../../components';

const LENGTHS = [12, 20, 32];
const DEFAULT_OPTIONS = { length: 20, hasSymbols: true };

/** A button that calls `onGenerate(password)`. After the first press it also shows the options. */
export function PasswordGenerator({ onGenerate }) {
  const { t } = useTranslation();
  const [options, setOptions] = useState(null);

  function generateWith(changes) {
    const nextOptions = { ...DEFAULT_OPTIONS, ...options, ...changes };
    setOptions(nextOptions);
    onGenerate(generatePassword(nextOptions, getRandomValues));
  }

  return (
    <Column gap={4}>
      <Button
        variant="secondary"
        icon="dice-outline"
        label={t('vault.generate')}
        onPress={() => generateWith({})}
      />
      {options && (
        <Row wrap gap={6}>
          {LENGTHS.map((length) => (
            <Pill
              key={length}
              role="radio"
              aria-checked={options.length === length}
              isSelected={options.length === length}
              label={t('vault.generatedLength', { length })}
              onPress={() => generateWith({ length })}
            />
          ))}
          <Pill
            role="checkbox"
            aria-checked={options.hasSymbols}
            isSelected={options.hasSymbols}
            label={t('vault.symbols')}
            onPress={() => generateWith({ hasSymbols: !options.hasSymbols })}
          />
        </Row>
      )}
    </Column>
  );
}
