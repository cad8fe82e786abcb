import { DomUtils, ElementType, type parseDocument } from 'htmlparser2';

export type HtmlDocument = ReturnType<typeof parseDocument>;
export type HtmlNode = HtmlDocument['children'][number];
export type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

export function isElement(node: HtmlNode): node is HtmlElement {
  return ElementType.isTag(node);
}

/** In document order. */
export function findElements(root: HtmlDocument | HtmlElement, tagName: string): HtmlElement[] {
  return DomUtils.findAll((element) => element.name === tagName, root.children);
}

/** Iterates by level, because recursion would overflow the stack on hostile nesting. */
export function measureDepth(document: HtmlDocument): number {
  let depth = 0;
  let elements = document.children.filter(isElement);
  while (elements.length > 0) {
    depth += 1;
    elements = elements.flatMap((element) => element.children.filter(isElement));
  }
  return depth;
}
