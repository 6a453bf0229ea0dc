import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './States';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Shows the PDF in `base64` in the browser's own viewer. `title` is its accessible name. */
export function PdfView({ title, base64 }) {
  const { t } = useTranslation();
  const loadDocument = useCallback(
    (frame) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const url = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
      frame.src = `${url}#toolbar=0&view=FitH`;
      return () => URL.revokeObjectURL(url);
    },
    [base64],
  );

  if (navigator.pdfViewerEnabled) return <iframe ref={loadDocument} title={title} style={FRAME_STYLE} />;
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('reports.pdf.noViewerTitle')}
      message={t('reports.pdf.noViewerMessage')}
    />
  );
}
