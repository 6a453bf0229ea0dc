import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { defineStyles } from '../context/theme';

/** A read-only view of the PDF in `base64` or at `url`, which fills its parent. `title` is its accessible name. */
export function PdfView({ title, base64, url = `data:application/pdf;base64,${base64}`, onError }) {
  const styles = useStyles();
  return (
    <View role="document" aria-label={title} style={styles.fill}>
      <Pdf source={{ uri: url }} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({ fill: { flex: 1, backgroundColor: colors.page } }));
