import { LABEL_PAPERS, LABELS_PER_FILE } from '@rovedesk/backend/domain/assetLabels.js';
import { queryClientAssets } from '@rovedesk/backend/domain/queries/assets.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FieldFrame, ListRow, Pill, PlaceholderRow, Row, RowGroup, Sheet } from '../../components';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useAggregate } from '../../hooks/useFetchedValue';
import { DEVICE_LOCALE } from '../../utils/format';

const DEFAULT_PAPER = /-(US|CA|MX)\b/.test(DEVICE_LOCALE) ? 'letter' : 'a4';

/** Opens the labels of `assetId`, of `clientId`'s assets, or of all assets. `subject` names that choice. */
export function PrintLabelsSheet({ assetId, clientId, subject, onClose }) {
  const { t } = useTranslation();
  const [paper, setPaper] = useDeviceValue('labelPaper', DEFAULT_PAPER);
  const { value: totals, status } = useAggregate(assetId ? null : queryClientAssets({ clientId }));
  const labelCount = assetId ? 1 : (totals?.count ?? 0);
  const fileCount = Math.ceil(labelCount / LABELS_PER_FILE);

  function openFile(fileIndex) {
    onClose();
    const params = { paper, fileIndex, ...(assetId && { assetId }), ...(clientId && { clientId }) };
    router.push({ pathname: '/asset/labels', params });
  }

  function formatFileLabel(fileIndex) {
    if (fileCount === 1) return t('assets.labelCount', { count: labelCount });
    const offset = fileIndex * LABELS_PER_FILE;
    return t('assets.labelRange', {
      first: offset + 1,
      last: Math.min(offset + LABELS_PER_FILE, labelCount),
    });
  }

  return (
    <Sheet title={t('assets.printLabels')} onClose={onClose}>
      <FieldFrame label={t('assets.paper')} hint={t(`assets.paperHints.${paper}`)}>
        <Row role="radiogroup" aria-label={t('assets.paper')}>
          {LABEL_PAPERS.map((value) => (
            <Pill
              key={value}
              role="radio"
              aria-checked={value === paper}
              isSelected={value === paper}
              label={t(`assets.papers.${value}`)}
              onPress={() => setPaper(value)}
            />
          ))}
        </Row>
      </FieldFrame>
      <RowGroup>
        {Array.from({ length: fileCount }, (_, fileIndex) => (
          <ListRow
            key={fileIndex}
            icon="qr-code"
            label={formatFileLabel(fileIndex)}
            hint={subject}
            onPress={() => openFile(fileIndex)}
          />
        ))}
        {fileCount === 0 && <PlaceholderRow status={status} emptyLabel={t('assets.empty.all')} />}
      </RowGroup>
    </Sheet>
  );
}
