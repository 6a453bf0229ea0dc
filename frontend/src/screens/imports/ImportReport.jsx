import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  GroupHeading,
  ListRow,
  Notice,
  RecordList,
  Row,
  RowGroup,
  Text,
} from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatDate, formatNumber, joinParts } from '../../utils/format';
import { TYPE_APPEARANCE } from './typeAppearance';

const SAMPLE_ROW_COUNT = 3;

function CountCard({ label, count, color }) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      gap={0}
      style={[styles.countCard, isLargeText && styles.wideCountCard]}
    >
      <Text variant="figure" color={count > 0 ? color : 'textMuted'} numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function ErrorCard({ error: { rowNumber, column, message } }) {
  const { t } = useTranslation();
  return (
    <Card gap={2}>
      <Text variant="bodyStrong" color="red">
        {t(column ? 'imports.cellLocation' : 'imports.rowLocation', { rowNumber, column })}
      </Text>
      <Text variant="small" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

function Report({ notice, newLabel, newCount, storedCount, errors, children }) {
  const { t } = useTranslation();
  const records = useMemo(() => errors.map((error, index) => ({ ...error, id: String(index) })), [errors]);
  const errorRowCount = new Set(errors.map(({ rowNumber }) => rowNumber)).size;
  const header = (
    <Column gap={16}>
      {notice}
      <Row wrap align="stretch">
        <CountCard label={newLabel} count={newCount} color="green" />
        <CountCard label={t('imports.counts.stored')} count={storedCount} color="text" />
        <CountCard label={t('imports.counts.errors')} count={errorRowCount} color="red" />
      </Row>
      {children}
      {errors.length > 0 && <GroupHeading>{t('imports.errorsTitle')}</GroupHeading>}
    </Column>
  );
  return (
    <RecordList
      tabIndex={0}
      result={{ records, status: 'ready' }}
      header={header}
      renderRow={(error) => <ErrorCard error={error} />}
      ListEmptyComponent={null}
    />
  );
}

// Fields are named one by one, so that a password can never be shown.
function SampleRow({ type, row: { fields, clientName } }) {
  const { t } = useTranslation();
  const { name, title, tier, domains, email, phone, label, model, serial, warrantyEnd, username } = fields;
  const warranty = warrantyEnd && t('imports.warranty', { date: formatDate(warrantyEnd) });
  const details = [
    clientName,
    tier,
    domains?.join(', '),
    email,
    phone,
    label,
    model,
    serial,
    warranty,
    username,
  ];
  return <ListRow {...TYPE_APPEARANCE[type]} label={name ?? title} hint={joinParts(details)} />;
}

/** What an import would do. `error` is why its last run was interrupted. */
export function ImportPreview({ file, plan, error }) {
  const { t } = useTranslation();
  const { newRows, storedCount, errors } = plan;
  const notice = error ? (
    <Notice tone="red" message={t('imports.interrupted', { reason: getErrorMessage(error) })} />
  ) : (
    newRows.length === 0 && <Notice message={t('imports.nothingNew')} />
  );
  return (
    <Report
      notice={notice}
      newLabel={t('imports.counts.new')}
      newCount={newRows.length}
      storedCount={storedCount}
      errors={errors}
    >
      {file.ignoredTitles.length > 0 && (
        <Notice
          tone="amber"
          message={t('imports.ignoredColumns', {
            count: file.ignoredTitles.length,
            titles: file.ignoredTitles.join(', '),
          })}
        />
      )}
      {newRows.length > 0 && (
        <RowGroup title={t('imports.sampleTitle')}>
          {newRows.slice(0, SAMPLE_ROW_COUNT).map((row) => (
            <SampleRow key={row.rowNumber} type={file.type} row={row} />
          ))}
        </RowGroup>
      )}
    </Report>
  );
}

export function ImportResult({ type, result: { addedCount, storedCount, errors, remainingCount } }) {
  const { t } = useTranslation();
  const notice =
    remainingCount > 0 ? (
      <Notice
        tone="amber"
        message={t('imports.stopped', { count: remainingCount, number: formatNumber(remainingCount) })}
      />
    ) : (
      <Notice
        tone="green"
        message={t(errors.length > 0 ? 'imports.finishedWithErrors' : 'imports.finished')}
      />
    );
  return (
    <Report
      notice={notice}
      newLabel={t('imports.counts.added')}
      newCount={addedCount}
      storedCount={storedCount}
      errors={errors}
    >
      {type === 'passwords' && <Notice tone="amber" icon="trash" message={t('imports.deleteFile')} />}
    </Report>
  );
}

const styles = StyleSheet.create({
  countCard: { flex: 1, paddingHorizontal: 12 },
  wideCountCard: { minWidth: '40%' },
});
