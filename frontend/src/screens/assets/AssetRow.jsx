import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { joinParts } from '../../utils/format';
import { useWarranty } from './useWarranty';

/** The ListRow props that name an asset. `detailField` is the field shown after its label. */
export function describeAsset(asset, detailField = 'model') {
  return {
    icon: 'hardware-chip',
    tone: asset.retired ? 'grey' : 'green',
    label: asset.name,
    hint: joinParts([asset.label, asset[detailField]]),
  };
}

function useAssetBadge(asset) {
  const { t } = useTranslation();
  const { status, ...badge } = useWarranty(asset);
  if (asset.retired) return { label: t('assets.filters.retired') };
  return ['ending', 'expired'].includes(status) && { ...badge, icon: 'shield-half' };
}

export function AssetRow({ asset, detailField, onPress }) {
  const badge = useAssetBadge(asset);
  return <ListRow {...describeAsset(asset, detailField)} badge={badge} trailing={null} onPress={onPress} />;
}
