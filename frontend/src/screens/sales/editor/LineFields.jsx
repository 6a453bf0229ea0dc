import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, TextField } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useWorkspace } from '../../../hooks/useMember';
import { formatMoney } from '../../../utils/format';
import { FieldArrayCard } from './FieldArrayCard';
import { SuggestionPills } from './SuggestionPills';

const AMOUNT_FIELDS = ['qty', 'unitPrice', 'taxPct'];
const PRODUCT_FIELDS = ['desc', 'unitPrice', 'taxPct'];
const MAX_SUGGESTION_COUNT = 6;

/** Offers matching products from earlier lines until this line has a price. */
function ProductSuggestions({ form, linePath, products }) {
  const { currency } = useWorkspace();
  const [desc, unitPrice] = useWatch({
    control: form.control,
    name: [`${linePath}.desc`, `${linePath}.unitPrice`],
  });
  const matches = unitPrice ? [] : products.filter((product) => matchesFilter(product.desc, desc ?? ''));

  function applyProduct(product) {
    for (const name of PRODUCT_FIELDS) {
      form.setValue(`${linePath}.${name}`, String(product[name]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const suggestions = matches.slice(0, MAX_SUGGESTION_COUNT).map((product) => ({
    id: product.id,
    label: `${product.desc} · ${formatMoney(product.unitPrice, currency)}`,
    onPress: () => applyProduct(product),
  }));
  return <SuggestionPills suggestions={suggestions} />;
}

export function LineFields({ form, index, products, onFocus, onMoveUp, onRemove }) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const linePath = `lines.${index}`;
  const getFieldProps = (name) => ({
    form,
    name: `${linePath}.${name}`,
    label: t(`sales.fields.${name}`),
    onFocus,
  });
  const amountFields = AMOUNT_FIELDS.map((name) => (
    <TextField key={name} {...getFieldProps(name)} type="decimal" grow={!isStacked} selectTextOnFocus />
  ));

  return (
    <FieldArrayCard
      label={t('sales.lines.numbered', { number: index + 1 })}
      actions={
        index > 0 && (
          <IconButton variant="plain" icon="arrow-up" label={t('sales.lines.moveUp')} onPress={onMoveUp} />
        )
      }
      onRemove={onRemove}
    >
      <Column gap={2}>
        <TextField {...getFieldProps('desc')} />
        <ProductSuggestions form={form} linePath={linePath} products={products} />
      </Column>
      {isStacked ? <Column gap={10}>{amountFields}</Column> : <Row align="flex-start">{amountFields}</Row>}
    </FieldArrayCard>
  );
}
