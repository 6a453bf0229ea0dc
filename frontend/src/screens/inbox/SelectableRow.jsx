import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { formatClientName, formatSubject } from '../ticket/ticketLabels';

const CHECKBOX_COLUMN_WIDTH = 32;

const RowCheckbox = memo(function RowCheckbox({ ticket, isSelected, onToggle }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatSubject(ticket)}, ${formatClientName(ticket)}`}
      onPress={() => onToggle(ticket.id)}
      style={styles.checkbox}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
});

/**
 * While `isSelecting`, covers the row in `children` with a checkbox. The row gets no prop for it, so that
 * starting or ending a selection does not rebuild every row's gestures.
 */
export function SelectableRow({ isSelecting, children, ...checkboxProps }) {
  return (
    <View>
      <View
        collapsable={false}
        aria-hidden={isSelecting}
        inert={isSelecting}
        style={isSelecting && styles.covered}
      >
        {children}
      </View>
      {isSelecting && <RowCheckbox {...checkboxProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { marginLeft: CHECKBOX_COLUMN_WIDTH, pointerEvents: 'none' },
  checkbox: { ...StyleSheet.absoluteFillObject, justifyContent: 'center' },
});
