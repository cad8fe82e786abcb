import type { MessageFilter } from '../../utils/messageFilter';

export const ACCOUNTS_QUERY_KEY = ['accounts'] as const;

/** The prefix of each query that the header index answers. A new revision invalidates them all. */
export const MAIL_QUERY_KEY = ['mail'] as const;
export const FOLDERS_QUERY_KEY = [...MAIL_QUERY_KEY, 'folders'] as const;
export const LISTS_QUERY_KEY = [...MAIL_QUERY_KEY, 'list'] as const;
export const HEADERS_QUERY_KEY = [...MAIL_QUERY_KEY, 'header'] as const;
export const THREADS_QUERY_KEY = [...MAIL_QUERY_KEY, 'thread'] as const;

/** Outside MAIL_QUERY_KEY, so that a new revision does not repeat a search at the providers. */
export const SEARCH_QUERY_KEY = ['mailSearch'] as const;

export function getListQueryKey(filter: MessageFilter) {
  return [...LISTS_QUERY_KEY, filter] as const;
}
