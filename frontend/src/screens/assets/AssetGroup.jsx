import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryGroup } from '../../components';
import { AssetRow } from './AssetRow';

function renderAsset(asset) {
  return <AssetRow key={asset.id} asset={asset} onPress={() => router.push(`/asset/${asset.id}`)} />;
}

export function AssetGroup(props) {
  const { t } = useTranslation();
  return <QueryGroup {...props} title={t('sections.assets')} renderRow={renderAsset} />;
}
