import { unescape as decodePercentEscapes } from 'node:querystring';
import { parseAbsoluteUrl, WEB_PROTOCOLS } from './urls';

/** Bounds the output where a message refers to one picture thousands of times. */
const MAX_INLINED_BYTES = 20 * 1024 * 1024;

/** Raster formats that every browser shows. SVG is a document that can load other resources. */
const RASTER_TYPE = /^image\/(?:png|x-png|gif|p?jpe?g|webp|bmp|avif)$/i;
const BASE64_DATA_URL = /^data:([^;,]+)(?:;charset=[\w-]+)?;base64,[\w+/=%-]*$/i;

export interface EmbeddedPart {
  /** The URLs that name the part: `cid:` with its Content-ID, and its Content-Location. */
  urls: string[];
  contentType: string;
  content: Buffer;
}

/** Decides what each image URL of one message becomes, and records what it inlined or blocked. */
export class ImageResolver {
  readonly inlinedParts = new Set<EmbeddedPart>();
  readonly blockedUrls = new Set<string>();
  private readonly partsByUrl: Map<string, EmbeddedPart>;
  private readonly showRemoteImages: boolean;
  private inlinedBytes = 0;

  constructor(parts: EmbeddedPart[], showRemoteImages: boolean) {
    const images = parts.filter((part) => RASTER_TYPE.test(part.contentType));
    this.partsByUrl = new Map(
      images.flatMap((part) => part.urls.map((url) => [url.toLowerCase(), part] as const)),
    );
    this.showRemoteImages = showRemoteImages;
  }

  /** Returns a data URL, a permitted remote URL, or null where nothing may load. */
  resolveUrl(value: string): string | null {
    const part = this.partsByUrl.get(decodePercentEscapes(value.trim()).toLowerCase());
    if (part) return this.inlinePart(part);

    const dataUrl = BASE64_DATA_URL.exec(value.replace(/\s+/g, ''));
    if (dataUrl) return RASTER_TYPE.test(dataUrl[1] ?? '') ? dataUrl[0] : null;

    const remoteUrl = parseAbsoluteUrl(value, WEB_PROTOCOLS);
    if (remoteUrl === null || this.showRemoteImages) return remoteUrl;
    this.blockedUrls.add(remoteUrl);
    return null;
  }

  private inlinePart(part: EmbeddedPart): string | null {
    if (this.inlinedBytes + part.content.length > MAX_INLINED_BYTES) return null;
    this.inlinedBytes += part.content.length;
    this.inlinedParts.add(part);
    return `data:${part.contentType};base64,${part.content.toString('base64')}`;
  }
}
