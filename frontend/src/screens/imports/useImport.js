import { readImport } from '@rovedesk/backend/domain/imports/readImport.js';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../context/session';
import { useWorkspace } from '../../hooks/useMember';
import { createId } from '../../services/ids';
import { createImporter } from '../../services/imports/importer';
import { pickCsvFile } from '../../services/imports/pickCsvFile';

const INITIAL_STATE = { stage: 'idle', error: null };

/**
 * One import of `type`. `stage` goes from `idle` through `reading`, `dateOrder` (when the file's dates are
 * ambiguous), `preview` and `running` to `done`. The file lives in this state only, and goes with the screen.
 */
export function useImport(type) {
  const { call } = useSession();
  const { tiers } = useWorkspace();
  const [state, setState] = useState(INITIAL_STATE);
  const abortControllerRef = useRef(null);
  const stopImport = () => abortControllerRef.current?.abort();
  const showFileError = (error) => setState({ ...INITIAL_STATE, error });

  useEffect(() => stopImport, []);

  async function previewFile(source, dateOrder) {
    setState({ stage: 'reading', source });
    // Reading a large file blocks the thread, so the stage above is drawn first.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    const file = readImport(source.bytes, { type, dateOrder });
    if (file.ambiguousDate) {
      setState({ stage: 'dateOrder', source, file });
      return;
    }
    const importer = createImporter({ file, importId: createId(), tiers, call });
    setState({ stage: 'preview', source, file, importer, plan: await importer.loadPlan() });
  }

  async function chooseFile() {
    const source = await pickCsvFile();
    if (source) await previewFile(source, null);
  }

  async function startImport() {
    const showProgress = (progress) => setState({ ...state, stage: 'running', error: null, progress });
    abortControllerRef.current = new AbortController();
    showProgress({ sentCount: 0, totalCount: state.plan.newRows.length });
    try {
      const result = await state.importer.run({
        onProgress: showProgress,
        signal: abortControllerRef.current.signal,
      });
      setState({ stage: 'done', source: { name: state.source.name }, result });
    } catch (error) {
      setState({ ...state, error });
    }
  }

  return {
    ...state,
    chooseFile: () => chooseFile().catch(showFileError),
    chooseDateOrder: (dateOrder) => previewFile(state.source, dateOrder).catch(showFileError),
    startImport,
    stopImport,
  };
}
