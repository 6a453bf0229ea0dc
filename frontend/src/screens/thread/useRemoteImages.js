import { useCommands } from '../../hooks/useCommands';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { usePrefs } from '../../hooks/useMember';

// firestore.rules has the same limit.
const MAX_SENDER_COUNT = 500;
const MAX_MESSAGE_COUNT = 100;

/** Whether the remote images of `message` may load: on this device for this message, or always for its sender. */
export function useRemoteImages({ id, from }) {
  const { imageSenders } = usePrefs();
  const { updatePrefs } = useCommands();
  const [messageIds, setMessageIds] = useDeviceValue('imageMessageIds', []);
  const isSenderTrusted = imageSenders.includes(from);

  function setSenderTrusted(isTrusted) {
    const otherSenders = imageSenders.filter((address) => address !== from);
    updatePrefs({
      imageSenders: isTrusted ? [...otherSenders, from].slice(-MAX_SENDER_COUNT) : otherSenders,
    });
  }

  return {
    isAllowed: isSenderTrusted || messageIds.includes(id),
    isSenderTrusted,
    setSenderTrusted,
    allowMessage: () => setMessageIds([...messageIds, id].slice(-MAX_MESSAGE_COUNT)),
  };
}
