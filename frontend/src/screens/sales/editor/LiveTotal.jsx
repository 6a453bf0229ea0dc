import { lineAmountsSchema } from '@rovedesk/backend/domain/lines.js';
import { quoteTotal } from '@rovedesk/backend/domain/quotes.js';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../components';
import { useWorkspace } from '../../../hooks/useMember';
import { formatMoney } from '../../../utils/format';

/** The total of those lines whose amounts are valid so far. */
export const LiveTotal = memo(function LiveTotal({ form }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const validLines = lines.map((line) => lineAmountsSchema.safeParse(line).data).filter(Boolean);
  return (
    <Column grow accessible aria-live="polite">
      <Text variant="caption" color="textMuted">
        {t('sales.lines.totalWithTax')}
      </Text>
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3} adjustsFontSizeToFit>
        {formatMoney(quoteTotal(validLines), currency)}
      </Text>
    </Column>
  );
});
