import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton } from '../../components';
import { defineStyles } from '../../context/theme';
import { prepareBarcodeDecoder } from '../../services/barcodeDecoder';

// Rovedesk prints QR codes; the other types are those of tags that a client already has.
const SCANNER_SETTINGS = { barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39'] };

/** The camera, which runs only while its screen is in front. Calls `onScan(code)` for every frame with a code. */
export function Viewfinder({ onScan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => prepareBarcodeDecoder(), []);

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        tone="red"
        title={t('assets.scan.failedTitle')}
        message={t('assets.scan.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <View style={styles.viewfinder}>
      {isFocused && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
      <IconButton
        variant={isTorchOn ? 'primary' : 'tinted'}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        role="switch"
        aria-checked={isTorchOn}
        label={t('assets.scan.torch')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  viewfinder: {
    height: 380,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  target: { width: 220, height: 220, borderRadius: 24, borderWidth: 3, borderColor: colors.accent },
  torch: { position: 'absolute', right: 14, bottom: 14, width: 52, height: 52, borderRadius: 26 },
}));
