import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../components';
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

function AssetBadge({ asset }) {
  const { t } = useTranslation();
  const { status, ...badge } = useWarranty(asset);
  if (asset.retired) return <Badge label={t('assets.filters.retired')} />;
  return ['ending', 'expired'].includes(status) && <Badge {...badge} icon="shield-half" />;
}

export function AssetRow({ asset, detailField, onPress }) {
  return (
    <ListRow
      {...describeAsset(asset, detailField)}
      trailing={<AssetBadge asset={asset} />}
      onPress={onPress}
    />
  );
}
