import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { getDraftKey } from '../../services/replyDrafts';
import { ICONS_BY_MODE, openComposer } from './composerModes';
import { useReplyContext } from './useReplyContext';

/** A ticket's main button, for a role that can work tickets. */
export function ReplyBar({ ticket }) {
  const { t } = useTranslation();
  const [draft] = useDeviceValue(getDraftKey(ticket.id), null);
  const { defaultMode: mode } = useReplyContext(ticket);
  return (
    <Button
      icon={draft ? 'create-outline' : ICONS_BY_MODE[mode]}
      label={t(draft ? 'composer.continueDraft' : `composer.modes.${mode}`)}
      onPress={() => openComposer(ticket.id)}
    />
  );
}
