import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleGate, StateScreen } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { createId } from '../../services/ids';
import { NewTicketForm } from './NewTicketForm';

const BLANK_TICKET = { details: '', priority: 'normal', isAssignedToMe: true, shouldMail: false, time: null };

/** The route's optional `clientId`, `contactId` and `assetId` prefill the form. */
export function NewTicketScreen() {
  const { t } = useTranslation();
  const { clientId, contactId, assetId } = useLocalSearchParams();
  const { record: asset, status: assetStatus } = useRecord(assetId ? `assets/${assetId}` : null);
  const [ids] = useState(() => ({ id: createId(), messageId: createId() }));
  // A reconnect can make the asset load again, which must not unmount the form.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && assetStatus !== 'loading') setIsReady(true);

  const title = t('composer.newTicket.title');
  const initialValues = {
    ...BLANK_TICKET,
    ...ids,
    clientId: clientId || (asset?.clientId ?? null),
    contactId: contactId || null,
    assetId: asset?.id ?? null,
    subject: asset ? `${asset.name} (${asset.label})` : '',
  };

  return (
    <RoleGate permission="desk.work" title={title}>
      {!isReady ? (
        <StateScreen title={title} result={{ status: assetStatus }} />
      ) : (
        <NewTicketForm initialValues={initialValues} />
      )}
    </RoleGate>
  );
}
