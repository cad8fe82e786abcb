import type { FetchMessageObject, FetchQueryObject, ImapFlow } from 'imapflow';
import { INDEXED_HEADER_FIELDS, parseHeaders } from '../../mime/headers';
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

const SUMMARY_QUERY: FetchQueryObject = {
  flags: true,
  internalDate: true,
  headers: [...INDEXED_HEADER_FIELDS],
};

const MIXED_CONTENT_PATTERN = /^content-type:\s*multipart\/mixed/im;

function toProviderMessage(
  folder: FolderIdentity,
  row: FetchMessageObject,
  snippet: string | null,
): ProviderMessage {
  const headerBlock = row.headers || Buffer.alloc(0);
  const headers = parseHeaders(headerBlock);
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
  // BODYSTRUCTURE can make the server read each whole message, so it waits for the snippet.
  const query = { ...SUMMARY_QUERY, bodyStructure: withSnippets };
  const fetchedRows = await fetchRows(client, group.uids, query);
  // A row without a date is an unsolicited flag update.
  const rows = fetchedRows.filter((row) => 'internalDate' in row && !row.flags?.has('\\Deleted'));
  const snippetsByUid = withSnippets ? await fetchRowSnippets(client, rows) : undefined;
  return rows.map((row) => toProviderMessage(group, row, snippetsByUid?.get(row.uid) ?? null));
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
