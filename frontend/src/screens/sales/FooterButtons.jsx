import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';

/** `buttons` are Button props. The last is the screen's main action, and shows a spinner while `isBusy`. */
export function FooterButtons({ buttons, isBusy = false }) {
  return (
    <Row align="stretch">
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          {...(index === buttons.length - 1 ? { isLoading: isBusy } : { variant: 'secondary' })}
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
