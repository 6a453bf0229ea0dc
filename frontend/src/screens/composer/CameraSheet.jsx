import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, EmptyState, Sheet } from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { capturePhoto } from '../../services/attachments/pickers';

/** A viewfinder. `onCapture(pickFiles)` receives the function that takes the photo. */
export function CameraSheet({ onCapture, onClose }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { height } = useWindowDimensions();
  const [permission] = useCameraPermissions({ request: true });
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const isUsable = Boolean(permission?.granted) && status !== 'failed';

  async function handleCapture() {
    setStatus('capturing');
    await onCapture(() => capturePhoto(cameraRef.current));
    onClose();
  }

  function handleOpenSettings() {
    onClose();
    openSettings().catch(() => toaster.show({ tone: 'blue', message: t('assets.scan.settingsUnavailable') }));
  }

  const captureButton = (
    <Button
      icon="camera"
      label={t('composer.camera.capture')}
      disabled={status === 'starting'}
      isLoading={status === 'capturing'}
      onPress={handleCapture}
    />
  );
  return (
    <Sheet title={t('composer.attachments.camera')} footer={isUsable && captureButton} onClose={onClose}>
      {isUsable && (
        <CameraView
          ref={cameraRef}
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('failed')}
          style={[styles.camera, { height: height * 0.55 }]}
        />
      )}
      {permission && !isUsable && (
        <EmptyState
          icon="camera-outline"
          title={t('composer.camera.deniedTitle')}
          message={t('composer.camera.deniedMessage')}
          action={{ label: t('assets.scan.openSettings'), onPress: handleOpenSettings }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ camera: { flexBasis: 'auto', borderRadius: 16, overflow: 'hidden' } });
