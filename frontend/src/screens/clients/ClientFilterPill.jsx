import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { ClientSheet } from './ClientSheet';

/** `value` is a client id, or `null` for every client. */
export function ClientFilterPill({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { record: client } = useRecord(value && `clients/${value}`);
  return (
    <>
      <Pill
        icon="business-outline"
        trailingIcon="chevron-down"
        isSelected={value !== null}
        label={client?.name ?? t('common.allClients')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClientSheet
          noneLabel={t('common.allClients')}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
