import { parseLabelCode } from '@rovedesk/backend/domain/assetLabels.js';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, FieldFrame, Input, Notice, Row, Screen } from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { addForegroundListener } from '../../services/foregroundListener';
import { useLabelScanner } from './useLabelScanner';
import { Viewfinder } from './Viewfinder';

function openLabel(label) {
  router.push(`/label/${encodeURI(label)}`);
}

function CameraDenied() {
  const { t } = useTranslation();
  const toaster = useToaster();
  const showSettings = () =>
    openSettings().catch(() => toaster.show({ tone: 'blue', message: t('assets.scan.settingsUnavailable') }));
  return (
    <EmptyState
      icon="camera-outline"
      tone="amber"
      title={t('assets.scan.deniedTitle')}
      message={t('assets.scan.deniedMessage')}
      action={{ icon: 'settings-outline', label: t('assets.scan.openSettings'), onPress: showSettings }}
    />
  );
}

function ManualLabelField() {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  function submitCode() {
    const label = parseLabelCode(code);
    setError(label ? null : t(code.trim() ? 'assets.scan.unknown.title' : 'assets.scan.labelRequired'));
    if (label) openLabel(label);
  }

  return (
    <FieldFrame label={t('assets.scan.manual')} error={error}>
      <Row>
        <Column grow>
          <Input
            icon="qr-code-outline"
            label={t('assets.scan.manual')}
            value={code}
            hasError={Boolean(error)}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={setCode}
            onSubmitEditing={submitCode}
          />
        </Column>
        <Button label={t('assets.scan.find')} onPress={submitCode} />
      </Row>
    </FieldFrame>
  );
}

export function ScanScreen() {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const { hasForeignCode, handleScan } = useLabelScanner(openLabel);

  useEffect(() => addForegroundListener(refreshPermission), [refreshPermission]);

  return (
    <Screen title={t('assets.scan.title')} subtitle={t('assets.scan.hint')}>
      {permission?.granted && <Viewfinder onScan={handleScan} />}
      {permission?.granted === false && <CameraDenied />}
      {hasForeignCode && (
        <Notice tone="amber" message={`${t('assets.scan.unknown.title')}. ${t('assets.scan.notALabel')}`} />
      )}
      <ManualLabelField />
    </Screen>
  );
}
