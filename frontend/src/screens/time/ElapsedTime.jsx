import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatElapsed } from './timeFormat';

/** A ticking clock. It is a component of its own, so that nothing else renders every second. */
export function ElapsedTime({ startedAt, ...textProps }) {
  const now = useNow(1000);
  return (
    <Text {...textProps} style={styles.digits}>
      {formatElapsed(now - startedAt)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
