import libmime from 'libmime';
import { createHash } from 'node:crypto';

/** Where the sanitizer writes one: in an attribute, a `srcset` list or CSS. */
const IMAGE_DATA_URL = /(?<=="|url\(|, )data:(image\/[\w-]+);base64,([\w+/=]+)/g;
const FOLD_TAG = /<(\/?)(?:details|summary)\b/g;

export interface InlinePicture {
  cid: string;
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface ComposedBody {
  text: string;
  html?: string;
  inlinePictures?: InlinePicture[];
}

function convertTextToHtml(text: string): string {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<div dir="auto" style="white-space:pre-wrap">${escaped.replace(/\r?\n/g, '<br>')}</div>`;
}

/** Gmail and Outlook do not show data URLs, so each picture becomes a part again. */
function extractInlinePictures(sanitizedHtml: string) {
  const picturesByCid = new Map<string, InlinePicture>();
  const html = sanitizedHtml.replace(
    IMAGE_DATA_URL,
    (_url, contentType: string, base64: string) => {
      const cid = `${createHash('sha256').update(base64).digest('hex').slice(0, 32)}@letterdone`;
      const filename = `image.${libmime.detectExtension(contentType)}`;
      picturesByCid.set(cid, {
        cid,
        filename,
        contentType,
        content: Buffer.from(base64, 'base64'),
      });
      return `cid:${cid}`;
    },
  );
  return { html, inlinePictures: [...picturesByCid.values()] };
}

/** Puts the user's plain `text` above `original`, whose `html` has been sanitized. */
export function createForwardBody(
  text: string,
  original: { text: string; html: string | null },
): ComposedBody {
  const joinedText = `${text}\n\n${original.text}`;
  if (original.html === null) return { text: joinedText };
  const { html, inlinePictures } = extractInlinePictures(original.html.replace(FOLD_TAG, '<$1div'));
  return { text: joinedText, html: `${convertTextToHtml(text)}<br>${html}`, inlinePictures };
}
