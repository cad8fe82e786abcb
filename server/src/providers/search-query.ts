/** All conditions have to match. Trash and Spam are not searched. */
export interface ProviderSearchQuery {
  /** Words, each in the subject, an address field or the body. Never query syntax. Can be empty. */
  text: string;
  /** Part of the sender's name or address. */
  from?: string;
  /** False does not filter. */
  hasAttachment?: boolean;
  /** Inclusive, on the arrival time. */
  after?: Date;
  /** Exclusive. */
  before?: Date;
}

export interface FolderPageQuery {
  folderProviderId: string;
  /** Exclusive. */
  before: Date;
  filter: 'all' | 'unread' | 'attachments';
}

export interface ProviderSearchPage {
  /**
   * Newest first. A page exceeds its limit rather than end among hits of the same second, so the
   * next page is the same query with `before` set to the last hit's `receivedAt`.
   */
  providerIds: string[];
  hasMore: boolean;
  /** The provider left out hits that no later page returns. */
  truncated: boolean;
}

export interface SearchHit {
  providerId: string;
  receivedAtMs: number;
}

/** `hits` are newest first. */
export function createSearchPage(hits: SearchHit[], limit: number): ProviderSearchPage {
  const oldestMs = hits[limit - 1]?.receivedAtMs ?? -Infinity;
  const providerIds = hits
    .filter((hit) => hit.receivedAtMs >= oldestMs)
    .map((hit) => hit.providerId);
  return { providerIds, hasMore: providerIds.length < hits.length, truncated: false };
}

/** Splits at whitespace and control characters. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(text.split(/[\s\p{Cc}]+/u).filter(Boolean))];
}
