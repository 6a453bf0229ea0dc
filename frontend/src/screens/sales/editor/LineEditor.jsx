import { MAX_LINE_COUNT } from '@rovedesk/backend/domain/lines.js';
import { queryRecentProducts } from '@rovedesk/backend/domain/queries/salesDocuments.js';
import { useState, useTransition } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useToaster } from '../../../context/ToastProvider';
import { useQuery } from '../../../hooks/useQuery';
import { buildUndoAction } from '../../../utils/prompts';
import { PREVIEW_LINE_COUNT } from '../document/LineTable';
import { CollapsedLine } from './CollapsedLine';
import { FieldArrayFrame } from './FieldArrayFrame';
import { LineFields } from './LineFields';

export function buildBlankLine(taxPct = 0) {
  return { desc: '', qty: '1', unitPrice: '', taxPct: String(taxPct) };
}

/** Only the line being edited and lines with an error mount their inputs, so 200 lines stay responsive. */
export function LineEditor({ form }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { fields, append, insert, move, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  const { records: products } = useQuery(queryRecentProducts());
  const [openIndex, setOpenIndex] = useState(fields.length === 1 ? 0 : null);
  // A long draft opens with its first lines only, which keeps the fields below them within reach.
  const [hiddenIds, setHiddenIds] = useState(
    () => new Set(fields.slice(PREVIEW_LINE_COUNT).map(({ id }) => id)),
  );
  const [isExpanding, startExpanding] = useTransition();
  const isOpen = (index) => index === openIndex || Boolean(errors.lines?.[index]);
  const isHidden = ({ id }, index) => hiddenIds.has(id) && !isOpen(index);
  const firstHiddenIndex = fields.findIndex(isHidden);

  function addLine() {
    append(buildBlankLine(form.getValues('lines').at(-1)?.taxPct), {
      focusName: `lines.${fields.length}.desc`,
    });
    setOpenIndex(fields.length);
  }

  function moveLineUp(index) {
    move(index, index - 1);
    setOpenIndex(index - 1);
  }

  function restoreLine(index, line) {
    insert(index, line, { shouldFocus: false });
    setOpenIndex(index);
  }

  function removeLine(index) {
    const line = form.getValues(`lines.${index}`);
    remove(index);
    setOpenIndex(null);
    if (!line.desc) return;
    const undoAction = buildUndoAction(() => restoreLine(index, line));
    toaster.show({ message: t('sales.lines.removed'), tone: 'blue', actions: [undoAction] });
  }

  function renderLine({ id }, index) {
    if (index === firstHiddenIndex) {
      return (
        <Button
          key={id}
          variant="text"
          label={t('sales.lines.showAll', { lineCount: fields.length })}
          isLoading={isExpanding}
          onPress={() => startExpanding(() => setHiddenIds(new Set()))}
        />
      );
    }
    if (isHidden({ id }, index)) return null;
    if (!isOpen(index)) {
      return (
        <CollapsedLine key={id} {...form.getValues(`lines.${index}`)} index={index} onOpen={setOpenIndex} />
      );
    }
    return (
      <LineFields
        key={id}
        form={form}
        index={index}
        products={products}
        onFocus={() => setOpenIndex(index)}
        onMoveUp={() => moveLineUp(index)}
        onRemove={() => removeLine(index)}
      />
    );
  }

  return (
    <FieldArrayFrame
      form={form}
      name="lines"
      label={t('sales.lines.title')}
      addLabel={t('sales.lines.add')}
      maxCount={MAX_LINE_COUNT}
      limitMessage={t('sales.lines.limit', { maxCount: MAX_LINE_COUNT })}
      onAdd={addLine}
    >
      {fields.map(renderLine)}
    </FieldArrayFrame>
  );
}
