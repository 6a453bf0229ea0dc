import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StateScreen } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { navigateBack } from '../../utils/navigation';
import { AgreementDetail } from './agreements/AgreementDetail';
import { ContractDetail } from './contracts/ContractDetail';
import { InvoiceDetail } from './invoices/InvoiceDetail';
import { QuoteDetail } from './quotes/QuoteDetail';
import { RECORD_TYPES, useRouteRecordType } from './recordTypes';

const DETAILS_BY_TYPE = {
  quote: QuoteDetail,
  invoice: InvoiceDetail,
  contract: ContractDetail,
  agreement: AgreementDetail,
};

export function SalesRecordDetail({ type, id, onDeleted }) {
  const { t } = useTranslation();
  const result = useRecord(`${RECORD_TYPES[type].collection}/${id}`);
  if (!result.record) return <StateScreen title={t(`sales.${type}.name`)} result={result} />;
  const Detail = DETAILS_BY_TYPE[type];
  return <Detail record={result.record} onDeleted={onDeleted} />;
}

export function SalesRecordScreen() {
  const { id } = useLocalSearchParams();
  return <SalesRecordDetail type={useRouteRecordType()} id={id} onDeleted={navigateBack} />;
}
