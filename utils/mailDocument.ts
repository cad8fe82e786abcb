const PADDING_PX = 16;

// A percentage does not constrain nested tables, so their limit is given in viewport units. Most
// fixed-width newsletters then reflow, and the frame scales down whatever still overflows.
const BASE_STYLES = `
  html, body { height: auto !important; }
  html { background: white; color-scheme: only light; -webkit-text-size-adjust: 100%; }
  body { margin: 0; color: black; font: 15px/1.5 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; }
  #letterdone-mail { display: flow-root; padding: ${PADDING_PX}px; overflow-wrap: break-word; }
  #letterdone-mail :is(table, div) { max-width: calc(100vw - ${2 * PADDING_PX}px); min-width: 0 !important; }
  img { max-width: 100%; object-fit: contain; }
  img[src][width] { height: auto; }
  a { overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; }
  blockquote { margin: 8px 0; padding-inline-start: 12px; border-inline-start: 2px solid lightgray; }
`;

interface MailDocumentOptions {
  allowsRemoteContent: boolean;
  /** CSS that the platform's frame needs. */
  frameStyles: string;
}

function createContentSecurityPolicy(allowsRemoteContent: boolean): string {
  const remoteSources = allowsRemoteContent ? ' https: http:' : '';
  return [
    "default-src 'none'",
    `style-src 'unsafe-inline'${remoteSources}`,
    `img-src data:${remoteSources}`,
    `font-src data:${remoteSources}`,
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
}

/** Wraps sanitized `html` in a document whose policy holds even where the sanitizer missed something. */
export function createMailDocument(html: string, options: MailDocumentOptions): string {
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
<body><div id="letterdone-mail" dir="auto">${html}</div></body>
</html>`;
}
