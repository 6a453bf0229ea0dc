import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/commands/salesDocuments.js';
import { markup } from './markup.js';

export const PDF_LINK = markup`<a class="button secondary" href="?format=pdf">Download the PDF</a>`;

// Enter in a text field presses the form's first submit button, unless that button is disabled.
const IMPLICIT_SUBMISSION_GUARD = markup`<button disabled hidden></button>`;

/** `facts` are `[label, value]` pairs. `footer` is markup. */
export function renderSummary({ documentName, title, facts, footer }) {
  return markup`<section>
    <div><p class="overline">${documentName}</p><h1>${title}</h1></div>
    <dl>${facts.map(([label, value]) => markup`<div><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`)}</dl>
    ${footer}
  </section>`;
}

/** Opening takes a press, so that a mail scanner that fetches the link does not count as a reader. */
export function renderViewForm(label) {
  return markup`<form method="post">
    <button name="action" value="view">${label}</button>
    <small>The sender will see that you opened it. Opening does not commit you to anything.</small>
  </form>`;
}

export function renderProse(heading, text) {
  return text && markup`<section><h2>${heading}</h2><p class="prose">${text}</p></section>`;
}

function renderErrorAttributes(fieldName, errors) {
  return errors[fieldName] && markup`aria-invalid="true" aria-describedby="${fieldName}-error" autofocus`;
}

function renderError(fieldName, errors) {
  return (
    errors[fieldName] &&
    markup`<p id="${fieldName}-error" class="error" role="alert">${errors[fieldName][0]}</p>`
  );
}

/** `values` and `errors` are those of a rejected post, by field name. */
export function renderDecisionForm(
  { heading, statement, acceptLabel, declineLabel },
  { values = {}, errors = {} },
) {
  return markup`<section>
    <h2>${heading}</h2>
    <form method="post">
      ${IMPLICIT_SUBMISSION_GUARD}
      <div>
        <label for="name">Your full name</label>
        <input id="name" name="name" value="${values.name}" autocomplete="name" required
          maxlength="${MAX_NAME_LENGTH}" ${renderErrorAttributes('name', errors)}>
        ${renderError('name', errors)}
      </div>
      <div>
        <label for="note">Comment (optional)</label>
        <textarea id="note" name="note" rows="2" maxlength="${MAX_NOTE_LENGTH}"
          ${renderErrorAttributes('note', errors)}>${values.note}</textarea>
        ${renderError('note', errors)}
      </div>
      <small>${statement}</small>
      <button name="action" value="accept">${acceptLabel}</button>
      <button name="action" value="decline" class="secondary">${declineLabel}</button>
    </form>
  </section>`;
}

/** The page for a link that takes no decision. `subject` names the document, when the link is known. */
export function buildOutcomePage({ heading, message, isPositive = false, hasPdf = false }, subject) {
  const content = markup`<section>
    ${subject && markup`<p class="overline">${subject}</p>`}
    <h1>${heading}</h1>
    <p class="outcome ${isPositive && 'positive'}">${message}</p>
    ${hasPdf && PDF_LINK}
  </section>`;
  return { title: heading, content };
}
