import { RenderHTMLSource } from '@native-html/render';
import { READABLE_WIDTH } from '../../../config/theme';
import { MessageContext } from './messageContext';

/** Draws sanitised `html` of `message` as native views. Needs a MailHtmlProvider above it. */
export function MailHtml({ message, html }) {
  return (
    <MessageContext value={message}>
      <RenderHTMLSource source={{ html }} contentWidth={READABLE_WIDTH} />
    </MessageContext>
  );
}
