import { getWarrantyStatus } from '@rovedesk/backend/domain/assets.js';
import { countDaysBetween } from '@rovedesk/backend/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../components';
import { useToday } from '../../hooks/useToday';
import { joinParts } from '../../utils/format';

const TONES_BY_WARRANTY_STATUS = { covered: 'green', ending: 'amber', expired: 'red', unknown: 'grey' };

/** Returns the `status` of an asset's warranty today, with the `tone` and `label` of its badge. */
export function useWarranty({ warrantyEnd }) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getWarrantyStatus(warrantyEnd, today);
  const count = status === 'ending' ? countDaysBetween(today, warrantyEnd) : undefined;
  return {
    status,
    tone: TONES_BY_WARRANTY_STATUS[status],
    label: t(`assets.warrantyBadges.${status}`, { count }),
  };
}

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
