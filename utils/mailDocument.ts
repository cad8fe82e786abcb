export const MAIL_ROOT_ID = 'letterdone-mail';
const PADDING_PX = 16;

// A percentage does not constrain nested tables, so their limit is given in viewport units. Most
// fixed-width newsletters then reflow, and the frame scales down whatever still overflows.
// The sanitizer turns the mail's body into .message-body, and removes the src of a blocked image.
const BASE_STYLES = `
  html, body { height: auto !important; }
  html { background: white; color-scheme: only light; -webkit-text-size-adjust: 100%; }
  body { margin: 0; color: black; font: 15px/1.5 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; }
  #${MAIL_ROOT_ID} { display: flow-root; padding: ${PADDING_PX}px; overflow-wrap: break-word; }
  #${MAIL_ROOT_ID} :is(table, div) { max-width: calc(100vw - ${2 * PADDING_PX}px); min-width: 0 !important; }
  .message-body { width: auto !important; box-sizing: content-box !important; margin: -${PADDING_PX}px !important; padding: ${PADDING_PX}px !important; }
  img { max-width: 100%; object-fit: contain; }
  img[src][width] { height: auto; }
  img:not([src]) { position: relative; }
  img:not([src])::after {
    content: attr(alt); position: absolute; inset: 0; display: grid; place-content: center;
    overflow: hidden; background: whitesmoke; color: dimgray; font: 12px/16px system-ui, sans-serif;
  }
  p:first-child { margin-top: 0; }
  p:last-child { margin-bottom: 0; }
  a { overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; }
  blockquote { margin: 8px 0; padding-inline-start: 12px; border-inline-start: 2px solid lightgray; }
  .quoted-text > summary { padding: 12px 0; color: dimgray; font: 500 13px/20px system-ui, sans-serif; cursor: pointer; }
`;

interface MailDocumentOptions {
  allowsRemoteContent: boolean;
  /** The text of the control that unfolds a quotation. */
  quoteLabel: string;
  /** CSS that the platform's frame needs. */
  frameStyles: string;
}

function createContentSecurityPolicy(allowsRemoteContent: boolean): string {
  return [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    allowsRemoteContent ? 'img-src data: https: http:' : 'img-src data:',
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
}

/** Wraps sanitized `html` in a document whose policy holds even where the sanitizer missed something. */
export function createMailDocument(html: string, options: MailDocumentOptions): string {
  const labelledHtml = html.replaceAll(
    '<summary></summary>',
    `<summary>${options.quoteLabel}</summary>`,
  );
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(options.allowsRemoteContent)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width">
<base target="_blank">
<style>${BASE_STYLES}${options.frameStyles}</style>
</head>
<body><div id="${MAIL_ROOT_ID}" dir="auto">${labelledHtml}</div></body>
</html>`;
}
