import { RenderHTMLSource } from '@native-html/render';
import { READABLE_WIDTH } from '../../../config/theme';
import { MessageContext } from './messageContext';

const BREAK_AT_INLINE_END = /(<br \/>) ?((?:<\/(?:a|b|strong|i|em|u|s|sub|sup|small|code|mark)>)+)/g;

// The renderer drops a break that ends any element, which would join two lines after an inline one.
function hoistLineBreaks(html) {
  return html.replace(BREAK_AT_INLINE_END, '$2$1');
}

/** Draws sanitised `html` of `message` as native views. Needs a MailHtmlProvider above it. */
export function MailHtml({ message, html }) {
  return (
    <MessageContext value={message}>
      <RenderHTMLSource source={{ html: hoistLineBreaks(html) }} contentWidth={READABLE_WIDTH} />
    </MessageContext>
  );
}
