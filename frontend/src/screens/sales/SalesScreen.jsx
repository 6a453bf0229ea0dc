import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills, IconButton, Screen, Segments, SplitView, useSplitSelection } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { InvoiceListActions } from './invoices/InvoiceListActions';
import { SalesList } from './list/SalesList';
import { SALES_TABS } from './list/salesTabs';
import { RECORD_TYPES } from './recordTypes';
import { SalesRecordDetail } from './SalesRecordScreen';

function SalesTab({ tab, filter }) {
  const { t } = useTranslation();
  const { collection, icon } = RECORD_TYPES[tab.type];
  const { selectedId, openRecord, clearSelection } = useSplitSelection(`/${collection}`);
  const today = useToday();
  const result = useQuery(tab.buildQuery({ filter, today }));
  const [invoiceSheet, setInvoiceSheet] = useState(null);
  const isInvoiceTab = tab.type === 'invoice';
  const createAction = {
    label: t(`sales.${tab.type}.new`),
    onPress: () => (isInvoiceTab ? setInvoiceSheet('sources') : router.push(`/${collection}/new`)),
  };

  const toolbar = (
    <>
      <Segments
        label={t('sections.sales')}
        options={SALES_TABS.map(({ id }) => ({ value: id, label: t(`sales.tabs.${id}.name`) }))}
        value={tab.id}
        onChange={(tabId) => router.setParams({ tab: tabId, status: undefined })}
      />
      <FilterPills
        label={t('sales.filterLabel')}
        options={tab.filters.map((value) => ({
          value,
          label: t([`sales.filters.${value}`, `sales.statuses.${value}`]),
        }))}
        value={filter}
        onChange={(status) => router.setParams({ status })}
      />
    </>
  );

  return (
    <SplitView
      detail={
        selectedId && (
          <SalesRecordDetail key={selectedId} type={tab.type} id={selectedId} onDeleted={clearSelection} />
        )
      }
      placeholder={result.records.length > 0 && { icon, title: t(`sales.${tab.type}.choose`) }}
    >
      <Screen
        isScrollable={false}
        title={t('sections.sales')}
        toolbar={toolbar}
        actions={
          <>
            {isInvoiceTab && <InvoiceListActions openSheet={invoiceSheet} setOpenSheet={setInvoiceSheet} />}
            <IconButton variant="primary" icon="add" {...createAction} />
          </>
        }
      >
        <SalesList
          key={filter}
          tab={tab}
          filter={filter}
          result={result}
          selectedId={selectedId}
          createAction={createAction}
          onOpen={openRecord}
        />
      </Screen>
    </SplitView>
  );
}

export function SalesScreen() {
  const { tab: tabId, status } = useLocalSearchParams();
  const tab = SALES_TABS.find(({ id }) => id === tabId) ?? SALES_TABS[0];
  return <SalesTab key={tab.id} tab={tab} filter={tab.filters.includes(status) ? status : tab.filters[0]} />;
}
