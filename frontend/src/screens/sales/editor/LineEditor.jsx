import { MAX_LINE_COUNT } from '@rovedesk/backend/domain/lines.js';
import { queryRecentProducts } from '@rovedesk/backend/domain/queries/salesDocuments.js';
import { useDeferredValue, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToaster } from '../../../context/ToastProvider';
import { useQuery } from '../../../hooks/useQuery';
import { buildUndoAction } from '../../../utils/prompts';
import { CollapsedLine } from './CollapsedLine';
import { FieldArrayFrame } from './FieldArrayFrame';
import { LineFields } from './LineFields';

const FIRST_RENDER_LINE_COUNT = 12;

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
  // The lines below the first screenful mount in a background render, after the editor has opened.
  const mountedLineCount = useDeferredValue(Infinity, FIRST_RENDER_LINE_COUNT);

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
    if (index !== openIndex && !errors.lines?.[index]) {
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
      {fields.slice(0, mountedLineCount).map(renderLine)}
    </FieldArrayFrame>
  );
}
