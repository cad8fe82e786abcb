import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { findElements, isElement, type HtmlDocument, type HtmlElement, type HtmlNode } from './dom';
import { NON_TEXT_TAGS } from './extract-text';

/** Opens and closes with scripts off. The app's style sheet draws the empty summary. */
const FOLD_MARKUP = '<details class="quoted-text"><summary></summary></details>';

const CONTAINER_CLASS = /(?:^|\s)(?:gmail_quote|yahoo_quoted|protonmail_quote)(?:\s|$)/;
const OUTLOOK_DIVIDER_IDS = new Set([
  'appendonsend',
  'divRplyFwdMsg',
  'mail-editor-reference-message-container',
]);
const OUTLOOK_DESKTOP_DIVIDER = /border-top: ?solid #(?:E1E1E1|B5C4DF) 1(?:\.0)?pt/i;

/** A container holds the quotation. */
function isQuoteContainer({ name, attribs }: HtmlElement): boolean {
  return (
    (name === 'blockquote' && attribs.type === 'cite') || CONTAINER_CLASS.test(attribs.class ?? '')
  );
}

/** Everything from a divider on is the quotation. */
function isQuoteDivider({ attribs }: HtmlElement): boolean {
  return (
    OUTLOOK_DIVIDER_IDS.has(attribs.id ?? '') || OUTLOOK_DESKTOP_DIVIDER.test(attribs.style ?? '')
  );
}

function hasContent(node: HtmlNode): boolean {
  if (node.type === ElementType.Text) return node.data.trim() !== '';
  if (!isElement(node) || NON_TEXT_TAGS.includes(node.name)) return false;
  return node.name === 'img' || node.children.some(hasContent);
}

function isSignature(node: HtmlNode): boolean {
  return isElement(node) && /(?:gmail_|moz-)signature/.test(node.attribs.class ?? '');
}

function getSiblings(node: HtmlNode, direction: 'prev' | 'next'): HtmlNode[] {
  const siblings = [];
  for (let sibling = node[direction]; sibling; sibling = sibling[direction]) siblings.push(sibling);
  return siblings;
}

/** The subtrees before or after `node` in the whole document. */
function getSurroundingNodes(node: HtmlNode | null, direction: 'prev' | 'next'): HtmlNode[] {
  if (!node) return [];
  return getSiblings(node, direction).concat(getSurroundingNodes(node.parent, direction));
}

/** Outlook and Mail on iOS wrap the start of a quotation in elements that its rest is outside of. */
function collectToEnd(start: HtmlNode): HtmlNode[] {
  const isFirstInParent = !getSiblings(start, 'prev').some(hasContent);
  if (isFirstInParent && start.parent) return collectToEnd(start.parent);
  return [start, ...getSiblings(start, 'next')];
}

/** Whether `node` holds content outside of quotations and signatures. */
function hasAuthoredContent(node: HtmlNode): boolean {
  if (!hasContent(node) || isSignature(node)) return false;
  if (!isElement(node) || node.name === 'img') return true;
  return node.attribs.type !== 'cite' && node.children.some(hasAuthoredContent);
}

/**
 * False where the author wrote below or between quoted parts. Gmail keeps such text inside its
 * container, and its container without a `blockquote` holds a forwarded message.
 */
function isTrailingContainer(container: HtmlElement): boolean {
  const isGmailContainer = container.name === 'div' && container.attribs.class?.includes('gmail');
  const [quote] = isGmailContainer ? findElements(container, 'blockquote') : [container];
  return quote !== undefined && !getSurroundingNodes(quote, 'next').some(hasAuthoredContent);
}

/** Outlook's rule or Thunderbird's attribution line, directly before the quotation. */
function findIntroduction(firstQuotedNode: HtmlNode): HtmlElement | undefined {
  const previous = getSiblings(firstQuotedNode, 'prev').find(
    (node) => isElement(node) || hasContent(node),
  );
  if (!previous || !isElement(previous)) return undefined;
  const isAttribution =
    previous.attribs.class === 'moz-cite-prefix' &&
    getSurroundingNodes(previous, 'prev').some(hasContent);
  return previous.name === 'hr' || isAttribution ? previous : undefined;
}

/** Wraps the quotation at the end of a reply in a closed `details` element. */
export function foldTrailingQuotation(document: HtmlDocument): void {
  const marker = DomUtils.findOne(
    (element) => isQuoteContainer(element) || isQuoteDivider(element),
    document.children,
  );
  if (!marker || !getSurroundingNodes(marker, 'prev').some(hasContent)) return;
  if (!isQuoteDivider(marker) && !isTrailingContainer(marker)) return;

  const nodes = collectToEnd(marker);
  const [firstNode] = nodes;
  const [details] = findElements(parseDocument(FOLD_MARKUP), 'details');
  if (!firstNode || !details) return;

  const introduction = findIntroduction(firstNode);
  DomUtils.prepend(firstNode, details);
  if (introduction) DomUtils.appendChild(details, introduction);
  // domutils searches for a child from the end, so removal in document order is quadratic.
  for (const node of nodes.toReversed()) DomUtils.removeElement(node);
  for (const node of nodes) DomUtils.appendChild(details, node);
}
