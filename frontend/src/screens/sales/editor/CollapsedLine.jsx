import { lineAmountsSchema } from '@rovedesk/backend/domain/lines.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup } from '../../../components';
import { useWorkspace } from '../../../hooks/useMember';
import { describeLine } from '../describeRecord';

export const CollapsedLine = memo(function CollapsedLine({ index, desc, qty, unitPrice, taxPct, onOpen }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { data: amounts } = lineAmountsSchema.safeParse({ qty, unitPrice, taxPct });
  return (
    <RowGroup>
      <ListRow
        aria-expanded={false}
        label={desc || t('sales.lines.numbered', { number: index + 1 })}
        {...(amounts ? describeLine(amounts, currency) : { hint: t('sales.lines.incomplete') })}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={() => onOpen(index)}
      />
    </RowGroup>
  );
});
