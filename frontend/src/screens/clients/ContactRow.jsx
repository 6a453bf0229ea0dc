import { router } from 'expo-router';
import { ActionRow, Avatar, IconButton, Row } from '../../components';
import { useContactActions } from './useContactActions';

/** A contact with its call, text and email buttons. Pressing it opens the contact unless `onPress` is given. */
export function ContactRow({ contact, hint = contact.jobTitle ?? contact.email, onPress }) {
  const buttons = useContactActions(contact).map(({ kind, ...action }) => (
    <IconButton key={kind} {...action} variant="plain" color="primary" />
  ));
  return (
    <ActionRow
      leading={<Avatar name={contact.name} />}
      label={contact.name}
      hint={hint}
      buttons={<Row gap={0}>{buttons}</Row>}
      onPress={onPress ?? (() => router.push(`/contacts/${contact.id}`))}
    />
  );
}
