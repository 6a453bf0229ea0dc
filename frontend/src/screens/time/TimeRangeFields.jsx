import { useTranslation } from 'react-i18next';
import { Column, Row, TimeField } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** The start and end pickers of `form`: side by side, or stacked at large text. */
export function TimeRangeFields({ form, startName, endName, endPlaceholder }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  const fieldProps = { form, grow: !isLargeText };
  return (
    <Layout gap={12} align="stretch">
      <TimeField {...fieldProps} name={startName} label={t('time.fields.start')} />
      <TimeField {...fieldProps} name={endName} label={t('time.fields.end')} placeholder={endPlaceholder} />
    </Layout>
  );
}
