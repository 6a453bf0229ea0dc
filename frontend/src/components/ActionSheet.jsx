import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu. `actions` are `{ label, hint, icon, tone, disabled, onPress }`; falsy entries are skipped. */
export function ActionSheet({ title, actions, onClose }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} isPadded={false} onClose={onClose}>
      {actions.filter(Boolean).map((action) => (
        <ListRow key={action.label} {...action} trailing={null} onPress={() => handlePress(action)} />
      ))}
    </Sheet>
  );
}
