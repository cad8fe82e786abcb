import type { Transformer } from 'sanitize-html';
import type { Attributes } from './extract-text';
import type { ImageResolver } from './image-resolver';
import { createInlineStyleSanitizer, EMPTY_IMAGE_URL, ROOT_CLASS_NAMES } from './sanitize-css';
import { parseAbsoluteUrl, WEB_PROTOCOLS } from './urls';

export const LINK_PROTOCOLS = [...WEB_PROTOCOLS, 'mailto:', 'tel:', 'sms:'];

/** A comma inside a URL is followed by no space, and follows no descriptor. */
const SRCSET_SEPARATOR = /,\s|(?<=\s[\d.]{1,6}[wx]),/;
const SRCSET_CANDIDATE = /^(\S+)(\s+[\d.]+[wx])?$/;

/** HTML attributes, unlike CSS, accept a hexadecimal colour without its `#`. */
export function convertAttributeColour(colour: string): string {
  return colour.trim().replace(/^(?=[\da-f]{6}$)/i, '#');
}

/** A `div` ignores the presentational attributes of `body`, so they become CSS. */
function convertRootAttributes(attributes: Attributes, className: string): Attributes {
  const { bgcolor, text, background, style, ...otherAttributes } = attributes;
  const declarations = [
    bgcolor && `background-color:${convertAttributeColour(bgcolor)}`,
    text && `color:${convertAttributeColour(text)}`,
    background && `background-image:url(${JSON.stringify(background)})`,
    style,
  ];
  return {
    ...otherAttributes,
    class: `${className} ${attributes.class ?? ''}`.trim(),
    style: declarations.filter(Boolean).join(';'),
  };
}

function resolveSrcset(srcset: string, images: ImageResolver): string {
  const candidates = srcset.split(SRCSET_SEPARATOR).flatMap((candidate) => {
    const [, url = '', descriptor = ''] = SRCSET_CANDIDATE.exec(candidate.trim()) ?? [];
    const resolvedUrl = images.resolveUrl(url);
    return resolvedUrl === null ? [] : [resolvedUrl + descriptor];
  });
  return candidates.join(', ');
}

function createLinkAttributes(href: string): Attributes {
  const url = parseAbsoluteUrl(href, LINK_PROTOCOLS);
  return url === null ? {} : { href: url, target: '_blank', rel: 'noopener noreferrer' };
}

/** Rewrites every attribute that can hold a URL, and turns `html` and `body` into `div`. */
export function createElementTransformer(images: ImageResolver): Transformer {
  const sanitizeStyle = createInlineStyleSanitizer(images);

  /** sanitize-html drops the attributes that are left empty. */
  function resolveAttributes(tagName: string, attributes: Attributes): Attributes {
    const { style, background, href, target, rel, src, srcset, ...resolved } = attributes;
    if (style) resolved.style = sanitizeStyle(style);
    if (background) resolved.background = images.resolveUrl(background) ?? EMPTY_IMAGE_URL;
    if (tagName === 'img' && src) resolved.src = images.resolveUrl(src) ?? '';
    if (tagName === 'img' && srcset) resolved.srcset = resolveSrcset(srcset, images);
    return href ? { ...resolved, ...createLinkAttributes(href) } : resolved;
  }

  return (tagName, attributes) => {
    const rootClassName = ROOT_CLASS_NAMES.get(tagName);
    if (!rootClassName) return { tagName, attribs: resolveAttributes(tagName, attributes) };
    const divAttributes = convertRootAttributes(attributes, rootClassName);
    return { tagName: 'div', attribs: resolveAttributes('div', divAttributes) };
  };
}
