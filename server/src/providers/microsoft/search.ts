import {
  createSearchPage,
  type ProviderSearchPage,
  type ProviderSearchQuery,
  type SearchHit,
} from '../search-query';
import type { VendorClient, VendorRequest } from '../vendor-client';
import type { GraphFolders } from './folders';
import { listPages, USER_PATH, type GraphPage } from './graph-client';
import { buildFilter, buildSearch, hasWords } from './search-syntax';

/** `$search` ends after this many results, without saying so. */
const MAX_SEARCH_RESULT_COUNT = 1000;
const PAGE_SIZE = 250;
const RESULT_QUERY = { $select: 'receivedDateTime,parentFolderId', $top: PAGE_SIZE };

interface SearchResult {
  id: string;
  receivedDateTime: string;
  parentFolderId: string;
}

/** An id that cannot be translated, because its message has just moved or gone, is left out. */
async function translateToImmutableIds(
  client: VendorClient,
  inputIds: string[],
): Promise<string[]> {
  if (inputIds.length === 0) return [];
  const { value } = await client.requestJson<GraphPage<{ sourceId: string; targetId?: string }>>({
    method: 'POST',
    path: `${USER_PATH}/translateExchangeIds`,
    json: { inputIds, sourceIdType: 'restId', targetIdType: 'restImmutableEntryId' },
  });
  const targetIds = new Map(value.map(({ sourceId, targetId }) => [sourceId, targetId]));
  return inputIds.flatMap((id) => targetIds.get(id) ?? []);
}

export async function searchMessages(
  client: VendorClient,
  folders: GraphFolders,
  query: ProviderSearchQuery,
  limit: number,
): Promise<ProviderSearchPage> {
  const rolesById = await folders.getRolesById();
  const afterMs = query.after?.getTime() ?? -Infinity;
  const beforeMs = query.before?.getTime() ?? Infinity;

  function selectHit({ id, receivedDateTime, parentFolderId }: SearchResult): SearchHit[] {
    const receivedAtMs = Date.parse(receivedDateTime);
    const role = rolesById.get(parentFolderId);
    if (role === 'trash' || role === 'spam') return [];
    return receivedAtMs >= afterMs && receivedAtMs < beforeMs
      ? [{ providerId: id, receivedAtMs }]
      : [];
  }

  async function fillPage(request: Omit<VendorRequest, 'path'>) {
    const hits: SearchHit[] = [];
    let resultCount = 0;
    for await (const results of listPages<SearchResult>(client, {
      ...request,
      path: `${USER_PATH}/messages`,
    })) {
      resultCount += results.length;
      // `$search` sorts by the time of sending.
      hits.push(...results.flatMap(selectHit));
      hits.sort((first, second) => second.receivedAtMs - first.receivedAtMs);
      if (createSearchPage(hits, limit).hasMore) break;
    }
    return { page: createSearchPage(hits, limit), resultCount };
  }

  if (!hasWords(query)) {
    const filterQuery = {
      ...RESULT_QUERY,
      $filter: buildFilter(query),
      $orderby: 'receivedDateTime desc',
    };
    return (await fillPage({ query: filterQuery })).page;
  }

  const search = buildSearch(query);
  if (search === null) return createSearchPage([], limit);
  // `$search` is reported to ignore the preference for immutable ids. Without that preference,
  // the ids are certain to be mutable.
  const { page, resultCount } = await fillPage({
    query: { ...RESULT_QUERY, $search: search },
    headers: { Prefer: `odata.maxpagesize=${PAGE_SIZE}` },
  });
  const providerIds = await translateToImmutableIds(client, page.providerIds);
  const isCapped = !page.hasMore && resultCount >= MAX_SEARCH_RESULT_COUNT;
  const truncated = isCapped || providerIds.length < page.providerIds.length;
  return { providerIds, hasMore: page.hasMore, truncated };
}
