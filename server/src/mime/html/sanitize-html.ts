import { DomUtils, parseDocument } from 'htmlparser2';
import applyAllowlist from 'sanitize-html';
import { findElements, measureDepth, type HtmlDocument } from './dom';
import { NON_TEXT_TAGS } from './extract-text';
import { foldTrailingQuotation } from './fold-quotation';
import type { ImageResolver } from './image-resolver';
import { sanitizeStyleSheet } from './sanitize-css';
import { createElementTransformer, LINK_PROTOCOLS } from './transform-element';

const MAX_HTML_LENGTH = 32 * 1024 * 1024;
/** Chromium and WebKit flatten deeper nesting too. */
const MAX_NESTING_DEPTH = 512;

const ALLOWED_TAGS =
  `a abbr address area article aside b bdi bdo big blockquote br caption center cite code col
   colgroup dd del details dfn div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header
   hr i img ins kbd li main map mark nav ol p pre q rp rt ruby s samp section small span strike
   strong sub summary sup table tbody td tfoot th thead time tr tt u ul var wbr`.split(/\s+/);

const COMMON_ATTRIBUTES =
  `align alt aria-hidden aria-label background bgcolor border bordercolor cellpadding cellspacing
   class clear color colspan dir face height hidden hspace id lang noshade nowrap reversed role
   rowspan rules scope size span start style title type valign value vspace width`.split(/\s+/);

const ALLOWLIST_OPTIONS: applyAllowlist.IOptions = {
  allowedTags: ALLOWED_TAGS,
  nonTextTags: NON_TEXT_TAGS,
  allowedAttributes: {
    '*': COMMON_ATTRIBUTES,
    a: ['href', 'target', 'rel'],
    area: ['href', 'target', 'rel', 'shape', 'coords'],
    img: ['src', 'srcset', 'sizes', 'usemap'],
    map: ['name'],
  },
  nonBooleanAttributes: ['class', 'src', 'srcset', 'style'],
  // The element transformer has already narrowed these for each attribute.
  allowedSchemes: ['data', ...LINK_PROTOCOLS.map((protocol) => protocol.replace(':', ''))],
  parseStyleAttributes: false,
};

class HtmlLimitError extends Error {
  override readonly name = 'HtmlLimitError';
}

export interface SanitizedHtml {
  styleSheet: string;
  /** A fragment without `style` elements. */
  markup: string;
}

export interface SanitizeOptions {
  images: ImageResolver;
  foldQuotation: boolean;
}

/** Each sheet is parsed alone, so that an unclosed block does not swallow the next sheet. */
function collectStyleSheets(document: HtmlDocument, images: ImageResolver): string {
  const styleSheets = findElements(document, 'style').map((element) => {
    const rules = DomUtils.textContent(element).replace(/<!--|-->/g, '');
    const { media } = element.attribs;
    return sanitizeStyleSheet(media ? `@media ${media}{${rules}}` : rules, images);
  });
  return styleSheets.join('');
}

/** Throws HtmlLimitError where `html` is too long or too deeply nested. */
export function sanitizeHtml(
  html: string,
  { images, foldQuotation }: SanitizeOptions,
): SanitizedHtml {
  if (html.length > MAX_HTML_LENGTH)
    throw new HtmlLimitError(`HTML length ${html.length} exceeds ${MAX_HTML_LENGTH}`);
  const document = parseDocument(html);
  const depth = measureDepth(document);
  if (depth > MAX_NESTING_DEPTH)
    throw new HtmlLimitError(`HTML nesting depth ${depth} exceeds ${MAX_NESTING_DEPTH}`);

  const styleSheet = collectStyleSheets(document, images);
  if (foldQuotation) foldTrailingQuotation(document);
  const serialized = DomUtils.getOuterHTML(document, { encodeEntities: 'utf8' });
  // A browser implies a `body` element for the sheet's rules to match. htmlparser2 does not.
  const needsBody = styleSheet !== '' && findElements(document, 'body').length === 0;
  const markup = applyAllowlist(needsBody ? `<body>${serialized}</body>` : serialized, {
    ...ALLOWLIST_OPTIONS,
    transformTags: { '*': createElementTransformer(images) },
  });
  return { styleSheet, markup };
}
