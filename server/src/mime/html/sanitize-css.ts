import { find, generate, parse, walk, type CssNode, type Declaration, type Rule } from 'css-tree';
import type { ImageResolver } from './image-resolver';

/** The output is a fragment, in which `html` and `body` become `div` elements of these classes. */
export const ROOT_CLASS_NAMES = new Map([
  ['html', 'message-html'],
  ['body', 'message-body'],
]);

/** Keeps the rest of a `background` shorthand valid, and requests nothing. */
export const EMPTY_IMAGE_URL = 'data:,';

/** None of these takes a URL. An escaped name, such as `u\72l`, matches no entry. */
const ALLOWED_FUNCTIONS = new Set(
  `rgb rgba hsl hsla hwb lab lch oklab oklch color color-mix light-dark calc min max clamp var
   linear-gradient radial-gradient conic-gradient repeating-linear-gradient
   repeating-radial-gradient translate translatex translatey scale scalex scaley rotate skew skewx
   skewy matrix rect inset circle ellipse polygon repeat minmax fit-content counter counters blur
   brightness contrast drop-shadow grayscale invert`.split(/\s+/),
);

/** Leaves out the units of viewport height, which grow an auto-height frame without end. */
const ALLOWED_UNITS = new Set('px pt pc em rem ex ch lh cm mm in vw fr deg rad turn'.split(' '));

const PROPERTY_NAME = /^[\w-]+$/;
const ALLOWED_POSITION = /^(?:static|relative|absolute)$/i;
/** These ran scripts in older engines, which can still receive a forwarded message. */
const SCRIPT_PROPERTY = /^(?:-ms-)?behavior$|^-moz-binding$/i;

/** A Raw node is input that css-tree could not parse, so a browser may read anything in it. */
function containsRawNode(root: CssNode): boolean {
  return find(root, (node) => node.type === 'Raw') !== null;
}

function isForbiddenValueNode(node: CssNode): boolean {
  if (node.type === 'Function') return !ALLOWED_FUNCTIONS.has(node.name.toLowerCase());
  if (node.type === 'Dimension') return !ALLOWED_UNITS.has(node.unit.toLowerCase());
  // An escape at the end of a name would consume the delimiter that is generated after it.
  if (node.type === 'Identifier') return node.name.endsWith('\\');
  return node.type === 'Raw';
}

function isAllowedDeclaration({ property, value }: Declaration): boolean {
  if (!PROPERTY_NAME.test(property) || SCRIPT_PROPERTY.test(property)) return false;
  if (property.toLowerCase() === 'position') return ALLOWED_POSITION.test(generate(value));
  return find(value, isForbiddenValueNode) === null;
}

export function getChildNodes(node: CssNode | null): CssNode[] {
  return node && 'children' in node && node.children ? node.children.toArray() : [];
}

export function getDeclarations(block: CssNode): Declaration[] {
  return getChildNodes(block).filter((node) => node.type === 'Declaration');
}

function sanitizeDeclarations(block: CssNode, images: ImageResolver): string {
  const declarations = getDeclarations(block).filter(isAllowedDeclaration);
  for (const declaration of declarations) {
    walk(declaration, (node) => {
      if (node.type === 'Url') node.value = images.resolveUrl(node.value) ?? EMPTY_IMAGE_URL;
    });
  }
  return declarations.map((declaration) => generate(declaration)).join(';');
}

function sanitizeStyleRule({ prelude, block }: Rule, images: ImageResolver): string {
  if (containsRawNode(prelude)) return '';
  walk(prelude, (node, item) => {
    const className = node.type === 'TypeSelector' && ROOT_CLASS_NAMES.get(node.name.toLowerCase());
    if (className) item.data = { type: 'ClassSelector', name: className };
  });
  const declarations = sanitizeDeclarations(block, images);
  return declarations === '' ? '' : `${generate(prelude)}{${declarations}}`;
}

/** Keeps style rules and `@media`. Every other at-rule goes, `@import` and `@font-face` included. */
function sanitizeRules(parent: CssNode | null, images: ImageResolver): string {
  const rules = getChildNodes(parent).map((node) => {
    if (node.type === 'Rule') return sanitizeStyleRule(node, images);
    if (node.type !== 'Atrule' || node.name.toLowerCase() !== 'media') return '';
    if (!node.prelude || containsRawNode(node.prelude)) return '';
    return `@media ${generate(node.prelude)}{${sanitizeRules(node.block, images)}}`;
  });
  return rules.join('');
}

/** Designed mail repeats a few `style` attributes many times, so the sanitizer caches them. */
export function createInlineStyleSanitizer(images: ImageResolver): (style: string) => string {
  const cache = new Map<string, string>();
  return (style) => {
    const cachedStyle = cache.get(style);
    if (cachedStyle !== undefined) return cachedStyle;
    const block = parse(style, { context: 'declarationList', parseCustomProperty: true });
    const sanitizedStyle = sanitizeDeclarations(block, images);
    // Every use of an inlined picture has to count towards the resolver's size limit.
    if (!sanitizedStyle.includes('url(')) cache.set(style, sanitizedStyle);
    return sanitizedStyle;
  };
}

/** The result is safe inside a `style` element: a CSS string in it cannot hold an end tag. */
export function sanitizeStyleSheet(styleSheet: string, images: ImageResolver): string {
  const rules = sanitizeRules(parse(styleSheet, { parseCustomProperty: true }), images);
  return rules.replace(/<(?=[/!a-z])/gi, '\\3c ');
}
