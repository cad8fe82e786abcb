import type { FetchMessageObject, FetchQueryObject, ImapFlow } from 'imapflow';
import type { AddressCache } from '../../mime/header-fields';
import { INDEXED_HEADER_FIELDS, parseHeaders, SUMMARY_HEADER_FIELDS } from '../../mime/headers';
import type { ProviderMessage } from '../mail-provider';
import { hasAttachments } from '../parts/body-structure';
import { fetchRows } from './fetch-rows';
import { selectKnownFolder } from './folders';
import {
  formatProviderId,
  groupByFolder,
  type FolderIdentity,
  type MessageGroup,
} from './message-ids';
import { fetchRowSnippets } from './snippets';

/**
 * Leaves the rest to `fetchPreviews`. BODYSTRUCTURE can make the server read each whole message,
 * and every field name is echoed and parsed again for each message.
 */
const SUMMARY_QUERY: FetchQueryObject = {
  flags: true,
  internalDate: true,
  headers: SUMMARY_HEADER_FIELDS,
};
const FULL_QUERY: FetchQueryObject = {
  ...SUMMARY_QUERY,
  headers: INDEXED_HEADER_FIELDS,
  bodyStructure: true,
};

const MIXED_CONTENT_PATTERN = /^content-type:\s*multipart\/mixed/im;

function toProviderMessage(
  folder: FolderIdentity,
  row: FetchMessageObject,
  snippet: string | null,
  addressCache: AddressCache,
): ProviderMessage {
  const headerBlock = row.headers || Buffer.alloc(0);
  const headers = parseHeaders(headerBlock, addressCache);
  const arrivalTime = row.internalDate instanceof Date ? row.internalDate : null;
  return {
    providerId: formatProviderId(folder, row.uid),
    providerThreadId: null,
    folderProviderIds: [folder.path],
    headers,
    receivedAt: arrivalTime ?? headers.sentAt ?? new Date(0),
    unread: !row.flags?.has('\\Seen'),
    hasAttachments: row.bodyStructure
      ? hasAttachments(row.bodyStructure)
      : MIXED_CONTENT_PATTERN.test(headerBlock.toString('latin1')),
    snippet,
  };
}

/** Highest UID first. The group's folder must be selected. */
export async function fetchSummaries(
  client: ImapFlow,
  group: MessageGroup,
  { withSnippets }: { withSnippets: boolean },
): Promise<ProviderMessage[]> {
  const fetchedRows = await fetchRows(
    client,
    group.uids,
    withSnippets ? FULL_QUERY : SUMMARY_QUERY,
  );
  // A row without a date is an unsolicited flag update.
  const rows = fetchedRows.filter((row) => 'internalDate' in row && !row.flags?.has('\\Deleted'));
  const snippetsByUid = withSnippets ? await fetchRowSnippets(client, rows) : undefined;
  const addressCache: AddressCache = new Map();
  return rows.map((row) =>
    toProviderMessage(group, row, snippetsByUid?.get(row.uid) ?? null, addressCache),
  );
}

export async function fetchHeaders(
  client: ImapFlow,
  providerIds: string[],
): Promise<ProviderMessage[]> {
  const messageLists: ProviderMessage[][] = [];
  for (const group of groupByFolder(providerIds)) {
    if (!(await selectKnownFolder(client, group))) continue;
    messageLists.push(await fetchSummaries(client, group, { withSnippets: true }));
  }
  return messageLists.flat();
}
