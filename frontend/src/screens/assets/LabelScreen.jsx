import { parseLabelCode } from '@rovedesk/backend/domain/assetLabels.js';
import { queryAssetsByLabel } from '@rovedesk/backend/domain/queries/assets.js';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, StateScreen } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';

/** Opens the asset that has the label in the route. The scanner and printed label links both lead here. */
export function LabelScreen() {
  const { t } = useTranslation();
  const canRegister = usePermission('site.work');
  const label = parseLabelCode([useLocalSearchParams().segments].flat().join('/'));
  const {
    records: [asset],
    ...result
  } = useQuery(label && queryAssetsByLabel({ labels: [label] }));

  if (asset) return <Redirect href={`/asset/${asset.id}`} />;
  if (!['ready', 'offline'].includes(result.status)) return <StateScreen title={label} result={result} />;

  // Offline, a missing asset may only be missing from this device.
  const textKey = result.status === 'offline' ? 'assets.scan.uncached' : 'assets.scan.unknown';
  const openForm = () => router.replace({ pathname: '/asset/new', params: { label } });
  return (
    <Screen
      title={label ?? t('assets.label')}
      footer={
        <>
          {canRegister && label && <Button icon="add" label={t('assets.scan.register')} onPress={openForm} />}
          <Button
            variant="secondary"
            icon="scan"
            label={t('assets.scan.again')}
            onPress={() => router.dismissTo('/scan')}
          />
        </>
      }
    >
      <EmptyState
        icon="qr-code-outline"
        tone="amber"
        title={t(`${textKey}.title`)}
        message={
          label
            ? t(`${textKey}.message`, { label, context: canRegister ? null : 'readOnly' })
            : t('assets.scan.notALabel')
        }
      />
    </Screen>
  );
}
