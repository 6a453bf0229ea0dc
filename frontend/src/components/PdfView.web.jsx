import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './States';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

// The type is forced, so that a file that only claims to be a PDF cannot run as a page of this origin.
async function createPdfObjectUrl(sourceUrl, signal) {
  const response = await fetch(sourceUrl, { signal });
  if (!response.ok) throw new Error(`PDF download failed with status ${response.status}`);
  return URL.createObjectURL(new Blob([await response.arrayBuffer()], { type: 'application/pdf' }));
}

/** Shows the PDF in `base64` or at `url` in the browser's own viewer. `title` is its accessible name. */
export function PdfView({ title, base64, url = `data:application/pdf;base64,${base64}`, onError }) {
  const { t } = useTranslation();
  const [objectUrl, setObjectUrl] = useState(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    createPdfObjectUrl(url, controller.signal).then(setObjectUrl, (error) => {
      if (!controller.signal.aborted) handleError(error);
    });
    return () => controller.abort();
  }, [url]);

  useEffect(() => (objectUrl ? () => URL.revokeObjectURL(objectUrl) : undefined), [objectUrl]);

  if (navigator.pdfViewerEnabled) {
    return objectUrl && <iframe src={`${objectUrl}#toolbar=0&view=FitH`} title={title} style={FRAME_STYLE} />;
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('pdf.noViewerTitle')}
      message={t('pdf.noViewerMessage')}
    />
  );
}
