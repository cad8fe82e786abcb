import { Parser } from 'htmlparser2';

/** Elements whose content is never shown. */
export const NON_TEXT_TAGS =
  'script style title template svg math iframe noembed noframes select textarea xml'.split(' ');

const PARAGRAPH_TAGS = new Set('p h1 h2 h3 h4 h5 h6 blockquote pre hr'.split(' '));
const LINE_TAGS = new Set(
  `address article aside body caption center dd details div dl dt figcaption figure footer header
   li main nav ol section summary table tr ul`.split(/\s+/),
);
const MAX_QUOTE_DEPTH = 10;

export type Attributes = Record<string, string>;

/** Follows the open elements, and tells whether text at the current position can be seen. */
export interface VisibilityTracker {
  enterElement(tagName: string, attributes: Attributes): void;
  leaveElement(): void;
  isTextVisible(): boolean;
}

/** Joins text runs, with at most one blank line between blocks and no outer white space. */
class TextBuilder {
  text = '';
  quoteDepth = 0;
  private pendingBreakCount = 0;
  private hasPendingSpace = false;
  private pendingMarker = '';

  addLineBreak(): void {
    this.pendingBreakCount = Math.min(this.pendingBreakCount + 1, 2);
  }

  addElementBoundary(tagName: string): void {
    if (PARAGRAPH_TAGS.has(tagName)) this.pendingBreakCount = 2;
    else if (LINE_TAGS.has(tagName)) this.pendingBreakCount ||= 1;
    else if (tagName === 'td' || tagName === 'th') this.hasPendingSpace = true;
  }

  setListMarker(marker: string): void {
    this.pendingMarker = marker;
  }

  addCollapsedText(run: string): void {
    const collapsed = run.replace(/[ \t\r\n\f\u00a0]+/g, ' ');
    this.hasPendingSpace ||= collapsed.startsWith(' ');
    this.append(collapsed.trim());
    this.hasPendingSpace ||= collapsed.endsWith(' ');
  }

  addPreformattedText(run: string): void {
    run.split(/\r?\n/).forEach((line, index) => {
      if (index > 0) this.addLineBreak();
      this.append(line);
    });
  }

  private getSeparator(): string {
    const quotePrefix = '> '.repeat(Math.min(this.quoteDepth, MAX_QUOTE_DEPTH));
    if (this.text === '') return quotePrefix;
    if (this.pendingBreakCount > 0) return '\n'.repeat(this.pendingBreakCount) + quotePrefix;
    return this.hasPendingSpace ? ' ' : '';
  }

  private append(run: string): void {
    if (run === '') return;
    this.text += this.getSeparator() + this.pendingMarker + run;
    this.pendingBreakCount = 0;
    this.hasPendingSpace = false;
    this.pendingMarker = '';
  }
}

/**
 * Converts HTML to plain text, with `> ` before quoted lines and without link or image URLs.
 * Text that CSS hides is left out only where `visibility` is given.
 */
export function extractText(html: string, visibility?: VisibilityTracker): string {
  const builder = new TextBuilder();
  let nonTextDepth = 0;
  let preformattedDepth = 0;

  const parser = new Parser({
    onopentag(tagName, attributes) {
      visibility?.enterElement(tagName, attributes);
      builder.addElementBoundary(tagName);
      if (tagName === 'br') builder.addLineBreak();
      else if (tagName === 'li') builder.setListMarker('- ');
      else if (tagName === 'blockquote') builder.quoteDepth += 1;
      else if (tagName === 'pre') preformattedDepth += 1;
      else if (NON_TEXT_TAGS.includes(tagName)) nonTextDepth += 1;
    },
    onclosetag(tagName) {
      visibility?.leaveElement();
      builder.addElementBoundary(tagName);
      if (tagName === 'li') builder.setListMarker('');
      else if (tagName === 'blockquote') builder.quoteDepth -= 1;
      else if (tagName === 'pre') preformattedDepth -= 1;
      else if (NON_TEXT_TAGS.includes(tagName)) nonTextDepth -= 1;
    },
    ontext(run) {
      if (nonTextDepth > 0 || visibility?.isTextVisible() === false) return;
      if (preformattedDepth > 0) builder.addPreformattedText(run);
      else builder.addCollapsedText(run);
    },
  });
  parser.end(html);
  return builder.text;
}
